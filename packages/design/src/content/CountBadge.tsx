import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radius } from '../theme/tokens';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  tone?: Tone;
}

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, tone = 'accent' }: CountBadgeProps): ReactElement | null {
  const backgroundColor = useColors()[tone];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="micro"
        weight="bold"
        color="onAccent"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
