import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import type { SharedFile, ShareSheet } from '../../share-sheet';
import { hasNativeErrorCode } from '../error-code';
import { convertPathToUri, copyFile, resolveStoragePath } from './file-system';
import { createTemporaryPath, resolvePreviewDirectory } from './temporary-files';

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

/** The receiving app shows the name on disk. Resolves to the copy's URI. */
async function createNamedCopy({ path, name }: SharedFile, directory: string): Promise<string> {
  const copyPath = `${directory}/${sanitizeFileName(name)}`;
  await copyFile(resolveStoragePath(path), copyPath);
  return convertPathToUri(copyPath);
}

async function openShareSheet(uri: string, mime: string): Promise<void> {
  await Share.open({ url: uri, type: mime, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  // The receiving app can read the copy after its source is gone, so it stays until the next launch.
  shareFile: async file =>
    openShareSheet(await createNamedCopy(file, createTemporaryPath()), file.mime),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async previewFile(file) {
    const uri = await createNamedCopy(file, resolvePreviewDirectory(file.path));
    try {
      await viewDocument({ uri, mimeType: file.mime });
    } catch (error) {
      if (!hasNativeErrorCode(error, [errorCodes.UNABLE_TO_OPEN_FILE_TYPE])) throw error;
      await openShareSheet(uri, file.mime);
    }
  },
};
