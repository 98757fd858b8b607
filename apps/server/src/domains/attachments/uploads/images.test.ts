import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createAnimatedGif,
  createImage,
  createJpeg,
  createOversizedPng,
  createRotatedPhoto,
  PDF_BYTES,
} from '../../../../../../test/factories/attachment-files';
import {
  downloadFile,
  requestUpload,
  uploadFile,
} from '../../../../../../test/factories/attachments';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { processUploadedImage } from './image-queue';

const server = await setUpTestServer();
const user = await server.createUser();

const uploadImage = (content, fields) =>
  uploadFile(server, user, { kind: 'image', content, ...fields });

async function downloadImage({ id }, variant) {
  return sharp((await downloadFile(server, user, id, variant)).content);
}

async function readTopLeftPixel(image) {
  return [...(await image.extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer())];
}

describe('a 3264x2448 photo with EXIF orientation 8 and a GPS position', () => {
  let photo;
  let attachment;
  beforeAll(async () => {
    photo = await createRotatedPhoto();
    attachment = await uploadImage(photo);
  });

  it('is stored at 1536x2048', async () => {
    const image = await downloadImage(attachment);

    expect(attachment).toMatchObject({ width: 1536, height: 2048 });
    expect(await image.metadata()).toMatchObject({ width: 1536, height: 2048 });
  });

  it('is stored upright', async () => {
    const [red, , blue] = await readTopLeftPixel(await downloadImage(attachment));

    expect(red).toBeGreaterThan(blue);
  });

  it('is stored without EXIF data', async () => {
    const image = await downloadImage(attachment);

    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it('gets a thumbnail of 540x720', async () => {
    const thumbnail = await downloadImage(attachment, 'thumbnail');

    expect(await thumbnail.metadata()).toMatchObject({ width: 540, height: 720 });
  });
});

it.each(['avatar', 'receipt'])('limits an image to 2,048 px for the purpose %s', async purpose => {
  const attachment = await uploadImage(await createJpeg(4096, 100), { purpose });

  expect(attachment).toMatchObject({ width: 2048, height: 50 });
});

it.each([
  ['document', 'avatar'],
  ['video', 'receipt'],
])('rejects a %s for the purpose %s', async (kind, purpose) => {
  const request = requestUpload(user, { purpose, kind });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

it('does not enlarge a small image', async () => {
  expect(await uploadImage(await createJpeg(64, 48))).toMatchObject({ width: 64, height: 48 });
});

it.each(['png', 'webp', 'gif'])('converts %s to JPEG', async format => {
  const content = await createImage(8, 8).toFormat(format).toBuffer();

  const attachment = await uploadImage(content, { name: `Frame 1.${format}` });

  expect(attachment).toMatchObject({ mime: 'image/jpeg', name: 'Frame 1.jpg' });
});

it('makes transparent pixels white', async () => {
  const attachment = await uploadImage(await createImage(8, 8, 'transparent').png().toBuffer());

  expect(await readTopLeftPixel(await downloadImage(attachment))).toEqual([255, 255, 255]);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PDF', PDF_BYTES],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a JPEG that ends in its header', (await createJpeg()).subarray(0, 20)],
  ['a JPEG that ends in its pixels', (await createJpeg(800, 600)).subarray(0, 1500)],
])('returns image_unreadable for %s', async (_description, content) => {
  await expect(uploadImage(content)).rejects.toMatchObject({
    status: 422,
    code: 'image_unreadable',
  });
});

it('returns image_dimensions_too_large for a PNG that declares 50,000 x 50,000 pixels', async () => {
  await expect(uploadImage(await createOversizedPng(50_000))).rejects.toMatchObject({
    status: 422,
    code: 'image_dimensions_too_large',
  });
});

it('keeps the frames of an animated GIF', async () => {
  const gif = await createAnimatedGif(8, 6);

  const attachment = await uploadImage(gif, { name: 'Wave.gif' });

  expect(attachment).toMatchObject({ name: 'Wave.gif', mime: 'image/gif', width: 8, height: 6 });
  expect(await (await downloadImage(attachment)).metadata()).toMatchObject({ pages: 2 });
});

it('writes no plaintext to the temporary directory', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'wardroom-spool-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(directory, { recursive: true });
  });
  const readSpool = async () => readFile(path.join(directory, (await readdir(directory))[0]));
  const content = [Buffer.from('pixel-marker')];

  const spool = await processUploadedImage(server.context.keyring, user.id, content, readSpool);

  expect(spool.includes('pixel-marker')).toBe(false);
});
