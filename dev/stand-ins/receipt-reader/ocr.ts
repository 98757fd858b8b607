import { once } from 'node:events';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { z } from 'zod';

const OCR_SIZE_PX = { width: 1400, height: 4000 };
/** Tesseract's confidence runs from 0 to 100. A line below this is usually a logo or a texture. */
const MIN_LINE_CONFIDENCE = 45;
/** A local threshold. The default, a global one, erases the text under a shadow. */
const SAUVOLA_THRESHOLDING = '2';

// The package has no type declarations.
const englishData = z
  .object({ code: z.string(), langPath: z.string(), gzip: z.boolean() })
  .parse(createRequire(import.meta.url)('@tesseract.js-data/eng'));

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** Returns the image's lines of text, from top to bottom. It uses no network and writes no file. */
export async function recognizeLines(image: Buffer, signal: AbortSignal): Promise<string[]> {
  const png = await sharp(image)
    .resize({ ...OCR_SIZE_PX, fit: 'inside' })
    .greyscale()
    .normalise()
    .png({ compressionLevel: 1 })
    .toBuffer();
  const { code, langPath, gzip } = englishData;
  const worker = await Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    langPath,
    gzip,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise and ends the process.
    errorHandler: error => console.warn('OCR failed:', error),
  });
  try {
    signal.throwIfAborted();
    await worker.setParameters({ thresholding_method: SAUVOLA_THRESHOLDING });
    const { data } = await Promise.race([
      worker.recognize(png, { rotateAuto: true }, { blocks: true }),
      rejectOnAbort(signal),
    ]);
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
      .map(line => line.text.trim());
  } finally {
    await worker.terminate();
  }
}
