import { Q, type Database } from '@nozbe/watermelondb';
import {
  deleteReceiptEndpoint,
  isConfirmed,
  listReceiptChangesEndpoint,
  type Receipt,
  type ReceiptChanges,
} from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { hasErrorCode } from '../../api/api-error';
import { deleteCachedAttachment } from '../../attachments/attachment-cache';
import { fetchRecordsById } from '../../database/json-column';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import { getReceiptCollection } from '../../database/receipts/receipt-record';
import type { Services } from '../../services/services';
import { deleteUnsavedChanges } from '../unsaved-changes';
import { replaceRecords } from './replace-records';

/** The local database reflects every change up to this sequence number. */
const SYNC_CURSOR: Preference<number> = {
  key: 'receipts.syncCursor',
  schema: z.int(),
  defaultValue: 0,
};

const LAST_CHANGE: Preference<{ id?: string; sequence?: number }> = {
  key: 'receipts.lastChange',
  schema: z.object({ id: z.string(), sequence: z.int() }).partial(),
  defaultValue: {},
};

/** Responses arrive in any order, so this skips a receipt that has since changed or been deleted. */
async function upsertRecords(database: Database, receipts: Receipt[]): Promise<void> {
  const collection = getReceiptCollection(database);
  const cursor = await readPreference(database, SYNC_CURSOR);
  const recordsById = await fetchRecordsById(
    collection,
    receipts.map(receipt => receipt.id),
  );
  const newerReceipts = receipts.filter(
    ({ id, sequence }) => sequence >= (recordsById.get(id)?.value.sequence ?? cursor + 1),
  );
  const outdatedRecords = newerReceipts.flatMap(({ id }) => recordsById.get(id) ?? []);
  // Changes to a draft would otherwise reappear under Edit, and revert another device's save.
  for (const { id } of newerReceipts.filter(isConfirmed)) {
    const oldReceipt = recordsById.get(id)?.value;
    if (oldReceipt && !isConfirmed(oldReceipt)) await deleteUnsavedChanges(database, id);
  }
  await replaceRecords(database, outdatedRecords, newerReceipts);
}

async function deleteRecords(services: Services, receiptIds: string[]): Promise<void> {
  const { database } = services;
  const recordsById = await fetchRecordsById(getReceiptCollection(database), receiptIds);
  const records = [...recordsById.values()];
  await replaceRecords(database, records, []);
  for (const { id, pageIds, documentId } of records.map(record => record.value)) {
    await deleteUnsavedChanges(database, id);
    await Promise.all(
      pageIds.concat(documentId ?? []).map(fileId => deleteCachedAttachment(services, fileId)),
    );
  }
}

function applyChanges(services: Services, changes: ReceiptChanges): Promise<void> {
  const { database } = services;
  return database.write(async () => {
    if (changes.cursor <= (await readPreference(database, SYNC_CURSOR))) return;
    await deleteRecords(services, changes.deletedIds);
    await upsertRecords(database, changes.receipts);
    if (changes.lastChange) await writePreference(database, LAST_CHANGE, changes.lastChange);
    // Written last: after a crash before this line, the next sync applies the same page again.
    await writePreference(database, SYNC_CURSOR, changes.cursor);
  });
}

export function storeReceipt({ database }: Services, receipt: Receipt): Promise<void> {
  return database.write(() => upsertRecords(database, [receipt]));
}

/** Deletes the receipt on the server, calls `onDeleted`, and then deletes the stored copy. */
export async function deleteReceipt(
  services: Services,
  receiptId: string,
  onDeleted?: () => void,
): Promise<void> {
  try {
    await services.api.request(deleteReceiptEndpoint, { params: { receiptId } });
  } catch (error) {
    // Another device, or an attempt whose response was lost, has already deleted it.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  onDeleted?.();
  await services.database.write(() => deleteRecords(services, [receiptId]));
}

export async function findStoredReceipt(
  { database }: Services,
  receiptId: string,
): Promise<Receipt | undefined> {
  const recordsById = await fetchRecordsById(getReceiptCollection(database), [receiptId]);
  return recordsById.get(receiptId)?.value;
}

/**
 * Fills the query columns of the rows that version 1 stored. That version also dropped the fields
 * that it did not know, so the next sync starts from the beginning.
 */
export function upgradeStoredReceipts({ database }: Services): Promise<void> {
  return database.write(async () => {
    const records = await getReceiptCollection(database).query(Q.where('state', null)).fetch();
    if (records.length === 0) return;
    await writePreference(database, SYNC_CURSOR, 0);
    await database.batch(
      records.map(record => record.prepareUpdate(() => (record.value = { ...record.value }))),
    );
  });
}

/** For a server that was restored from a backup, and so lacks changes that this phone has. */
function deleteAllReceipts(services: Services): Promise<void> {
  const { database } = services;
  return database.write(async () => {
    await deleteRecords(services, await getReceiptCollection(database).query().fetchIds());
    await writePreference(database, SYNC_CURSOR, 0);
    await writePreference(database, LAST_CHANGE, {});
  });
}

/** Fetches and stores the changes after the stored cursor, one page at a time. */
export async function syncReceipts(services: Services, signal?: AbortSignal): Promise<void> {
  const { api, database } = services;
  let changes: ReceiptChanges;
  do {
    const after = await readPreference(database, SYNC_CURSOR);
    const { id, sequence } = await readPreference(database, LAST_CHANGE);
    const query = { after, lastChangeId: id, lastChangeSequence: sequence };
    changes = await api.request(listReceiptChangesEndpoint, { query }, { signal });
    if (changes.cursor < after) {
      await deleteAllReceipts(services);
      return syncReceipts(services, signal);
    }
    await applyChanges(services, changes);
  } while (changes.hasMore);
}
