import { opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@wardroom/contracts/common';

/** Far above the server's idle timeout, so a file this old belongs to no upload in flight. */
const STALE_AGE_MS = HOUR_MS;

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Rethrows every other error. */
export function ignoreMissingFile(error: unknown): void {
  if (!isMissingFileError(error)) throw error;
}

/** Deletes the temporary files, named `*<suffix>`, that a crash left in `directory`. */
export async function deleteStaleFiles(directory: string, suffix: string): Promise<void> {
  for await (const { name } of await opendir(directory)) {
    if (!name.endsWith(suffix)) continue;
    const filePath = path.join(directory, name);
    try {
      // The file system stamps files with the system's time, not with the injected clock's.
      const ageMs = Date.now() - (await stat(filePath)).mtimeMs;
      if (ageMs > STALE_AGE_MS) await rm(filePath);
    } catch (error) {
      ignoreMissingFile(error);
    }
  }
}
