import { ATTACHMENT_VARIANTS } from '@wardroom/contracts/attachments';
import { eq, gt } from 'drizzle-orm';
import {
  getFileKey,
  readEncryptedFile,
  writeEncryptedFile,
} from '../../domains/attachments/encrypted-files';
import { isMissingFileError } from '../../infrastructure/file-store/stale-files';
import { attachments } from '../../domains/attachments/tables';
import {
  BATCH_SIZE,
  iterateBatches,
  type RotationContext,
  type RotationTarget,
} from './rotation-target';

interface StoredFile {
  attachmentId: string;
  fileKey: string;
  /** Null when the file is missing. */
  keyId: number | null;
}

/** Resolves to null when the file does not exist. */
async function readKeyId({ fileStore }: RotationContext, fileKey: string): Promise<number | null> {
  try {
    for await (const chunk of fileStore.readFile(fileKey)) return chunk.at(0) ?? null;
    return null;
  } catch (error) {
    if (isMissingFileError(error)) return null;
    throw error;
  }
}

/** Yields each existing file, and each completed upload's original even when it is missing. */
async function* listFiles(context: RotationContext): AsyncGenerator<StoredFile> {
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
        if (keyId !== null || isRequired) yield { attachmentId: id, fileKey, keyId };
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
  const { activeKeyId } = context.keyring;
  return {
    name: 'files',
    async reencryptStaleValues() {
      let fileCount = 0;
      for await (const file of listFiles(context)) {
        if (file.keyId === null || file.keyId === activeKeyId) continue;
        try {
          if (await reencryptFile(context, file)) fileCount += 1;
        } catch (error) {
          context.logger.error({ error, fileKey: file.fileKey }, 'file cannot be re-encrypted');
        }
      }
      return fileCount;
    },
    async countStaleValues() {
      let existingCount = 0;
      let missingCount = 0;
      let staleCount = 0;
      for await (const { fileKey, keyId } of listFiles(context)) {
        if (keyId === null) {
          missingCount += 1;
          context.logger.warn({ fileKey }, 'file is missing');
        } else {
          existingCount += 1;
          if (keyId !== activeKeyId) staleCount += 1;
        }
      }
      // A lost file needs no key. When most are missing, they are in another store and may need one.
      return missingCount > existingCount ? staleCount + missingCount : staleCount;
    },
  };
}
