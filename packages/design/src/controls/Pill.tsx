import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CountBadge } from '../content/CountBadge';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, MIN_REGULAR_WINDOW_WIDTH, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  /** Set it, to true or false, on a pill that is one choice among several. */
  isSelected?: boolean;
  icon?: IconGlyph;
  badgeCount?: number;
}

interface PillRowProps {
  /** Keeps every pill in view, on several lines, instead of scrolling. */
  canWrap?: boolean;
  children: ReactNode;
}

const VERTICAL_HIT_SLOP = 5;

export function Pill({
  label,
  onPress,
  isSelected,
  icon,
  badgeCount = 0,
}: PillProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const color = isSelected ? 'background' : 'muted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[
        styles.pill,
        isNarrowWindow && styles.narrow,
        badgeCount > 0 && styles.badged,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon glyph={icon} size={15} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

/** Scrolls from edge to edge of the screen. Its parent has the screen's gutter. */
export function PillRow({ canWrap, children }: PillRowProps): ReactElement {
  const styles = useStyles();
  if (canWrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrow: { paddingHorizontal: 10 },
  badged: { paddingRight: 6 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2 * VERTICAL_HIT_SLOP,
  },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_HIT_SLOP,
  },
}));
