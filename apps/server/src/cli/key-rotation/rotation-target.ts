import type { ServerContext } from '../../domains/context';

export type RotationContext = Pick<ServerContext, 'database' | 'keyring' | 'fileStore' | 'logger'>;

/** A store of encrypted values. A value is stale when the active key did not encrypt it. */
export interface RotationTarget {
  name: string;
  /** Resolves to the number of values rewritten. It logs and skips one that cannot be decrypted. */
  reencryptStaleValues(): Promise<number>;
  countStaleValues(): Promise<number>;
}

export const BATCH_SIZE = 500;

const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/** Keyset pagination. `loadBatch` returns up to `BATCH_SIZE` rows after `lastId`, ordered by id. */
export async function* iterateBatches<Row extends { id: string }>(
  loadBatch: (lastId: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let lastId = LOWEST_UUID;
  for (;;) {
    const rows = await loadBatch(lastId);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    lastId = lastRow.id;
  }
}
