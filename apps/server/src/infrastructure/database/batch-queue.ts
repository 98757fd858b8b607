const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENCY = 3;
/** A batch costs as much CPU time as about ten of its items, so a smaller one waits for more. */
const MIN_UNDELAYED_BATCH_SIZE = 32;
/** How long a small batch waits for the active ones, which may be waiting for a lock. */
const MAX_DELAY_MS = 50;

interface BatchQueueOptions<Item> {
  /** Items with the same key stay in order. By default, an item is its own key. */
  getKey?: (item: Item) => unknown;
  /** How long a small batch collects items after a large one. After a smaller one it is less. */
  maxLingerMs?: number;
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
  { getKey = item => item, maxLingerMs }: BatchQueueOptions<Item> = {},
): (item: Item) => Promise<Result> {
  // Arrays, because V8 keeps a long-lived Set's deleted entries until a full garbage collection.
  let queue: QueueEntry<Item, Result>[] = [];
  let activeKeySets: Set<unknown>[] = [];
  let delayTimer: NodeJS.Timeout | undefined;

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
    const minSize = delayTimer ? MIN_UNDELAYED_BATCH_SIZE : 1;
    if (activeKeySets.length === MAX_CONCURRENCY || queue.length < minSize) return undefined;
    const entries = queue.filter(({ key }) => !activeKeySets.some(keys => keys.has(key)));
    return entries.length < minSize ? undefined : entries.slice(0, MAX_BATCH_SIZE);
  }

  function startDelay(delayMs: number): void {
    clearTimeout(delayTimer);
    delayTimer = setTimeout(endDelay, delayMs);
  }

  function endDelay(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    startNextBatch();
  }

  async function runBatch(entries: QueueEntry<Item, Result>[]): Promise<void> {
    const keys = new Set(entries.map(entry => entry.key));
    activeKeySets.push(keys);
    queue = queue.filter(entry => !entries.includes(entry));
    startDelay(MAX_DELAY_MS);
    await settleEntries(entries);
    activeKeySets = activeKeySets.filter(otherKeys => otherKeys !== keys);
    if (activeKeySets.length === 0) {
      const loadFraction = Math.min(entries.length / MIN_UNDELAYED_BATCH_SIZE, 1);
      if (maxLingerMs && entries.length > 1) startDelay(maxLingerMs * loadFraction);
      else endDelay();
    }
    startNextBatch();
  }

  function startNextBatch(): void {
    const entries = selectBatch();
    if (entries) void runBatch(entries);
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, key: getKey(item), resolve, reject });
      startNextBatch();
    });
}
