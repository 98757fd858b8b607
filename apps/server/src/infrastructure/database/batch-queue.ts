import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENCY = 4;
/** A batch costs as much CPU time as about ten of its items, so a smaller one waits for more. */
const MIN_CONCURRENT_BATCH_SIZE = 25;
const LINGER_MS = 1;

interface QueueEntry<Item, Result> {
  item: Item;
  key: unknown;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that queues one item. An idle queue processes it at once, and the items that
 * arrive meanwhile form the next batch. Under load, batches run concurrently, but items with the
 * same key stay in order. `processBatch` returns one result per item.
 */
export function createBatchQueue<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result[]>,
  getKey: (item: Item) => unknown = item => item,
): (item: Item) => Promise<Result> {
  const queue: QueueEntry<Item, Result>[] = [];
  const activeKeys = new Set<unknown>();
  let activeBatchCount = 0;

  /** A failed batch is retried in halves, so one bad item fails alone. */
  async function settleEntries(entries: QueueEntry<Item, Result>[]): Promise<void> {
    try {
      const results = await processBatch(entries.map(entry => entry.item));
      results.forEach((result, index) => entries[index]?.resolve(result));
    } catch (error) {
      if (entries.length === 1) return entries[0]?.reject(error);
      const middleIndex = Math.floor(entries.length / 2);
      await settleEntries(entries.slice(0, middleIndex));
      await settleEntries(entries.slice(middleIndex));
    }
  }

  function canStartBatch(): boolean {
    if (activeBatchCount === 0) return queue.length > 0;
    return (
      activeBatchCount < MAX_CONCURRENCY &&
      queue.length >= MIN_CONCURRENT_BATCH_SIZE &&
      !queue.slice(0, MAX_BATCH_SIZE).some(({ key }) => activeKeys.has(key))
    );
  }

  async function drainQueue(): Promise<void> {
    do {
      const entries = queue.splice(0, MAX_BATCH_SIZE);
      activeBatchCount += 1;
      for (const { key } of entries) activeKeys.add(key);
      await settleEntries(entries);
      for (const { key } of entries) activeKeys.delete(key);
      // Items that arrive one at a time never wait.
      if (activeBatchCount === 1 && entries.length > 1 && queue.length < MIN_CONCURRENT_BATCH_SIZE)
        await sleep(LINGER_MS);
      activeBatchCount -= 1;
    } while (canStartBatch());
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, key: getKey(item), resolve, reject });
      if (canStartBatch()) void drainQueue();
    });
}
