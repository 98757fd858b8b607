import { createThemedStyles } from '@wardroom/design';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PASS_DURATION_MS = 1800;

/** A line that moves up and down over its parent. */
export function ScanLine(): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PASS_DURATION_MS }), -1, true));
  }, [progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.line, position]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { height: 2, backgroundColor: colors.accent, boxShadow: `0 0 16px 3px ${colors.accent}` },
}));
