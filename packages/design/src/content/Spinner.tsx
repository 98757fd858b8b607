import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

const ROTATION_PERIOD_MS = 900;

export function Spinner({ size = 20, color = 'muted' }: SpinnerProps): ReactElement {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(
      withRepeat(withTiming(360, { duration: ROTATION_PERIOD_MS, easing: Easing.linear }), -1),
    );
  }, [degrees]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View style={[{ width: size, height: size }, rotation]}>
      <Icon glyph={LoaderCircle} size={size} color={color} />
    </Animated.View>
  );
}
