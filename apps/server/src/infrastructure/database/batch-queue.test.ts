import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createBatchQueue } from './batch-queue';

const createItems = length => Array.from({ length }, (_, index) => index);
const createPendingProcessor = () => vi.fn(() => new Promise(() => {}));

it('puts the items that arrive during a batch into the next one, in order', async () => {
  const processBatch = vi.fn(async items => items);
  const enqueueItem = createBatchQueue(processBatch);

  await Promise.all([1, 2, 3, 4].map(enqueueItem));

  expect(processBatch.mock.calls.map(([items]) => items)).toEqual([[1], [2, 3, 4]]);
});

it('runs three batches at once when many items wait', () => {
  const processBatch = createPendingProcessor();
  const enqueueItem = createBatchQueue(processBatch);

  createItems(500).forEach(enqueueItem);

  expect(processBatch).toHaveBeenCalledTimes(3);
});

it('starts no batch with the key of an unfinished item', () => {
  const processBatch = createPendingProcessor();
  const enqueueItem = createBatchQueue(processBatch, { getKey: () => 'key' });

  createItems(500).forEach(enqueueItem);

  expect(processBatch).toHaveBeenCalledTimes(1);
});

it('starts a batch past an item that waits for its key', () => {
  const processBatch = createPendingProcessor();
  const enqueueItem = createBatchQueue(processBatch);

  ['stalled', 'stalled', ...createItems(32)].forEach(enqueueItem);

  expect(processBatch.mock.calls.map(([items]) => items)).toEqual([['stalled'], createItems(32)]);
});

it('processes a single item beside a stalled batch', async () => {
  const processBatch = createPendingProcessor();
  const enqueueItem = createBatchQueue(processBatch);
  void enqueueItem('stalled');
  processBatch.mockImplementation(async items => items);

  expect(await enqueueItem('next')).toBe('next');
});

it.each([
  [16, 5],
  [64, 10],
])('waits after a batch of %i items for %i ms', async (itemCount, expectedDelayMs) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const processBatch = async items => items.map(() => Date.now());
  const enqueueItem = createBatchQueue(processBatch, { getKey: () => 'key', maxLingerMs: 10 });
  // The first item is a batch by itself.
  const [startTimeMs] = await Promise.all(createItems(1 + itemCount).map(enqueueItem));

  const [timeMs] = await Promise.all([enqueueItem('next'), vi.runAllTimersAsync()]);

  expect(timeMs - startTimeMs).toBe(expectedDelayMs);
});

it('finishes the items of one key in order, in whichever order the batches finish', async () => {
  const keyLists = fc.array(fc.nat(100), { minLength: 200, maxLength: 400 });
  const sortByKey = items => items.toSorted((first, second) => first.key - second.key);

  await fc.assert(
    fc.asyncProperty(fc.scheduler(), keyLists, async (scheduler, keys) => {
      const items = keys.map((key, index) => ({ key, index }));
      const finishedItems = [];
      const processBatch = async batch => {
        finishedItems.push(...(await scheduler.schedule(Promise.resolve(batch))));
        return batch;
      };
      const enqueueItem = createBatchQueue(processBatch, { getKey: item => item.key });

      await scheduler.waitFor(Promise.all(items.map(enqueueItem)));

      expect(sortByKey(finishedItems)).toEqual(sortByKey(items));
    }),
    { seed: 20, numRuns: 30 },
  );
});

it('rejects only the item that makes its batch fail', async () => {
  const enqueueItem = createBatchQueue(async items => {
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
