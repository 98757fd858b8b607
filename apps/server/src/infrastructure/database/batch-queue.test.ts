import { expect, it, vi } from 'vitest';
import { createBatchQueue } from './batch-queue';

it('puts the items that arrive during a batch into the next ones, in order', async () => {
  const processBatch = vi.fn(async items => items);
  const enqueueItem = createBatchQueue(3, processBatch);

  await Promise.all([1, 2, 3, 4, 5].map(enqueueItem));

  expect(processBatch.mock.calls.map(([items]) => items)).toEqual([[1], [2, 3, 4], [5]]);
});

it('rejects only the item that makes its batch fail', async () => {
  const enqueueItem = createBatchQueue(10, async items => {
    if (items.includes(3)) throw new Error('invalid item');
    return items.map(item => item * 10);
  });

  const results = await Promise.allSettled([1, 2, 3, 4].map(enqueueItem));

  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual([
    10,
    20,
    'invalid item',
    40,
  ]);
});
