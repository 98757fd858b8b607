import { ReadableStream } from 'node:stream/web';
import type { HttpContext } from './route';

/**
 * Opens the content on the first read, so a HEAD request opens nothing. The status line has been
 * sent by the time a read fails, so a broken connection reports it. The error is not rethrown,
 * because Hono would print its message, which the log omits.
 */
export function createResponseStream(
  http: HttpContext,
  openContent: () => AsyncIterable<Buffer>,
  logError: (error: unknown) => void,
): ReadableStream<Buffer> {
  async function* readContent(): AsyncGenerator<Buffer> {
    try {
      yield* openContent();
    } catch (error) {
      logError(error);
      http.env.outgoing.destroy();
    }
  }
  return ReadableStream.from(readContent());
}
