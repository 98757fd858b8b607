import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../services/context';

/**
 * The current time in milliseconds, updated every `intervalMs` while the screen is focused. Call it
 * in a small component.
 */
export function useNow(intervalMs: number): number {
  const { clock } = useServices().capabilities;
  const [nowMs, setNowMs] = useState(clock.now);
  useFocusEffect(
    useCallback(() => {
      // After a return to the screen the update is overdue, so the timer fires at once.
      const delayMs = Math.min(Math.max(0, nowMs + intervalMs - clock.now()), intervalMs);
      const timer = setTimeout(() => setNowMs(clock.now()), delayMs);
      return () => clearTimeout(timer);
    }, [clock, nowMs, intervalMs]),
  );
  return nowMs;
}
