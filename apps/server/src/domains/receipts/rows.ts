import type { Receipt } from '@wardroom/contracts/receipts';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import type { Keyring } from '../../infrastructure/encryption/keyring';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import { storedFieldsSchema, type ReceiptFields } from './fields';
import { receipts, type ReceiptRow } from './tables';

export interface ReceiptKey {
  ownerId: string;
  receiptId: string;
}

type ReceiptUpdate = Partial<ReceiptRow> & { sequence: number; fields?: ReceiptFields };

/** An account's purge takes no sequence number, so only this lock keeps it from deleting the row. */
export async function lockReceipt(
  transaction: Executor,
  { ownerId, receiptId }: ReceiptKey,
): Promise<ReceiptRow> {
  const [row] = await transaction
    .select()
    .from(receipts)
    .where(and(eq(receipts.id, receiptId), eq(receipts.ownerId, ownerId)))
    .for('no key update');
  if (!row) throw new AppError('not_found', `receipt ${receiptId} does not exist`);
  return row;
}

export function decryptReceipt(keyring: Keyring, row: ReceiptRow): Receipt {
  const { id, originalId, pageIds, state, encryptedFields, sequence } = row;
  const json = encryptedFields ? decryptText(keyring, encryptedFields, id) : '{}';
  return {
    id,
    imageId: pageIds[0] ?? originalId,
    pageIds,
    documentId: row.isPdf ? originalId : null,
    state,
    ...storedFieldsSchema.parse(JSON.parse(json)),
    createdAt: row.createdAt.toISOString(),
    sequence,
  };
}

export async function updateReceipt(
  transaction: Executor,
  keyring: Keyring,
  receiptId: string,
  { fields, ...columns }: ReceiptUpdate,
): Promise<Receipt> {
  const encryptedFields = fields && encryptText(keyring, JSON.stringify(fields), receiptId);
  const row = await transaction
    .update(receipts)
    .set({ ...columns, encryptedFields })
    .where(eq(receipts.id, receiptId))
    .returning()
    .then(getFirstRow);
  return decryptReceipt(keyring, row);
}
