import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ExportEntry } from '../domain-module';

/** For a small file, the latency of opening it is most of its cost. */
const READ_AHEAD_FILE_COUNT = 8;

/** The local header, data descriptor, directory record and timestamp field that yazl writes. */
const ENTRY_OVERHEAD_BYTES = 30 + 16 + 46 + 9;
const END_RECORD_BYTES = 22;

/**
 * The size of the stream for uncompressed files, or undefined when it needs ZIP64. yazl's own
 * calculation is 76 bytes too high once the central directory reaches 64 KiB.
 */
export function calculateZipSize(files: { path: string; sizeBytes: number }[]): number | undefined {
  const totalBytes = files.reduce(
    (sum, { path, sizeBytes }) =>
      sum + ENTRY_OVERHEAD_BYTES + 2 * Buffer.byteLength(path) + sizeBytes,
    END_RECORD_BYTES,
  );
  return totalBytes < 0xffff_ffff && files.length < 0xffff ? totalBytes : undefined;
}

/**
 * Streams the files with backpressure. A file that fails to read destroys the stream, so an
 * incomplete archive never looks complete.
 */
export function createZipStream(entries: ExportEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortArchive = (error: Error): void => void output.destroy(error);
  const jsonEntries = entries.filter(entry => 'json' in entry);
  const fileEntries = entries.filter(entry => 'openStream' in entry);
  const openFilesByPath = new Map<string, Readable>();
  zipFile.on('error', abortArchive);
  output.on('close', () => openFilesByPath.forEach(file => file.destroy()));

  function ensureOpenFile({ path, openStream }: (typeof fileEntries)[number]): Readable {
    let file = openFilesByPath.get(path);
    if (file) return file;
    file = openStream()
      .on('error', abortArchive)
      .on('close', () => openFilesByPath.delete(path));
    openFilesByPath.set(path, file);
    // Fills the stream's buffer and consumes nothing.
    file.read(0);
    return file;
  }

  for (const { path, json } of jsonEntries)
    zipFile.addBuffer(Buffer.from(JSON.stringify(json, null, 2)), path);
  for (const [index, entry] of fileEntries.entries()) {
    // The user's files are mostly photos and videos, which are already compressed.
    const compress = entry.path.endsWith('.jsonl');
    zipFile.addReadStreamLazy(entry.path, { compress }, provideStream => {
      if (output.destroyed) return;
      provideStream(null, ensureOpenFile(entry));
      fileEntries.slice(index + 1, index + 1 + READ_AHEAD_FILE_COUNT).forEach(ensureOpenFile);
    });
  }
  zipFile.end();
  return output;
}
