import { SECOND_MS } from '@wardroom/contracts/common';
import { useServices } from '../services/context';
import { useNow } from '../shell/use-now';
import { useStore } from '../state/store';

function useClockOffsetMs(): number {
  return useStore(useServices().serverClock.offsetMs);
}

/** The current time on the server's clock, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useClockOffsetMs();
}

/** The time since `serverTimestamp`, updated every second. */
export function useElapsedMs(serverTimestamp: string): number {
  return useServerNow(SECOND_MS) - Date.parse(serverTimestamp);
}

/** `serverTimestamp` on the phone's clock. */
export function usePhoneTimeMs(serverTimestamp: string): number {
  return Date.parse(serverTimestamp) - useClockOffsetMs();
}
