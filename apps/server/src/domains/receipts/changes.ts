import {
  RECEIPT_SYNC_PAGE_SIZE,
  type ReceiptChanges,
  type ReceiptCursor,
  type ReceiptsChangedEvent,
} from '@wardroom/contracts/receipts';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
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
    await broadcastDataChange(transaction, [ownerId], event);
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

/**
 * Needs no transaction: every change up to `lastSequence` has committed, and a concurrent one takes
 * a sequence number after the returned cursor.
 */
export async function listReceiptChanges(
  { database, keyring }: ServerContext,
  ownerId: string,
  query: ReceiptCursor,
): Promise<ReceiptChanges> {
  const { after } = query;
  const lastSequence = (await hasSharedHistory(database, ownerId, query))
    ? await getLastSequence(database, ownerId)
    : 0;
  if (lastSequence <= after)
    return { receipts: [], deletedIds: [], cursor: lastSequence, hasMore: false };

  const rows = await database
    .select()
    .from(receipts)
    .where(and(eq(receipts.ownerId, ownerId), between(receipts.sequence, after + 1, lastSequence)))
    .orderBy(receipts.sequence)
    .limit(RECEIPT_SYNC_PAGE_SIZE);
  const cursor = rows[RECEIPT_SYNC_PAGE_SIZE - 1]?.sequence ?? lastSequence;
  const tombstones = await database
    .select({ id: receiptTombstones.receiptId, sequence: receiptTombstones.sequence })
    .from(receiptTombstones)
    .where(
      and(
        eq(receiptTombstones.ownerId, ownerId),
        between(receiptTombstones.sequence, after + 1, cursor),
      ),
    );
  const lastChange = [...rows, ...tombstones]
    .sort((first, second) => first.sequence - second.sequence)
    .at(-1);
  return {
    receipts: rows.map(row => decryptReceipt(keyring, row)),
    deletedIds: tombstones.map(tombstone => tombstone.id),
    cursor,
    hasMore: cursor < lastSequence,
    lastChange: lastChange && { id: lastChange.id, sequence: lastChange.sequence },
  };
}
