import type { IncomingMessage } from 'node:http';
import { AppError } from '../../../infrastructure/app-error';
import type { ByteStream } from '../../../infrastructure/encryption/file-cipher';

/** Leaves the connection open when the reader stops early, so that an error response can be sent. */
export async function* readRequestBody(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new AppError('invalid_request', 'the connection closed before the body was complete');
  }
}

/** Passes `content` through, and throws as soon as its size is known to be outside the range. */
export async function* limitSize(
  content: ByteStream,
  { minBytes, maxBytes }: { minBytes: number; maxBytes: number },
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of content) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new AppError('attachment_too_large', `body exceeds ${maxBytes} bytes`);
    }
    yield chunk;
  }
  if (byteCount < minBytes) {
    throw new AppError('invalid_request', `body has ${byteCount} bytes, expected ${minBytes}`);
  }
}
