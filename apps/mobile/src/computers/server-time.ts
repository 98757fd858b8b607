import { useServices } from '../services/context';
import { useNow } from '../shell/use-now';
import { useStore } from '../state/store';

/** The server's time minus the phone's. */
export function useClockOffsetMs(): number {
  return useStore(useServices().serverClock.offsetMs);
}

/** The current time on the server's clock, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useClockOffsetMs();
}
