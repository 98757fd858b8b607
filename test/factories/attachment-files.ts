import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const PDF_BYTES = Buffer.from('%PDF-1.7\n1 0 obj << /Title (Shot list) >> endobj\n%%EOF');

/** An MP4's `ftyp` box, which identifies the type. It holds no frames. */
export const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');

/** Returns a sharp pipeline, so that the caller chooses the format. */
export function createImage(width, height, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createAnimatedGif(width, height) {
  const frames = await Promise.all(
    ['teal', 'navy'].map(color => createImage(width, height, color).png().toBuffer()),
  );
  return sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
}

export function createJpeg(width = 64, height = 48) {
  return createImage(width, height).jpeg().toBuffer();
}

/** A 3264x2448 JPEG with a GPS position and EXIF orientation 8. Upright, its top half is red. */
export async function createRotatedPhoto() {
  return createImage(1632, 2448, 'blue')
    .extend({ right: 1632, background: 'red' })
    .withMetadata({ orientation: 8 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
}

/** A PNG of a few bytes whose header declares `edgePx` by `edgePx` pixels. */
export async function createOversizedPng(edgePx) {
  const png = await createImage(1, 1).png().toBuffer();
  png.writeUInt32BE(edgePx, 16);
  png.writeUInt32BE(edgePx, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** Yields `sizeBytes` bytes without holding them in memory. */
export async function* generateBytes(sizeBytes) {
  const block = Buffer.alloc(1_000_000, 'wardroom');
  for (let offset = 0; offset < sizeBytes; offset += block.length) {
    yield block.subarray(0, sizeBytes - offset);
  }
}
