import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { IMAGE_MAX_PIXEL_COUNT } from '@wardroom/contracts/attachments';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { AppError } from '../../../infrastructure/app-error';
import type { ByteStream } from '../../../infrastructure/encryption/file-cipher';
import { readFirstChunk } from '../encrypted-files';
import { deleteStaleFiles } from '../../../infrastructure/file-store/stale-files';
import { detectKind, detectMime } from './content-type';

const JPEG_QUALITY = 82;
const SPOOL_FILE_SUFFIX = '.wardroom-upload';

// Each image is decoded once, and the cache would keep its pixels and its deleted file open.
sharp.cache(false);

// sharp works on libuv's four threads. Token checks and file access wait for the same threads, so
// four slow images would stall every request.
const limitEncodingConcurrency = pLimit(2);

interface EncodedImage {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Returns an upright JPEG. sharp writes no EXIF, GPS or other metadata unless it is asked to. */
export async function encodeJpeg(input: string | Buffer, maxEdgePx: number): Promise<EncodedImage> {
  // Some phone cameras write JPEGs that decode completely but raise warnings.
  const pipeline = sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
  const { data, info } = await limitEncodingConcurrency(() =>
    pipeline.toBuffer({ resolveWithObject: true }),
  );
  return { bytes: data, width: info.width, height: info.height };
}

function rejectUnreadableImage(): never {
  throw new AppError('image_unreadable', 'content is not a valid JPEG, PNG, WebP or GIF image');
}

async function requireDecodableImage(filePath: string): Promise<void> {
  const mime = await detectMime(await readFirstChunk(createReadStream(filePath)));
  if (detectKind(mime) !== 'image') rejectUnreadableImage();
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (width * height > IMAGE_MAX_PIXEL_COUNT) {
    throw new AppError(
      'image_dimensions_too_large',
      `image of ${width}x${height} exceeds ${IMAGE_MAX_PIXEL_COUNT} pixels`,
    );
  }
}

/**
 * Validates and re-encodes an untrusted image. sharp buffers a stream whole, so the upload is
 * spooled to a private file in the system's temporary directory for as long as decoding takes.
 */
export async function normalizeImage(
  content: ByteStream,
  maxEdgePx: number,
): Promise<EncodedImage> {
  const spoolPath = path.join(tmpdir(), randomUUID() + SPOOL_FILE_SUFFIX);
  try {
    await writeFile(spoolPath, content, { mode: 0o600, flag: 'wx' });
    await requireDecodableImage(spoolPath);
    return await encodeJpeg(spoolPath, maxEdgePx).catch(rejectUnreadableImage);
  } finally {
    await rm(spoolPath, { force: true });
  }
}

export function deleteStaleImageSpools(): Promise<void> {
  return deleteStaleFiles(tmpdir(), SPOOL_FILE_SUFFIX);
}
