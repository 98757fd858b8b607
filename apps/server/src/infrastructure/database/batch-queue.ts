import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENCY = 3;
/** A batch costs as much CPU time as about ten of its items, so a smaller one waits for more. */
const MIN_CONCURRENT_BATCH_SIZE = 32;

interface BatchQueueOptions<Item> {
  /** Items with the same key stay in order. By default, an item is its own key. */
  getKey?: (item: Item) => unknown;
  /** How long a small batch collects items after a batch of several. */
  lingerMs?: number;
}

interface QueueEntry<Item, Result> {
  item: Item;
  key: unknown;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that queues one item. An idle queue processes it at once, and the items that
 * arrive meanwhile form the next batch. Under load, batches run concurrently.
 * `processBatch` returns one result per item.
 */
export function createBatchQueue<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result[]>,
  { getKey = item => item, lingerMs }: BatchQueueOptions<Item> = {},
): (item: Item) => Promise<Result> {
  const queue = new Set<QueueEntry<Item, Result>>();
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

  /** Returns undefined when no batch can start yet. */
  function selectBatch(): QueueEntry<Item, Result>[] | undefined {
    const minSize = activeBatchCount === 0 ? 1 : MIN_CONCURRENT_BATCH_SIZE;
    if (activeBatchCount === MAX_CONCURRENCY || queue.size < minSize) return undefined;
    const entries = [...queue].filter(({ key }) => !activeKeys.has(key));
    return entries.length < minSize ? undefined : entries.slice(0, MAX_BATCH_SIZE);
  }

  async function runBatch(entries: QueueEntry<Item, Result>[]): Promise<void> {
    activeBatchCount += 1;
    for (const entry of entries) {
      queue.delete(entry);
      activeKeys.add(entry.key);
    }
    await settleEntries(entries);
    for (const { key } of entries) activeKeys.delete(key);
    const isNextBatchSmall = activeBatchCount === 1 && queue.size < MIN_CONCURRENT_BATCH_SIZE;
    if (lingerMs && isNextBatchSmall && entries.length > 1) await sleep(lingerMs);
    activeBatchCount -= 1;
    startNextBatch();
  }

  function startNextBatch(): void {
    const entries = selectBatch();
    if (entries) void runBatch(entries);
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.add({ item, key: getKey(item), resolve, reject });
      startNextBatch();
    });
}
