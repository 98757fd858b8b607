import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  decryptStream,
  encryptStream,
  type ByteStream,
} from '../../../infrastructure/encryption/file-cipher';
import type { Keyring } from '../../../infrastructure/encryption/keyring';
import { deleteStaleFiles } from '../../../infrastructure/file-store/stale-files';
import { createFairQueue } from '../../../infrastructure/jobs/fair-queue';

const SPOOL_FILE_SUFFIX = '.wardroom-upload';

/**
 * sharp works on libuv's four threads. Token checks and file access wait for the same threads, so
 * four slow images would stall every request.
 */
export const enqueueImageTask = createFairQueue(2);

/**
 * sharp needs a whole file, in plaintext. The upload therefore waits in an encrypted temporary file,
 * and is held in memory only while its task runs.
 */
export async function processUploadedImage<Result>(
  keyring: Keyring,
  ownerId: string,
  content: ByteStream,
  processImage: (input: Buffer) => Promise<Result>,
): Promise<Result> {
  const spoolName = randomUUID() + SPOOL_FILE_SUFFIX;
  const spoolPath = path.join(tmpdir(), spoolName);
  try {
    await writeFile(spoolPath, encryptStream(keyring, content, spoolName), {
      mode: 0o600,
      flag: 'wx',
    });
    return await enqueueImageTask(ownerId, async () =>
      processImage(await buffer(decryptStream(keyring, createReadStream(spoolPath), spoolName))),
    );
  } finally {
    await rm(spoolPath, { force: true });
  }
}

export function deleteStaleImageSpools(): Promise<void> {
  return deleteStaleFiles(tmpdir(), SPOOL_FILE_SUFFIX);
}
