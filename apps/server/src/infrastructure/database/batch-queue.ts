import { setTimeout as sleep } from 'node:timers/promises';

interface QueueEntry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that queues one item. Items are processed in order, one batch at a time: those
 * that arrive during a batch form the next. `processBatch` returns one result per item. A failed
 * batch is retried in halves, so one bad item fails alone.
 *
 * After a batch of several items, the queue waits `lingerMs` for more, unless half a batch is ready.
 * Items that arrive one at a time never wait.
 */
export function createBatchQueue<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result[]>,
  lingerMs = 0,
): (item: Item) => Promise<Result> {
  const queue: QueueEntry<Item, Result>[] = [];
  let isDraining = false;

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

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      const entries = queue.splice(0, maxBatchSize);
      await settleEntries(entries);
      if (lingerMs > 0 && entries.length > 1 && queue.length < maxBatchSize / 2)
        await sleep(lingerMs);
    }
    isDraining = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) void drainQueue();
    });
}
