import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { deletePath } from './file-system';

const { fs } = BlobUtil;

/** iOS keeps its launch and shader caches in the app's directories. */
const SYSTEM_ENTRY_NAME = /^(com\.apple\..*|app\.wardroom)$/;

/** A unique path in the cache directory, the only one that Android's share provider exposes. */
export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${generateUuid()}`;
}

/** Mirrors a path in `Files`, so that the copy for a preview can be deleted with its source. */
export function resolvePreviewDirectory(path: string): string {
  return `${fs.dirs.CacheDir}/previews/${path}`;
}

function listTemporaryDirectories(): string[] {
  if (Platform.OS === 'android') return [fs.dirs.CacheDir];
  return [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/Documents$/, 'tmp')];
}

/** Deletes the copies that the pickers, the compressor and the share sheet leave behind. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const directory of listTemporaryDirectories()) {
    if (!(await fs.exists(directory))) continue;
    const names = (await fs.ls(directory)).filter(name => !SYSTEM_ENTRY_NAME.test(name));
    // An entry that the system protects must not make sign-out fail.
    await Promise.allSettled(names.map(name => deletePath(`${directory}/${name}`)));
  }
}
