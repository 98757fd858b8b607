import { Readable } from 'node:stream';
import type { Attachment, AttachmentPurpose } from '@wardroom/contracts/attachments';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { matchAnyId } from '../../infrastructure/database/rows';
import { deleteMatchingAttachments } from './deletion';
import { getFileKey, readEncryptedFile } from './encrypted-files';
import { decryptAttachment } from './rows';
import { attachments } from './tables';

// The functions that other domains call.

interface AttachmentClaim {
  attachmentId: string;
  ownerId: string;
  purpose: AttachmentPurpose;
}

/**
 * Marks a completed upload as attached, which exempts it from the purge. Call it in the transaction
 * that stores the reference. Idempotent.
 */
export async function claimAttachment(
  executor: Executor,
  { attachmentId, ownerId, purpose }: AttachmentClaim,
  now: Date,
): Promise<void> {
  const { rowCount } = await executor
    .update(attachments)
    .set({ attachedAt: sql`coalesce(${attachments.attachedAt}, ${now})` })
    .where(
      and(
        eq(attachments.id, attachmentId),
        eq(attachments.ownerId, ownerId),
        eq(attachments.purpose, purpose),
        isNotNull(attachments.uploadedAt),
      ),
    );
  if (rowCount === 0) {
    throw new AppError('not_found', `caller has no uploaded ${purpose} attachment ${attachmentId}`);
  }
}

/** The result omits ids that do not exist. */
export async function loadAttachments(
  { database, keyring }: ServerContext,
  attachmentIds: string[],
): Promise<Map<string, Attachment>> {
  if (attachmentIds.length === 0) return new Map();
  const rows = await database
    .select()
    .from(attachments)
    .where(matchAnyId(attachments.id, attachmentIds));
  return new Map(rows.map(row => [row.id, decryptAttachment(keyring, row)]));
}

/** Links stop working when the transaction commits, and a job then deletes the files. */
export async function deleteAttachments(
  executor: Executor,
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) return;
  await deleteMatchingAttachments(executor, matchAnyId(attachments.id, attachmentIds));
}

/** Streams the decrypted original. It checks no access rule. */
export function openAttachmentStream(context: ServerContext, attachmentId: string): Readable {
  const plaintext = readEncryptedFile(context, getFileKey(attachmentId, 'original'));
  return Readable.from(plaintext, { objectMode: false });
}
