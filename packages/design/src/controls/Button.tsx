import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Spinner } from '../content/Spinner';
import { Text } from '../content/Text';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { controlSize, radius, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSubtle' | 'inverse';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** Artwork that is not an icon, such as a vendor's logo. */
  leading?: ReactNode;
  /** 44 points high instead of 50, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerSubtle: { background: 'dangerSubtle', foreground: 'danger' },
  inverse: { background: 'text', foreground: 'surface' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'secondary' : variant];
  const backgroundColor = useColors()[background];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner size={18} color={foreground} />
      ) : (
        (leading ?? (icon && !isLargeText && <Icon glyph={icon} size={18} color={foreground} />))
      )}
      <Text variant="heading" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSize.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: controlSize.touchTarget },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
