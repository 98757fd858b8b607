import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** Converts a path in `Files` to the absolute path that the other functions here take. */
export function resolveStoragePath(path: string): string {
  return `${fs.dirs.DocumentDir}/files/${path}`;
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function convertPathToUri(path: string): string {
  return `file://${encodePath(path)}`;
}

/** The libraries return `file:///a`, `file:/a` and `/a`. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file:') ? decodeURIComponent(uri.replace(/^file:\/+/, '/')) : uri;
}

export async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export function isDirectory(path: string): Promise<boolean> {
  return fs.isDir(path);
}

/** Succeeds when `path` does not exist, which `unlink` rejects on Android. */
export async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.exists(path))) throw error;
  }
}

/** `cp` and `mv` create no directories, and on iOS they do not overwrite. */
async function prepareDestination(path: string): Promise<void> {
  await ensureDirectory(path.slice(0, path.lastIndexOf('/')));
  await deletePath(path);
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(destinationPath);
  await fs.cp(sourcePath, destinationPath);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(destinationPath);
  await fs.mv(sourcePath, destinationPath);
}
