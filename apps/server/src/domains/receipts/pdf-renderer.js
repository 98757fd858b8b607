// A child process that reads a PDF from stdin and writes a serialized `RenderResult` to stdout. It is
// JavaScript so that Node runs it without a loader, from src/ as well as from dist/.
import { buffer } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const { maxPageCount, maxEdgePx, longPageSizePx, jpegQuality } = JSON.parse(process.argv[2]);

/** A single long page, such as a till roll, gets a legible width. The caller splits it. */
function calculateScale({ originalWidth: width, originalHeight: height }, pageCount) {
  const scale = maxEdgePx / Math.max(width, height);
  const longPageScale = Math.min(longPageSizePx.width / width, longPageSizePx.height / height);
  return pageCount === 1 ? Math.max(scale, longPageScale) : scale;
}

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

function getErrorCode(error) {
  // PDFium traps when an allocation exceeds the memory limit.
  if (error instanceof WebAssembly.RuntimeError) return 'pdf_too_complex';
  return /password|security/i.test(error.message) ? 'pdf_password_protected' : 'pdf_unreadable';
}

const result = await renderPages(await buffer(process.stdin)).catch(error => ({
  errorCode: getErrorCode(error),
}));
process.stdout.write(serialize(result));
