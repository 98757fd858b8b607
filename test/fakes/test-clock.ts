/** Runs at the speed of the system clock, from an offset that a test can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(date) {
      offsetMs = new Date(date).getTime() - Date.now();
    },
  };
}
