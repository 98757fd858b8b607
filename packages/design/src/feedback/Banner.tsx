import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Stack';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Spinner } from './Spinner';
import { useIosAnnouncement } from './use-ios-announcement';

interface BannerProps {
  tone: Tone;
  icon: IconGlyph | 'spinner';
  title?: string;
  message?: string;
  trailing?: ReactNode;
}

/** At the default text size. `trailing` moves below text that would be narrower. */
const MIN_TEXT_WIDTH = 130;

/** Reports a condition that lasts. For something finished, show a toast. */
export function Banner({ tone, icon, title, message, trailing }: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  // Only errors, because every mounted tab shows the same offline warning.
  useIosAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      {icon === 'spinner' ? (
        <Spinner size={18} color={tone} />
      ) : (
        <Icon glyph={icon} size={18} color={tone} />
      )}
      <Row align="flex-start" isFlexible style={styles.content}>
        <Column style={[styles.text, { flexBasis }]}>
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
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.button },
  content: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
