// A child process that reads a PDF from stdin and writes a serialized `RenderResult` to stdout.
// Node 20 cannot run TypeScript without a loader, so its types are JSDoc, which tsc checks.
/** @import { RenderOptions, RenderResult } from './pdf' */
import { buffer } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** @type {RenderOptions} */
const options = JSON.parse(String(process.argv[2]));
const { maxPageCount, maxEdgePx, longPageSizePx, jpegQuality } = options;

/**
 * A long page, such as a till roll, gets a legible width. The caller splits it.
 * @param {{ originalWidth: number, originalHeight: number }} pageSize
 * @param {number} pageCount
 * @returns {number}
 */
function calculateScale({ originalWidth: width, originalHeight: height }, pageCount) {
  const scale = maxEdgePx / Math.max(width, height);
  const maxHeightPx = longPageSizePx.height / pageCount;
  return Math.max(scale, Math.min(longPageSizePx.width / width, maxHeightPx / height));
}

/**
 * @param {Buffer} pdf
 * @returns {Promise<RenderResult>}
 */
async function renderPages(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pageCount = document.getPageCount();
  if (pageCount === 0) return { errorCode: 'pdf_unreadable' };
  if (pageCount > maxPageCount) return { errorCode: 'pdf_too_many_pages', pageCount };

  const jpegs = [];
  for (const page of document.pages()) {
    const scale = calculateScale(page.getOriginalSize(), pageCount);
    const { data, width, height } = await page.render({ scale, renderFormFields: true });
    const image = sharp(data, { raw: { width, height, channels: 4 } });
    jpegs.push(await image.jpeg({ quality: jpegQuality }).toBuffer());
  }
  return { jpegs };
}

/**
 * @param {Error} error
 * @returns {RenderResult}
 */
function classifyError({ name, message }) {
  // PDFium traps with a `WebAssembly.RuntimeError` when an allocation exceeds the memory limit.
  if (name === 'RuntimeError') return { errorCode: 'pdf_too_complex' };
  if (/password|security/i.test(message)) return { errorCode: 'pdf_password_protected' };
  return { errorCode: 'pdf_unreadable' };
}

const result = await renderPages(await buffer(process.stdin)).catch(classifyError);
process.stdout.write(serialize(result));
