import type { Database } from '@nozbe/watermelondb';
import {
  listReceiptChangesEndpoint,
  type Receipt,
  type ReceiptChanges,
} from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { deleteCachedAttachment } from '../../attachments/attachment-cache';
import { fetchRecordsById } from '../../database/json-column';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import { getReceiptCollection } from '../../database/receipts/receipt-record';
import type { Services } from '../../services/services';
import { replaceRecords } from './replace-records';

/** The local database reflects every change up to this sequence number. */
const SYNC_CURSOR: Preference<number> = {
  key: 'receipts.syncCursor',
  schema: z.int(),
  defaultValue: 0,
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
    ({ id, sequence }) => sequence > (recordsById.get(id)?.value.sequence ?? cursor),
  );
  const outdatedRecords = newerReceipts.flatMap(({ id }) => recordsById.get(id) ?? []);
  await replaceRecords(database, outdatedRecords, newerReceipts);
}

async function deleteRecords(services: Services, receiptIds: string[]): Promise<void> {
  const { database } = services;
  const recordsById = await fetchRecordsById(getReceiptCollection(database), receiptIds);
  const records = [...recordsById.values()];
  await replaceRecords(database, records, []);
  await Promise.all(records.map(record => deleteCachedAttachment(services, record.value.imageId)));
}

function applyChanges(services: Services, changes: ReceiptChanges): Promise<void> {
  const { database } = services;
  return database.write(async () => {
    if (changes.cursor <= (await readPreference(database, SYNC_CURSOR))) return;
    await deleteRecords(services, changes.deletedIds);
    await upsertRecords(database, changes.receipts);
    // Written last: after a crash before this line, the next sync applies the same page again.
    await writePreference(database, SYNC_CURSOR, changes.cursor);
  });
}

export function storeReceipt({ database }: Services, receipt: Receipt): Promise<void> {
  return database.write(() => upsertRecords(database, [receipt]));
}

export function deleteStoredReceipt(services: Services, receiptId: string): Promise<void> {
  return services.database.write(() => deleteRecords(services, [receiptId]));
}

/** Fetches and stores the changes after the stored cursor, one page at a time. */
export async function syncReceipts(services: Services, signal?: AbortSignal): Promise<void> {
  const { api, database } = services;
  let changes: ReceiptChanges;
  do {
    const after = await readPreference(database, SYNC_CURSOR);
    changes = await api.request(listReceiptChangesEndpoint, { query: { after } }, { signal });
    await applyChanges(services, changes);
  } while (changes.hasMore);
}
