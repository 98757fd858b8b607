import { ATTACHMENT_VARIANTS, type AttachmentVariant } from '@wardroom/contracts/attachments';
import type { ServerContext } from '../context';
import {
  decryptStream,
  encryptStream,
  type ByteStream,
} from '../../infrastructure/encryption/file-cipher';

type FileContext = Pick<ServerContext, 'fileStore' | 'keyring'>;

export function getFileKey(attachmentId: string, variant: AttachmentVariant): string {
  return `${attachmentId}.${variant}`;
}

export function writeEncryptedFile(
  { fileStore, keyring }: FileContext,
  fileKey: string,
  plaintext: ByteStream,
): Promise<void> {
  return fileStore.writeFile(fileKey, encryptStream(keyring, plaintext, fileKey));
}

/** Opens the file on the first read, so a stream that is never read holds no file descriptor. */
export async function* readEncryptedFile(
  { fileStore, keyring }: FileContext,
  fileKey: string,
): AsyncGenerator<Buffer> {
  yield* decryptStream(keyring, fileStore.readFile(fileKey), fileKey);
}

export async function deleteAttachmentFiles(
  { fileStore }: FileContext,
  attachmentIds: string[],
): Promise<void> {
  for (const attachmentId of attachmentIds) {
    for (const variant of ATTACHMENT_VARIANTS) {
      await fileStore.deleteFile(getFileKey(attachmentId, variant));
    }
  }
}
