import Share from 'react-native-share';
import type { ShareSheet } from '../../share-sheet';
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

export const shareSheet: ShareSheet = {
  async shareFile({ path, name, mime }) {
    // The receiving app shows the name on disk. It can read the copy after the sheet has closed, so
    // the copy stays until `deleteTemporaryFiles` runs.
    const copyPath = `${createTemporaryPath()}/${sanitizeFileName(name)}`;
    await copyFile(resolveStoragePath(path), copyPath);
    await Share.open({ url: convertPathToUri(copyPath), type: mime, failOnCancel: false });
  },
};
