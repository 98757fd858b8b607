import { createThemedStyles, Icon, motionDurationMs, radius } from '@wardroom/design';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/context';

interface SwipeToReplyProps {
  /** Without it the row does not move. The message's menu offers the same action. */
  onReply: (() => void) | undefined;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;
/** Leaves the screen's edge to the system's back gesture. */
const HIT_SLOP = { left: -20 };

export function SwipeToReply({ onReply, children }: SwipeToReplyProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useServices().capabilities;
  const distance = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  function finishSwipe(isComplete: boolean): void {
    setIsSwiping(false);
    if (isComplete) onReply?.();
  }

  const pan = usePanGesture({
    enabled: onReply !== undefined,
    hitSlop: HIT_SLOP,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: ({ translationX }) => {
      if (distance.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE)
        scheduleOnRN(playHaptic, 'selection');
      distance.set(clamp(translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(finishSwipe, !canceled && distance.get() >= REPLY_DISTANCE);
      distance.set(withTiming(0, { duration: motionDurationMs.normal }));
    },
  });
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isSwiping && <ReplyIcon distance={distance} />}
        <Animated.View style={translation}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function ReplyIcon({ distance }: { distance: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const growth = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });
  return (
    <Animated.View style={[styles.icon, growth]}>
      <Icon glyph={Reply} size={18} color="accent" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { justifyContent: 'center' },
  icon: {
    position: 'absolute',
    left: 4,
    padding: 7,
    borderRadius: radius.full,
    backgroundColor: colors.accentSubtle,
  },
}));
