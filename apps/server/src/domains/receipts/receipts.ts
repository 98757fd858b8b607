import {
  createReceiptSaveSchema,
  getReceiptDetails,
  type NewReceipt,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import { claimAttachment, deleteAttachments } from '../attachments/attachments';
import { findAttachmentRow } from '../attachments/rows';
import type { AttachmentRow } from '../attachments/tables';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { validateInput } from '../../infrastructure/http/validation';
import { runReceiptChange } from './changes';
import { getLatestCalendarDate, normalizeFields } from './fields';
import { storePages } from './pages';
import { decryptReceipt, lockReceipt, updateReceipt, type ReceiptKey } from './rows';
import { receipts, receiptTombstones } from './tables';

async function requireUpload(
  { database }: ServerContext,
  ownerId: string,
  { imageId, documentId }: NewReceipt,
): Promise<AttachmentRow> {
  const attachmentId = imageId ?? documentId;
  const kind = imageId ? 'image' : 'document';
  const row = attachmentId ? await findAttachmentRow(database, attachmentId) : undefined;
  const isOwnUpload = row?.ownerId === ownerId && row.uploadedAt !== null;
  if (isOwnUpload && row.purpose === 'receipt' && row.kind === kind) return row;
  throw new AppError('not_found', `caller has no uploaded receipt ${kind} ${attachmentId}`);
}

async function hasReceipt(executor: Executor, receiptId: string): Promise<boolean> {
  return (await executor.$count(receipts, eq(receipts.id, receiptId))) > 0;
}

/** Idempotent. Throws `not_found` when another user has the id, or another receipt has the upload. */
export async function createReceipt(
  context: ServerContext,
  ownerId: string,
  newReceipt: NewReceipt,
): Promise<Receipt> {
  const { database, keyring, clock } = context;
  const { id } = newReceipt;
  const original = await requireUpload(context, ownerId, newReceipt);
  // A retry can come with a new upload. An attached upload already has its receipt.
  const isNew = !original.attachedAt && !(await hasReceipt(database, id));
  const pageIds = isNew ? await storePages(context, original) : null;

  return runReceiptChange(database, ownerId, async (transaction, sequence) => {
    if (pageIds && !(await hasReceipt(transaction, id))) {
      const createdAt = clock.now();
      for (const attachmentId of new Set([original.id, ...pageIds])) {
        await claimAttachment(
          transaction,
          { attachmentId, ownerId, purpose: 'receipt' },
          createdAt,
        );
      }
      const isPdf = original.kind === 'document';
      await transaction
        .insert(receipts)
        .values({ id, ownerId, originalId: original.id, isPdf, pageIds, sequence, createdAt })
        .onConflictDoNothing();
    }
    return decryptReceipt(keyring, await lockReceipt(transaction, { ownerId, receiptId: id }));
  });
}

/** Applies `changes` to the stored details, and confirms the receipt. */
export function saveReceipt(
  { database, keyring, clock }: ServerContext,
  key: ReceiptKey,
  changes: Partial<ReceiptDetails>,
): Promise<Receipt> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const receipt = decryptReceipt(keyring, await lockReceipt(transaction, key));
    const details = { ...getReceiptDetails(receipt), ...changes };
    const schema = createReceiptSaveSchema(details.currency, getLatestCalendarDate(clock.now()));
    const fields = normalizeFields(validateInput(schema, details, 'body'));
    return updateReceipt(transaction, keyring, receipt.id, {
      fields,
      state: 'confirmed',
      sequence,
    });
  });
}

export function deleteReceipt({ database, clock }: ServerContext, key: ReceiptKey): Promise<void> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const { id, originalId, pageIds } = await lockReceipt(transaction, key);
    await transaction.delete(receipts).where(eq(receipts.id, id));
    await transaction.insert(receiptTombstones).values({ ...key, sequence });
    await deleteAttachments(transaction, [originalId, ...pageIds]);
    await recordAuditEvent(transaction, {
      action: 'receipt.deleted',
      actorId: key.ownerId,
      subjectId: id,
      createdAt: clock.now(),
    });
  });
}
