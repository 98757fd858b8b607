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
/** Positions are rounded, so the cover reaches a little beyond the slop. */
const COVER_RADIUS = DOUBLE_TAP_SLOP + 2;

const AcceptTapContext = createContext<AcceptTap>(() => true);

export function useAcceptTap(): AcceptTap {
  return use(AcceptTapContext);
}

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Briefly covers the point of each press with a view that takes the second tap of a double tap,
 * whatever has moved under the finger. `acceptTap` rejects one that arrives before that view does.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const lastTap = useRef<Point>(null);
  const [coverCenter, setCoverCenter] = useState<Point | null>(null);

  const acceptTap = useCallback<AcceptTap>(event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a screen reader or a keyboard has no position.
    if (!x || !y || !containerRef.current) return true;
    const tap = { x, y };
    if (lastTap.current && isWithinSlop(lastTap.current, tap)) return false;

    const origin = containerRef.current.getBoundingClientRect();
    lastTap.current = tap;
    setCoverCenter({ x: x - origin.x, y: y - origin.y });
    setTimeout(() => {
      if (lastTap.current !== tap) return;
      lastTap.current = null;
      setCoverCenter(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return true;
  }, []);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <AcceptTapContext value={acceptTap}>{children}</AcceptTapContext>
      {coverCenter && (
        <View
          collapsable={false}
          style={[styles.cover, { left: coverCenter.x, top: coverCenter.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cover: {
    position: 'absolute',
    width: 2 * COVER_RADIUS,
    height: 2 * COVER_RADIUS,
    margin: -COVER_RADIUS,
  },
});
