import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import type { SharedFile, ShareSheet } from '../../share-sheet';
import { hasNativeErrorCode } from '../error-code';
import { convertPathToUri, copyFile, resolveStoragePath } from './file-system';
import { createTemporaryPath } from './temporary-files';

const FILE_NAME_MAX_BYTES = 255;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** `name` comes from another user. A long name loses its start, which keeps the extension. */
function sanitizeFileName(name: string): string {
  const characters = Array.from(name.replace(/^\.+|[/\\:]/g, '_'));
  while (countUtf8Bytes(characters.join('')) > FILE_NAME_MAX_BYTES) characters.shift();
  return characters.join('');
}

/**
 * The receiving app shows the name on disk. It can read the copy after the sheet has closed, so the
 * copy stays until `deleteTemporaryFiles` runs. Resolves to the copy's URI.
 */
async function createNamedCopy({ path, name }: SharedFile): Promise<string> {
  const copyPath = `${createTemporaryPath()}/${sanitizeFileName(name)}`;
  await copyFile(resolveStoragePath(path), copyPath);
  return convertPathToUri(copyPath);
}

async function openShareSheet(uri: string, mime: string): Promise<void> {
  await Share.open({ url: uri, type: mime, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareFile: async file => openShareSheet(await createNamedCopy(file), file.mime),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async previewFile(file) {
    const uri = await createNamedCopy(file);
    try {
      await viewDocument({ uri, mimeType: file.mime });
    } catch (error) {
      if (!hasNativeErrorCode(error, [errorCodes.UNABLE_TO_OPEN_FILE_TYPE])) throw error;
      await openShareSheet(uri, file.mime);
    }
  },
};
