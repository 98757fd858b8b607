import { truncate, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { test } from './fixtures';

const LANDSCAPE_SHAPES = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#35508f" /><stop offset="0.8" stop-color="#f6ab72" />
  </linearGradient>
  <rect width="400" height="300" fill="url(#sky)" />
  <circle cx="250" cy="175" r="32" fill="#ffe6c2" />
  <path d="M0 215 95 120l75 85 55-38 95 55 80-25v103H0z" fill="#4b4a7b" />
  <path d="M0 262l110-50 125 45 165-48v91H0z" fill="#262a4d" />`;

/** A JPEG with sensor noise. At the default size it is over 5 MB, like a phone camera's. */
export async function createPhoto({ width = 4032, height = 3024 } = {}) {
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 400 300"
    preserveAspectRatio="xMidYMid slice">${LANDSCAPE_SHAPES}</svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 12 };
  const noiseTile = { create: { width: 256, height: 256, channels: 3, noise } };
  const buffer = await sharp(Buffer.from(svg))
    .composite([{ input: noiseTile, tile: true, blend: 'overlay' }])
    .jpeg({ quality: 97 })
    .toBuffer();
  return { name: 'Sunset.jpg', mimeType: 'image/jpeg', buffer };
}

export function createDocument(name = 'Shot list.pdf', sizeBytes = 2_400_000) {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.alloc(sizeBytes, 'wardroom'),
  };
}

/** Resolves to the path of a sparse file, because Playwright passes at most 50 MB as a buffer. */
export async function createLargeFile(name, sizeBytes) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, '');
  await truncate(filePath, sizeBytes);
  return filePath;
}

/** Records a still picture with the browser's own encoder. */
export async function createVideo({ page }) {
  const { buffer } = await createPhoto({ width: 1280, height: 720 });
  const bytes = await page.evaluate(async jpegBase64 => {
    const response = await fetch(`data:image/jpeg;base64,${jpegBase64}`);
    const frame = await createImageBitmap(await response.blob());
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise(resolve => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 120; frameIndex++) {
      canvas.getContext('2d').drawImage(frame, 0, 0);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return Array.from(await (await recording).data.bytes());
  }, buffer.toString('base64'));
  return { name: 'Flyover.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}
