import {
  createReceiptSaveSchema,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import { claimAttachment, deleteAttachments } from '../attachments/attachments';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import { validateInput } from '../../infrastructure/http/validation';
import { runReceiptChange } from './changes';
import { getLatestCalendarDate, normalizeFields } from './fields';
import { loadReceipt, lockReceipt, updateReceipt, type ReceiptKey } from './rows';
import { receipts, receiptTombstones } from './tables';

/** Idempotent. Answers `not_found` when another user has the id, or another receipt has the image. */
export function createReceipt(
  { database, clock }: ServerContext,
  ownerId: string,
  { id, imageId }: Pick<Receipt, 'id' | 'imageId'>,
): Promise<Receipt> {
  return runReceiptChange(database, ownerId, async (transaction, sequence) => {
    const isNew = (await transaction.$count(receipts, eq(receipts.id, id))) === 0;
    if (isNew) {
      const now = clock.now();
      await claimAttachment(
        transaction,
        { attachmentId: imageId, ownerId, purpose: 'receipt' },
        now,
      );
      await transaction
        .insert(receipts)
        .values({ id, ownerId, imageId, sequence, createdAt: now })
        .onConflictDoNothing();
    }
    return loadReceipt(transaction, await lockReceipt(transaction, { ownerId, receiptId: id }));
  });
}

export function saveReceipt(
  { database, clock }: ServerContext,
  key: ReceiptKey,
  details: ReceiptDetails,
): Promise<Receipt> {
  validateInput(createReceiptSaveSchema(getLatestCalendarDate(clock.now())), details, 'body');
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const { id } = await lockReceipt(transaction, key);
    return updateReceipt(transaction, id, {
      ...normalizeFields(details),
      state: 'confirmed',
      sequence,
    });
  });
}

export function deleteReceipt({ database, clock }: ServerContext, key: ReceiptKey): Promise<void> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const { id, imageId } = await lockReceipt(transaction, key);
    await transaction.delete(receipts).where(eq(receipts.id, id));
    await transaction.insert(receiptTombstones).values({ ...key, sequence });
    await deleteAttachments(transaction, [imageId]);
    await recordAuditEvent(transaction, {
      action: 'receipt.deleted',
      actorId: key.ownerId,
      subjectId: id,
      createdAt: clock.now(),
    });
  });
}
