/** The start of an hour, so that no hourly or daily rate limit resets during a test file. */
export const TEST_START_TIME_MS = Date.parse('2025-03-10T09:00:00Z');

function createAdjustableClock(getElapsedMs) {
  let originMs = TEST_START_TIME_MS;
  return {
    now: () => new Date(originMs + getElapsedMs()),
    advanceTime(durationMs) {
      originMs += durationMs;
    },
    setTime(date) {
      originMs = new Date(date).getTime() - getElapsedMs();
    },
  };
}

/** Runs at the speed of the system clock. */
export function createTestClock() {
  const createdAtMs = Date.now();
  return createAdjustableClock(() => Date.now() - createdAtMs);
}

/** Changes only through `advanceTime` and `setTime`. */
export function createFrozenClock() {
  return createAdjustableClock(() => 0);
}
