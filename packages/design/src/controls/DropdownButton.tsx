import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface DropdownButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Shows the current choice in a card's corner, and opens its menu. */
export function DropdownButton({
  label,
  accessibilityLabel,
  onPress,
}: DropdownButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={spacing.sm}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant="caption"
        weight="semibold"
        color="muted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <Icon glyph={ChevronDown} size={15} color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 30,
    marginTop: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
