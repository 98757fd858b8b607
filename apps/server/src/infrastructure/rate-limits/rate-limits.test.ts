import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { enforceRateLimit, getRateLimitStatus, refundRateLimit } from './rate-limits';

const { database } = await setUpTestServer();
const now = new Date('2027-01-08T23:59:59Z');
const createDailyLimit = maxCount => ({ key: randomUUID(), maxCount, windowMs: DAY_MS });

it('allows exactly maxCount of 20 concurrent uses', async () => {
  const limit = createDailyLimit(5);

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => enforceRateLimit(database, limit, now)),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(5);
});

it('resets a daily limit at midnight UTC', async () => {
  const limit = createDailyLimit(1);
  await enforceRateLimit(database, limit, now);

  const nextUse = enforceRateLimit(database, limit, new Date('2027-01-09T00:00:00Z'));

  await expect(nextUse).resolves.toBeUndefined();
});

it('restores a refunded use', async () => {
  const limit = createDailyLimit(3);
  await enforceRateLimit(database, limit, now);

  await refundRateLimit(database, limit, now);

  expect((await getRateLimitStatus(database, limit, now)).remainingCount).toBe(3);
});
