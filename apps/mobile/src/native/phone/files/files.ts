import BlobUtil from 'react-native-blob-util';
import type { Files } from '../../files';
import {
  convertPathToUri,
  convertUriToPath,
  copyFile,
  deletePath,
  resolveStoragePath,
} from './file-system';
import { deleteTemporaryFiles } from './temporary-files';
import { downloadFile, uploadFile } from './transfers';

export const files: Files = {
  importFile: (sourceUri, path) => copyFile(convertUriToPath(sourceUri), resolveStoragePath(path)),
  async writeTextFile(path, text) {
    await BlobUtil.fs.writeFile(resolveStoragePath(path), text, 'utf8');
  },
  async getFileUri(path) {
    const absolutePath = resolveStoragePath(path);
    return (await BlobUtil.fs.exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },
  deleteFile: path => deletePath(resolveStoragePath(path)),
  async deleteAllFiles() {
    await deletePath(resolveStoragePath(''));
    await deleteTemporaryFiles();
  },
  uploadFile: (url, path, options) => uploadFile(url, resolveStoragePath(path), options),
  downloadFile: (url, path, options) => downloadFile(url, resolveStoragePath(path), options),
};
