import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import type { Clock } from '../../../infrastructure/clock';
import { getResultOrNull } from './provider-error';

const VALUE_LIFETIME_MS = DAY_MS;
const FAILURE_LIFETIME_MS = 10 * MINUTE_MS;
/** Bounds the requests that one listing can cause. */
const KEY_MAX_COUNT = 100;

/** Resolves to null when `fetchValue` fails, because a listing is useful without the value. */
type CachedLookup<Value> = (
  key: string,
  fetchValue: () => Promise<Value | null>,
) => Promise<Value | null>;

/** For data that a listing refers to and that rarely changes, such as a type's size or price. */
export function createLookupCache<Value>(clock: Clock): CachedLookup<Value> {
  const entries = new Map<string, { value: Promise<Value | null>; expiresAtMs: number }>();

  return async (key, fetchValue) => {
    const nowMs = clock.now().getTime();
    const previous = entries.get(key);
    if (previous && nowMs < previous.expiresAtMs) return previous.value;
    if (!previous && entries.size === KEY_MAX_COUNT) return null;

    const value = getResultOrNull(fetchValue()).then(result => result ?? previous?.value ?? null);
    const entry = { value, expiresAtMs: nowMs + FAILURE_LIFETIME_MS };
    entries.set(key, entry);
    if ((await value) !== null) entry.expiresAtMs = nowMs + VALUE_LIFETIME_MS;
    return value;
  };
}
