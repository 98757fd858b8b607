import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Stack';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Spinner } from './Spinner';

interface BannerProps {
  tone: Tone;
  icon: IconGlyph | 'spinner';
  title?: string;
  message?: string;
  trailing?: ReactNode;
}

/** Reports a condition that lasts. For something finished, show a toast. */
export function Banner({ tone, icon, title, message, trailing }: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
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
      <Column isFlexible>
        {Boolean(title) && (
          <Text variant="caption" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.button },
});
