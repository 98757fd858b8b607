import { setImmediate } from 'node:timers/promises';

/** Maps one batch after another, and yields to the event loop between two of them. */
export async function mapBatches<Item, Result>(
  items: Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    if (offset > 0) await setImmediate();
    results.push(await mapBatch(items.slice(offset, offset + batchSize)));
  }
  return results;
}
