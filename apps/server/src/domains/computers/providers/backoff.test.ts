import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { createFrozenClock } from '../../../../../../test/fakes/test-clock';
import { createBackoff } from './backoff';

/** The delay after each response, when each request waits for the previous delay. */
function listDelaysSeconds(statuses) {
  const clock = createFrozenClock();
  const backoff = createBackoff(clock);
  return statuses.map(status => {
    clock.advanceTime(backoff.getDelayMs());
    backoff.recordResponse(status, {});
    return backoff.getDelayMs() / SECOND_MS;
  });
}

it('doubles the delay after each 429, up to 5 minutes', () => {
  expect(listDelaysSeconds(Array(7).fill(429))).toEqual([10, 20, 40, 80, 160, 300, 300]);
});

it('returns to the first delay after a success', () => {
  expect(listDelaysSeconds([429, 429, 200, 429])).toEqual([10, 20, 0, 10]);
});

it.each([
  { retryAfter: '29', expected: 29 * SECOND_MS },
  { retryAfter: '99999999', expected: HOUR_MS },
  { retryAfter: '-1', expected: 10 * SECOND_MS },
  { retryAfter: 'soon', expected: 10 * SECOND_MS },
])('waits $expected ms for Retry-After $retryAfter', ({ retryAfter, expected }) => {
  const backoff = createBackoff(createFrozenClock());

  backoff.recordResponse(429, { 'retry-after': retryAfter });

  expect(backoff.getDelayMs()).toBe(expected);
});

it('delays only deferrable requests when less than a quarter of the quota remains', () => {
  const backoff = createBackoff(createFrozenClock());

  backoff.recordResponse(200, { 'ratelimit-limit': '3600', 'ratelimit-remaining': '899' });

  expect([backoff.getDelayMs(false), backoff.getDelayMs(true)]).toEqual([0, MINUTE_MS]);
});
