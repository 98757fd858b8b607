import type { Attachment } from '@wardroom/contracts/attachments';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import type { Keyring } from '../../infrastructure/encryption/keyring';
import { decryptText } from '../../infrastructure/encryption/text-cipher';
import { attachments, type AttachmentRow } from './tables';

export async function findAttachmentRow(
  executor: Executor,
  attachmentId: string,
): Promise<AttachmentRow | undefined> {
  const [row] = await executor.select().from(attachments).where(eq(attachments.id, attachmentId));
  return row;
}

export function decryptAttachment(keyring: Keyring, row: AttachmentRow): Attachment {
  const { id, kind, mime, sizeBytes, width, height, durationSec, hasThumbnail } = row;
  const name = decryptText(keyring, row.encryptedName, id);
  return { id, kind, name, mime, sizeBytes, width, height, durationSec, hasThumbnail };
}
