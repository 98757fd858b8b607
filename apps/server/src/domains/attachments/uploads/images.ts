import { GIF_MIME, IMAGE_MAX_PIXEL_COUNT, IMAGE_MIME } from '@wardroom/contracts/attachments';
import sharp, { type Metadata } from 'sharp';
import { AppError } from '../../../infrastructure/app-error';
import { detectKind, detectMime } from './content-type';

export const JPEG_QUALITY = 82;
/** Over all frames. It bounds the time that encoding takes. */
const ANIMATION_MAX_PIXEL_COUNT = 200_000_000;

// Each image is decoded once, and the cache would keep its pixels.
sharp.cache(false);

export interface EncodedImage {
  bytes: Buffer;
  mime: string;
  width: number;
  height: number;
}

function rejectUnreadableImage(): never {
  throw new AppError('image_unreadable', 'content is not a valid JPEG, PNG, WebP or GIF image');
}

/** Checks an untrusted image's format and dimensions without decoding its pixels. */
export async function inspectImage(input: Buffer): Promise<Metadata> {
  if (detectKind(await detectMime(input)) !== 'image') rejectUnreadableImage();
  const metadata = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  const { width, height, pages: frameCount = 1 } = metadata;
  const pixelCount = width * height;
  if (pixelCount > IMAGE_MAX_PIXEL_COUNT || pixelCount * frameCount > ANIMATION_MAX_PIXEL_COUNT) {
    throw new AppError(
      'image_dimensions_too_large',
      `${frameCount} frames of ${width}x${height} exceed ${IMAGE_MAX_PIXEL_COUNT} pixels each or ${ANIMATION_MAX_PIXEL_COUNT} in total`,
    );
  }
  return metadata;
}

/** Returns an upright JPEG. sharp writes no EXIF, GPS or other metadata unless it is asked to. */
export async function encodeJpeg(input: Buffer, maxEdgePx: number): Promise<EncodedImage> {
  // Some phone cameras write JPEGs that decode completely but raise warnings.
  const { data, info } = await sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
  return { bytes: data, mime: IMAGE_MIME, width: info.width, height: info.height };
}

export async function encodeAnimatedGif(input: Buffer, maxEdgePx: number): Promise<EncodedImage> {
  const { data, info } = await sharp(input, { animated: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .gif({ effort: 1, dither: 0 })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
  return { bytes: data, mime: GIF_MIME, width: info.width, height: info.pageHeight ?? info.height };
}
