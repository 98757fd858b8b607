import {
  Icon,
  type IconGlyph,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  type Tone,
  useColors,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface StatusStripProps {
  icon: IconGlyph;
  tone: Tone;
  text: string;
}

/** One line from edge to edge, under a conversation's header. */
export function StatusStrip({ icon, tone, text }: StatusStripProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  return (
    <Row gap="sm" justify="center" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Icon glyph={icon} size={16} color={tone} />
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingVertical: 7 },
  text: { flexShrink: 1 },
});
