import { DAY_MS, MINUTE_MS } from '../common';

/** Inclusive. The app applies it to the picked file, before compression. */
export const ATTACHMENT_MAX_BYTES = 100_000_000;
export const POSTER_MAX_BYTES = 5_000_000;
export const ATTACHMENT_NAME_LENGTH = { min: 1, max: 255 };
/** The files in one pick, one album or one batch of receipts. */
export const PICK_MAX_COUNT = 20;
export const UPLOADS_PER_DAY = 1000;
export const UPLOAD_BYTES_PER_DAY = 5_000_000_000;
export const STORAGE_BYTES_PER_USER = 50_000_000_000;
export const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;
export const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;

export const IMAGE_MAX_EDGE_PX = 2048;
export const THUMBNAIL_MAX_EDGE_PX = 720;
/** Bounds the memory that decoding one uploaded image takes. A 48-megapixel photo fits. */
export const IMAGE_MAX_PIXEL_COUNT = 50_000_000;
/** At `IMAGE_MAX_EDGE_PX`, an image with a higher ratio is too narrow for small print. */
export const LONG_IMAGE_MIN_ASPECT_RATIO = 2.5;
export const LONG_IMAGE_MAX_SIZE_PX = { width: 1280, height: 16_000 };

/** The limit on a receipt image's long edge. A long image keeps its width, and is split into pages. */
export function getReceiptImageMaxEdge(size: { width: number; height: number }): number {
  const aspectRatio = size.height / size.width;
  if (aspectRatio <= LONG_IMAGE_MIN_ASPECT_RATIO) return IMAGE_MAX_EDGE_PX;
  return Math.min(
    Math.round(LONG_IMAGE_MAX_SIZE_PX.width * aspectRatio),
    LONG_IMAGE_MAX_SIZE_PX.height,
  );
}
