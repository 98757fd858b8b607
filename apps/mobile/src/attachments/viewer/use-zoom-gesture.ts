import { motionDurationMs } from '@wardroom/design';
import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  constrainZoom,
  DOUBLE_TAP_SCALE,
  FITTED_ZOOM,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from './zoom';

const TIMING = { duration: motionDurationMs.slow, easing: Easing.out(Easing.cubic) };
/** The distance after which a drag counts as horizontal or as vertical. */
export const DRAG_THRESHOLD = 12;
const DISMISS_DISTANCE = 140;
const TAP_MAX_DISTANCE = 24;
/** A released drag travels as far as its velocity would take it in this time. */
export const FLING_DURATION_SEC = 0.12;

export interface ZoomGestureProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onSingleTap: () => void;
  /** Called after a downward drag on the fitted image. */
  onDismiss: () => void;
}

/** Pinch, pan and double-tap. */
export function useZoomGesture(
  image: Size,
  viewport: Size,
  { isZoomed, onZoomChange, onSingleTap, onDismiss }: ZoomGestureProps,
): { gesture: ComposedGesture; zoom: SharedValue<Zoom> } {
  const zoom = useSharedValue<Zoom>(FITTED_ZOOM);

  const animateZoom = (target: Zoom): void => {
    'worklet';
    zoom.set(withTiming({ ...constrainZoom(target, image, viewport) }, TIMING));
    scheduleOnRN(onZoomChange, target.scale > 1);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scale = zoom.get().scale * scaleChange;
      zoom.set(scaleAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, viewport));
    },
    onDeactivate: () => animateZoom(zoom.get()),
  });

  const pan = usePanGesture({
    averageTouches: true,
    // A horizontal drag on the fitted image belongs to the pager.
    activeOffsetX: isZoomed ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : [-viewport.width, viewport.width],
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: scale === 1 ? 0 : x + changeX, y: y + changeY });
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { scale, x, y } = zoom.get();
      const target = {
        scale,
        x: x + velocityX * FLING_DURATION_SEC,
        y: y + velocityY * FLING_DURATION_SEC,
      };
      if (scale === 1 && target.y > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateZoom(target);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateZoom(scaleAroundPoint(zoom.get(), scale, { x, y }, viewport));
    },
  });

  const singleTap = useTapGesture({
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: () => scheduleOnRN(onSingleTap),
  });

  const tapGestures = useExclusiveGestures(doubleTap, singleTap);
  return { gesture: useSimultaneousGestures(pinch, pan, tapGestures), zoom };
}
