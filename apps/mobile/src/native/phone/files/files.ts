import BlobUtil from 'react-native-blob-util';
import { z } from 'zod';
import type { Files, StoredFile } from '../../files';
import {
  convertPathToUri,
  convertUriToPath,
  copyFile,
  deletePath,
  getFileSize,
  resolveStoragePath,
} from './file-system';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
  resolvePreviewDirectory,
} from './temporary-files';
import { downloadFile, uploadFile } from './transfers';

async function listFiles(directory: string): Promise<StoredFile[]> {
  const absolutePath = resolveStoragePath(directory);
  if (!(await BlobUtil.fs.exists(absolutePath))) return [];
  const storedFiles: StoredFile[] = [];
  // Android lists null for a file that is deleted meanwhile.
  const entries = (await BlobUtil.fs.lstat(absolutePath)).filter(Boolean);
  for (const { filename, type, size, lastModified } of entries) {
    const path = `${directory}/${filename}`;
    if (type === 'directory') storedFiles.push(...(await listFiles(path)));
    // The native modules can return both numbers as strings.
    else storedFiles.push({ path, sizeBytes: Number(size), modifiedAtMs: Number(lastModified) });
  }
  return storedFiles;
}

/** The library reads only whole files, so the range is copied into one. */
async function readLastBytes(path: string, byteCount: number): Promise<number[]> {
  const absolutePath = resolveStoragePath(path);
  const sizeBytes = await getFileSize(absolutePath);
  const slicePath = createTemporaryPath();
  try {
    await BlobUtil.fs.slice(absolutePath, slicePath, Math.max(0, sizeBytes - byteCount), sizeBytes);
    return z.array(z.number()).parse(await BlobUtil.fs.readFile(slicePath, 'ascii'));
  } finally {
    await deletePath(slicePath);
  }
}

export const files: Files = {
  importFile: (sourceUri, path) => copyFile(convertUriToPath(sourceUri), resolveStoragePath(path)),
  async writeTextFile(path, text) {
    await BlobUtil.fs.writeFile(resolveStoragePath(path), text, 'utf8');
  },
  async getFileUri(path) {
    const absolutePath = resolveStoragePath(path);
    return (await BlobUtil.fs.exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },
  listFiles,
  readLastBytes,
  async deleteFile(path) {
    await deletePath(resolveStoragePath(path));
    await deletePath(resolvePreviewDirectory(path));
  },
  async deleteAllFiles() {
    await deletePath(resolveStoragePath(''));
    await deleteTemporaryFiles();
  },
  uploadFile: (url, path, options) => uploadFile(url, resolveStoragePath(path), options),
  downloadFile: (url, path, options) => downloadFile(url, resolveStoragePath(path), options),
};
