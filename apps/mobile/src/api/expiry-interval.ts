import { DAY_MS, SECOND_MS } from '@wardroom/contracts/common';

/** Limits polling while the server still lists an item that has expired by `nowMs`. */
const MIN_INTERVAL_MS = 10 * SECOND_MS;
/** A timer's delay overflows at 2^31 ms. */
const MAX_INTERVAL_MS = DAY_MS;

/** A `refetchInterval` that ends when the first of `items` expires, for which no event is sent. */
export function getExpiryIntervalMs(
  items: { expiresAt: string }[] | undefined,
  nowMs: number,
): number | false {
  if (!items?.length) return false;
  const remainingMs = Math.min(...items.map(item => Date.parse(item.expiresAt))) - nowMs;
  return Math.min(Math.max(remainingMs, MIN_INTERVAL_MS), MAX_INTERVAL_MS);
}
