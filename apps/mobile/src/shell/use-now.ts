import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * The current time in milliseconds, updated every `intervalMs` while the screen is focused. Call it
 * in a small component.
 */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      // After a return to the screen the update is overdue, so the timer fires at once.
      const delayMs = Math.min(Math.max(0, nowMs + intervalMs - Date.now()), intervalMs);
      const timer = setTimeout(() => setNowMs(Date.now()), delayMs);
      return () => clearTimeout(timer);
    }, [nowMs, intervalMs]),
  );
  return nowMs;
}
