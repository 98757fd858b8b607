import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface Point {
  x: number;
  y: number;
}

/** Returns false for the second tap of a double tap. */
type AcceptTap = (event: GestureResponderEvent | undefined) => boolean;

const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The farthest that the second tap lands from the first, along each axis. */
const DOUBLE_TAP_SLOP = 24;
/** Positions are rounded, so the overlay extends slightly beyond the slop. */
const OVERLAY_RADIUS = DOUBLE_TAP_SLOP + 2;

const AcceptTapContext = createContext<AcceptTap>(() => true);

export function useAcceptTap(): AcceptTap {
  return use(AcceptTapContext);
}

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Briefly covers the point of each press with an overlay that absorbs the second tap of a double tap,
 * whatever has moved under the finger. `acceptTap` rejects one that arrives before the overlay renders.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const lastTap = useRef<Point>(null);
  const [overlayCenter, setOverlayCenter] = useState<Point | null>(null);

  const acceptTap = useCallback<AcceptTap>(event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a screen reader or a keyboard has no position.
    if (!x || !y || !containerRef.current) return true;
    const tap = { x, y };
    if (lastTap.current && isWithinSlop(lastTap.current, tap)) return false;

    const origin = containerRef.current.getBoundingClientRect();
    lastTap.current = tap;
    setOverlayCenter({ x: x - origin.x, y: y - origin.y });
    setTimeout(() => {
      if (lastTap.current !== tap) return;
      lastTap.current = null;
      setOverlayCenter(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return true;
  }, []);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <AcceptTapContext value={acceptTap}>{children}</AcceptTapContext>
      {overlayCenter && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: overlayCenter.x, top: overlayCenter.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    width: 2 * OVERLAY_RADIUS,
    height: 2 * OVERLAY_RADIUS,
    margin: -OVERLAY_RADIUS,
  },
});
