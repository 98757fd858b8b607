import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { matchAnyId } from '../../infrastructure/database/rows';
import type { Keyring } from '../../infrastructure/encryption/keyring';
import { encryptText } from '../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../context';
import { receipts, unencryptedReceipts } from './tables';

const BATCH_SIZE = 500;

/** Resolves to the number of receipts that it encrypted. */
async function encryptBatch(transaction: Executor, keyring: Keyring): Promise<number> {
  // Without SKIP LOCKED, a second instance waits here, and so serves no receipt without its fields.
  const rows = await transaction
    .select()
    .from(unencryptedReceipts)
    .orderBy(unencryptedReceipts.receiptId)
    .limit(BATCH_SIZE)
    .for('update');
  for (const { receiptId, fields } of rows) {
    await transaction
      .update(receipts)
      .set({ encryptedFields: encryptText(keyring, fields, receiptId) })
      .where(eq(receipts.id, receiptId));
  }
  const receiptIds = rows.map(row => row.receiptId);
  await transaction
    .delete(unencryptedReceipts)
    .where(matchAnyId(unencryptedReceipts.receiptId, receiptIds));
  return rows.length;
}

/**
 * Completes the SQL migration that filled `unencrypted_receipts`, which had no keyring. Each batch is
 * a transaction, so the next start continues after a kill.
 */
export async function encryptPlaintextReceipts({
  database,
  keyring,
}: ServerContext): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await database.transaction(transaction => encryptBatch(transaction, keyring));
  } while (rowCount > 0);
}
