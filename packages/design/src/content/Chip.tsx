import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  leading?: ReactNode;
}

/** A state or a role. For something pressable, use `Pill`. */
export function Chip({ label, tone = 'muted', icon, leading }: ChipProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon ? <Icon glyph={icon} size={13} color={tone} /> : leading}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
