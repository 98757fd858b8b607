import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getFillColorName, type Tone } from '../theme/colors';
import { createThemedStyles, useColors } from '../theme/theme';
import { motionDurationMs, radius } from '../theme/tokens';

interface MeterProps {
  /** From 0 to 100. */
  percent: number;
  tone?: Tone;
}

/** Decorative: show the value as text beside it. */
export function Meter({ percent, tone = 'accent' }: MeterProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[getFillColorName(tone)];
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motionDurationMs.slow }),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: 6, borderRadius: radius.full },
}));
