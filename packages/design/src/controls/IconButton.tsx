import type { ReactElement } from 'react';
import { Icon, type IconGlyph } from '../content/Icon';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { controlSize, radius } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={2}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon
        glyph={icon}
        size={variant === 'plain' ? 22 : 20}
        color={variant === 'primary' ? 'onAccent' : color}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: { width: controlSize.touchTarget, height: controlSize.touchTarget },
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
