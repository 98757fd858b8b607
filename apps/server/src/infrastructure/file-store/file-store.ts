import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { chown, mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { ConfigError, formatRootCause } from '../config/config';
import { deleteStaleFiles, ignoreMissingFile } from './stale-files';

const PARTIAL_FILE_SUFFIX = '.partial';

/** Stores opaque bytes under keys that the server generates. */
export interface FileStore {
  /** The variable that configures this store, for error messages. */
  variableName: string;
  /** Atomic: after a failure, `key` holds what it held before. */
  writeFile(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Iteration fails with the code `ENOENT` when `key` does not exist. */
  readFile(key: string): AsyncIterable<Buffer>;
  /** Succeeds when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
  /** Deletes the partial files of writes that a crash interrupted. */
  deletePartialFiles(): Promise<void>;
}

/** Writes, reads and deletes one small file. */
export async function checkFileStore(fileStore: FileStore): Promise<void> {
  const key = `${randomUUID()}.check`;
  try {
    await fileStore.writeFile(key, Readable.from([Buffer.from(key)]));
    await buffer(fileStore.readFile(key));
    await fileStore.deleteFile(key);
  } catch (error) {
    throw new ConfigError(
      `Cannot store files in ${fileStore.variableName}: ${formatRootCause(error)}`,
    );
  }
}

/** Keeps the replaced file's owner, so that the server can read what a command wrote as root. */
async function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await chown(sourcePath, (await stat(targetPath)).uid, -1);
  } catch (error) {
    ignoreMissingFile(error);
  }
  await rename(sourcePath, targetPath);
}

export async function createDiskFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    variableName: 'FILE_DIRECTORY',
    async writeFile(key, content) {
      const temporaryPath = path.join(directory, randomUUID() + PARTIAL_FILE_SUFFIX);
      try {
        await pipeline(content, createWriteStream(temporaryPath, { mode: 0o600, flush: true }));
        await replaceFile(temporaryPath, path.join(directory, key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: key => createReadStream(path.join(directory, key)),
    deleteFile: key => rm(path.join(directory, key), { force: true }),
    deletePartialFiles: () => deleteStaleFiles(directory, PARTIAL_FILE_SUFFIX),
  };
}
