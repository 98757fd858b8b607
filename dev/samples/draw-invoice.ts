import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import PdfDocument from 'pdfkit';
import type { PrintedReceipt } from './draw-receipt';

interface InvoiceOptions {
  /** The total is on the last page. */
  pageCount?: number;
  /** Stores the page sideways, with a `Rotate` entry that turns it upright, as scanners do. */
  isRotated?: boolean;
  password?: string;
}

/** A5, in points. */
const PAGE = { width: 420, height: 595 };
const MARGIN = 36;
const LINE_HEIGHT = 30;

function addPage(document: PDFKit.PDFDocument, isRotated: boolean): void {
  const size = isRotated ? [PAGE.height, PAGE.width] : [PAGE.width, PAGE.height];
  document.addPage({ size, margin: 0 });
  if (!isRotated) return;
  Object.assign(document.page.dictionary.data, { Rotate: 90 });
  document.translate(0, PAGE.width).rotate(-90);
}

function drawRow(
  document: PDFKit.PDFDocument,
  rowIndex: number,
  [label, value]: [string, string],
  isBold = false,
): void {
  const y = MARGIN + rowIndex * LINE_HEIGHT;
  document
    .font(isBold ? 'Helvetica-Bold' : 'Helvetica', isBold ? 16 : 13)
    .text(label, MARGIN, y)
    .text(value, MARGIN, y, { width: PAGE.width - 2 * MARGIN, align: 'right' });
}

/** Draws an invoice as a PDF with text. */
export function drawInvoice(
  { merchant, address, date, items, tax, total, currency }: PrintedReceipt,
  { pageCount = 1, isRotated = false, password }: InvoiceOptions = {},
): Promise<Buffer> {
  const document = new PdfDocument({ autoFirstPage: false, userPassword: password });
  addPage(document, isRotated);
  drawRow(document, 0, [merchant, 'INVOICE'], true);
  drawRow(document, 1, [address, DateTime.fromISO(date, { locale: 'en' }).toFormat('d MMM yyyy')]);
  items.forEach(({ quantity, description, amount }, index) =>
    drawRow(document, 3 + index, [`${quantity} x ${description}`, amount]),
  );
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) addPage(document, isRotated);
  const taxRowIndex = pageCount === 1 ? 3 + items.length : 0;
  drawRow(document, taxRowIndex, ['Tax', tax]);
  drawRow(document, taxRowIndex + 1, [`Total ${currency}`, total], true);
  document.end();
  return buffer(document);
}

/** Draws a PDF whose only content is an image. */
export function drawScannedInvoice(jpeg: Buffer): Promise<Buffer> {
  const document = new PdfDocument({ size: [PAGE.width, PAGE.height] });
  document.image(jpeg, 0, 0, { fit: [PAGE.width, PAGE.height] }).end();
  return buffer(document);
}
