import { isTransitionalState, type ComputerState } from '@wardroom/contracts/computers';
import { Chip, Icon, motionDurationMs, Spinner, useColors, type Tone } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface StateProps {
  state: ComputerState;
}

export const STATE_TONES: Record<ComputerState, Tone> = {
  running: 'success',
  starting: 'warning',
  stopping: 'warning',
  restarting: 'warning',
  error: 'danger',
  stopped: 'muted',
};

/** Fades in when `state` changes. In a recycled list row, give it the computer's id as `key`. */
export function StateChip({ state }: StateProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const previousState = useRef(state);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (previousState.current === state) return;
    previousState.current = state;
    opacity.set(
      withSequence(
        withTiming(0.2, { duration: 0 }),
        withTiming(1, { duration: motionDurationMs.slow }),
      ),
    );
  }, [opacity, state]);

  return (
    <Animated.View style={fade}>
      <Chip
        label={t(`computers.states.${state}`)}
        tone={STATE_TONES[state]}
        leading={<StateGlyph state={state} />}
      />
    </Animated.View>
  );
}

function StateGlyph({ state }: StateProps): ReactElement {
  const tone = STATE_TONES[state];
  const backgroundColor = useColors()[tone];
  if (isTransitionalState(state)) return <Spinner size={12} color={tone} />;
  if (state === 'error') return <Icon glyph={TriangleAlert} size={13} color={tone} />;
  return (
    <View style={[state === 'running' ? styles.circle : styles.square, { backgroundColor }]} />
  );
}

const styles = StyleSheet.create({
  circle: { width: 7, height: 7, borderRadius: 4 },
  square: { width: 7, height: 7, borderRadius: 1 },
});
