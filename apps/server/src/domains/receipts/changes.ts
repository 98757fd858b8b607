import {
  RECEIPT_SYNC_PAGE_SIZE,
  type ReceiptChanges,
  type ReceiptCursor,
  type ReceiptsChangedEvent,
} from '@wardroom/contracts/receipts';
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import type { Keyring } from '../../infrastructure/encryption/keyring';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import type { ServerContext } from '../context';
import { decryptReceipt } from './rows';
import { receipts, receiptSequences, receiptTombstones } from './tables';

/**
 * Runs `applyChange` in a transaction with the owner's next sequence number, and notifies the owner's
 * devices. The counter's row stays locked until the commit. One owner's changes therefore run one at
 * a time and commit in sequence order, so a sync cursor never passes an uncommitted change.
 */
export function runReceiptChange<Result>(
  database: Database,
  ownerId: string,
  applyChange: (transaction: Executor, sequence: number) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const { lastSequence } = await transaction
      .insert(receiptSequences)
      .values({ ownerId, lastSequence: 1 })
      .onConflictDoUpdate({
        target: receiptSequences.ownerId,
        set: { lastSequence: sql`${receiptSequences.lastSequence} + 1` },
      })
      .returning()
      .then(getFirstRow);
    const event: ReceiptsChangedEvent = { type: 'receipts.changed' };
    await broadcastEvent(transaction, [ownerId], event);
    return applyChange(transaction, lastSequence);
  });
}

async function getLastSequence(executor: Executor, ownerId: string): Promise<number> {
  const [row] = await executor
    .select()
    .from(receiptSequences)
    .where(eq(receiptSequences.ownerId, ownerId));
  return row?.lastSequence ?? 0;
}

async function selectChanges(
  snapshot: Executor,
  keyring: Keyring,
  ownerId: string,
  after: number,
): Promise<ReceiptChanges> {
  const rows = await snapshot
    .select()
    .from(receipts)
    .where(and(eq(receipts.ownerId, ownerId), gt(receipts.sequence, after)))
    .orderBy(receipts.sequence)
    .limit(RECEIPT_SYNC_PAGE_SIZE);
  const hasMore = rows.length === RECEIPT_SYNC_PAGE_SIZE;
  const lastRowSequence = rows.at(-1)?.sequence ?? after;
  const tombstones = await snapshot
    .select()
    .from(receiptTombstones)
    .where(
      and(
        eq(receiptTombstones.ownerId, ownerId),
        gt(receiptTombstones.sequence, after),
        hasMore ? lte(receiptTombstones.sequence, lastRowSequence) : undefined,
      ),
    )
    .orderBy(receiptTombstones.sequence);
  const changes = [
    ...rows.map(({ id, sequence }) => ({ id, sequence })),
    ...tombstones.map(({ receiptId: id, sequence }) => ({ id, sequence })),
  ];
  return {
    receipts: rows.map(row => decryptReceipt(keyring, row)),
    deletedIds: tombstones.map(tombstone => tombstone.receiptId),
    cursor: hasMore ? lastRowSequence : await getLastSequence(snapshot, ownerId),
    hasMore,
    lastChange: changes.sort((first, second) => first.sequence - second.sequence).at(-1),
  };
}

/** A restore reissues sequence numbers, so a cursor alone does not prove a shared history. */
async function hasSharedHistory(
  executor: Executor,
  ownerId: string,
  { after, lastChangeId: id, lastChangeSequence: sequence }: ReceiptCursor,
): Promise<boolean> {
  if (after === 0 || !id) return true;
  const isStored = and(
    eq(receipts.ownerId, ownerId),
    eq(receipts.id, id),
    gte(receipts.sequence, sequence),
  );
  if ((await executor.$count(receipts, isStored)) > 0) return true;
  const isDeleted = and(
    eq(receiptTombstones.ownerId, ownerId),
    eq(receiptTombstones.receiptId, id),
    gte(receiptTombstones.sequence, sequence),
  );
  return (await executor.$count(receiptTombstones, isDeleted)) > 0;
}

export async function listReceiptChanges(
  { database, keyring }: ServerContext,
  ownerId: string,
  cursor: ReceiptCursor,
): Promise<ReceiptChanges> {
  if (!(await hasSharedHistory(database, ownerId, cursor)))
    return { receipts: [], deletedIds: [], cursor: 0, hasMore: false };
  // Without one snapshot, a tombstone could move the cursor past a receipt that the page missed.
  return database.transaction(snapshot => selectChanges(snapshot, keyring, ownerId, cursor.after), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
