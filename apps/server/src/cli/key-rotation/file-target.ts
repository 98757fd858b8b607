import { ATTACHMENT_VARIANTS } from '@wardroom/contracts/attachments';
import { eq, gt } from 'drizzle-orm';
import {
  getFileKey,
  readEncryptedFile,
  readFirstChunk,
  writeEncryptedFile,
} from '../../domains/attachments/encrypted-files';
import { isMissingFileError } from '../../infrastructure/file-store/stale-files';
import { attachments } from '../../domains/attachments/tables';
import { BATCH_SIZE, iterateBatches } from './batches';
import type { RotationContext, RotationTarget } from './rotation-target';

interface StoredFile {
  attachmentId: string;
  fileKey: string;
}

/** Resolves to null when the file does not exist. */
async function readKeyId({ fileStore }: RotationContext, fileKey: string): Promise<number | null> {
  try {
    return (await readFirstChunk(fileStore.readFile(fileKey))).at(0) ?? null;
  } catch (error) {
    if (isMissingFileError(error)) return null;
    throw error;
  }
}

/**
 * A completed upload whose original is missing counts as stale. Otherwise a wrong FILE_DIRECTORY
 * would report that the old key is unused.
 */
async function* findStaleFiles(context: RotationContext): AsyncGenerator<StoredFile> {
  const batches = iterateBatches(lastId =>
    context.database
      .select({ id: attachments.id, uploadedAt: attachments.uploadedAt })
      .from(attachments)
      .where(gt(attachments.id, lastId))
      .orderBy(attachments.id)
      .limit(BATCH_SIZE),
  );
  for await (const rows of batches) {
    for (const { id, uploadedAt } of rows) {
      for (const variant of ATTACHMENT_VARIANTS) {
        const fileKey = getFileKey(id, variant);
        const keyId = await readKeyId(context, fileKey);
        const isRequired = variant === 'original' && uploadedAt !== null;
        const isStale = keyId === null ? isRequired : keyId !== context.keyring.activeKeyId;
        if (isStale) yield { attachmentId: id, fileKey };
      }
    }
  }
}

/**
 * Replaces the file atomically, so a download in progress keeps reading the previous one. The row
 * lock makes a deletion wait, so that the write cannot bring a deleted file back.
 */
function reencryptFile(
  context: RotationContext,
  { attachmentId, fileKey }: StoredFile,
): Promise<boolean> {
  return context.database.transaction(async transaction => {
    const rows = await transaction
      .select({ id: attachments.id })
      .from(attachments)
      .where(eq(attachments.id, attachmentId))
      .for('key share');
    if (rows.length === 0) return false;
    await writeEncryptedFile(context, fileKey, readEncryptedFile(context, fileKey));
    return true;
  });
}

export function createFileTarget(context: RotationContext): RotationTarget {
  return {
    name: 'files',
    async reencryptStaleValues() {
      let fileCount = 0;
      for await (const file of findStaleFiles(context)) {
        try {
          if (await reencryptFile(context, file)) fileCount += 1;
        } catch (error) {
          context.logger.error({ error, fileKey: file.fileKey }, 'file cannot be re-encrypted');
        }
      }
      return fileCount;
    },
    async countStaleValues() {
      const staleFiles = findStaleFiles(context);
      let fileCount = 0;
      while (!(await staleFiles.next()).done) fileCount += 1;
      return fileCount;
    },
  };
}
