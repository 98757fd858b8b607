import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ExportEntry } from '../domain-module';

/**
 * Opens one file at a time, with backpressure. A file that fails to read destroys the
 * stream, so an incomplete archive never looks complete.
 */
export function createZipStream(entries: ExportEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortArchive = (error: Error): void => void output.destroy(error);
  let currentFile: Readable | undefined;
  zipFile.on('error', abortArchive);
  output.on('close', () => currentFile?.destroy());

  for (const entry of entries) {
    if ('json' in entry) {
      zipFile.addBuffer(Buffer.from(JSON.stringify(entry.json, null, 2)), entry.path);
    } else {
      // The user's files are mostly photos and videos, which are already compressed.
      const compress = entry.path.endsWith('.jsonl');
      zipFile.addReadStreamLazy(entry.path, { compress }, provideStream => {
        if (output.destroyed) return;
        currentFile = entry.openStream().on('error', abortArchive);
        provideStream(null, currentFile);
      });
    }
  }
  zipFile.end();
  return output;
}
