import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Spinner } from '../content/Spinner';
import { FontScaleLimit, Text } from '../content/Text';
import { useIosAnnouncement } from '../content/use-ios-announcement';
import { Column, Row } from '../layout/Stack';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  radius,
  spacing,
  typography,
} from '../theme/tokens';

interface BannerProps {
  tone: Tone;
  icon: IconGlyph | 'spinner';
  title?: string;
  message?: string;
  trailing?: ReactNode;
  /** Limits the text's growth, for a banner that does not scroll away. */
  isPinned?: boolean;
}

/** At the default text size. `trailing` moves below text that would be narrower. */
const MIN_TEXT_WIDTH = 130;

/** Reports a condition that lasts. For something finished, show a toast. */
export function Banner({
  tone,
  icon,
  title,
  message,
  trailing,
  isPinned,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  const maxFontScale = isPinned ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  // Only errors, because every mounted tab shows the same offline warning.
  useIosAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  const banner = (
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Column justify="center" style={{ height: typography.caption.lineHeight * fontScale }}>
        {icon === 'spinner' ? (
          <Spinner size={18} color={tone} />
        ) : (
          <Icon glyph={icon} size={18} color={tone} />
        )}
      </Column>
      <Row align="flex-start" isFlexible style={styles.content}>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {Boolean(title) && (
            <Text variant="caption" weight="semibold" color={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="caption">{message}</Text>}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
  return isPinned ? <FontScaleLimit>{banner}</FontScaleLimit> : banner;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.button },
  content: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
