import type { Clock } from '../native/capabilities';
import { createStore, type Store } from '../state/store';

/** The server's time, for comparisons with its timestamps. The phone's clock may be wrong. */
export interface ServerClock extends Clock {
  /** The server's time minus the phone's. It is 0 until a server time has been recorded. */
  offsetMs: Store<number>;
  recordServerTime: (serverTime: string) => void;
}

export function createServerClock(phoneClock: Clock): ServerClock {
  const offsetMs = createStore(0);
  return {
    offsetMs,
    now: () => phoneClock.now() + offsetMs.getValue(),
    recordServerTime: serverTime => offsetMs.setValue(Date.parse(serverTime) - phoneClock.now()),
  };
}
