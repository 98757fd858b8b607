import { motionDurationMs, spacing } from '@wardroom/design';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAG_THRESHOLD, FLING_DURATION_SEC } from './use-zoom-gesture';

interface PagerPage {
  key: string;
  /** Consecutive pages have consecutive positions, which may be negative. */
  position: number;
  content: ReactNode;
}

interface PagerProps {
  /** The current page and its neighbours. */
  pages: PagerPage[];
  currentPosition: number;
  isEnabled: boolean;
  onSwipe: (step: number) => void;
}

interface PageProps {
  page: PagerPage;
  isCurrent: boolean;
  width: number;
  scrollPosition: SharedValue<number>;
}

const TIMING = { duration: motionDurationMs.normal, easing: Easing.out(Easing.cubic) };
const MIN_SWIPE_FRACTION = 0.25;

function Page({
  page: { position, content },
  isCurrent,
  width,
  scrollPosition,
}: PageProps): ReactElement {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (position - scrollPosition.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, translation]}>
      {content}
    </Animated.View>
  );
}

/** Pages that follow a horizontal drag. A `ScrollView` would compete with the zoom gestures. */
export function Pager({ pages, currentPosition, isEnabled, onSwipe }: PagerProps): ReactElement {
  const width = useSafeAreaFrame().width + spacing.lg;
  const scrollPosition = useSharedValue(currentPosition);
  const positions = pages.map(page => page.position);
  useEffect(() => {
    scrollPosition.set(withTiming(currentPosition, TIMING));
  }, [scrollPosition, currentPosition]);

  const pan = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationX }) => scrollPosition.set(currentPosition - translationX / width),
    onDeactivate: ({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * FLING_DURATION_SEC) / width;
      const step = Math.sign(distance);
      const isSwipe =
        Math.abs(distance) > MIN_SWIPE_FRACTION && positions.includes(currentPosition + step);
      if (isSwipe) scheduleOnRN(onSwipe, step);
      else scrollPosition.set(withTiming(currentPosition, TIMING));
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.pager}>
        {pages.map(page => (
          <Page
            key={page.key}
            page={page}
            isCurrent={page.position === currentPosition}
            width={width}
            scrollPosition={scrollPosition}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
