import type { ReceiptDetails } from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';
import sharp from 'sharp';

export interface PrintedReceipt extends Omit<ReceiptDetails, 'note'> {
  address: string;
}

const IMAGE_WIDTH = 600;
const MARGIN = 30;
const TEXT_X = { start: 66, middle: IMAGE_WIDTH / 2, end: IMAGE_WIDTH - 66 };
const FIRST_ITEM_Y = 310;
const LINE_HEIGHT = 42;
const EDGE_SEGMENT_WIDTH = 20;

function drawText(text: string, anchor: keyof typeof TEXT_X, y: number, isLarge = false): string {
  const font = isLarge ? 'font-size="32" font-weight="bold"' : 'font-size="23"';
  const content = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${TEXT_X[anchor]}" y="${y}" text-anchor="${anchor}" ${font}>${content}</text>`;
}

function drawRow(label: string, amount: string, y: number, isLarge = false): string {
  return drawText(label, 'start', y, isLarge) + drawText(amount, 'end', y, isLarge);
}

function drawDivider(y: number): string {
  return `<path d="M${TEXT_X.start} ${y}H${TEXT_X.end}" stroke="#CFC9BB" stroke-width="2" stroke-dasharray="8 6"/>`;
}

/** A sheet with a serrated bottom edge. */
function drawPaper(bottomY: number): string {
  const segmentCount = (IMAGE_WIDTH - 2 * MARGIN) / EDGE_SEGMENT_WIDTH;
  const edge = `l${-EDGE_SEGMENT_WIDTH / 2} -10l${-EDGE_SEGMENT_WIDTH / 2} 10`.repeat(segmentCount);
  return `<path d="M${MARGIN} ${MARGIN}H${IMAGE_WIDTH - MARGIN}V${bottomY}${edge}z" fill="#FBF8F1"/>`;
}

/** Draws a till receipt as a JPEG, in the system's monospace font. */
export function drawReceipt(receipt: PrintedReceipt): Promise<Buffer> {
  const itemsEndY = FIRST_ITEM_Y + receipt.items.length * LINE_HEIGHT;
  const height = itemsEndY + 370;
  const date = DateTime.fromISO(receipt.date, { locale: 'en' }).toFormat('d MMM yyyy');
  const elements = [
    '<rect width="100%" height="100%" fill="#D9D2C4"/>',
    drawPaper(height - MARGIN),
    drawText(receipt.merchant, 'middle', 120, true),
    drawText(receipt.address, 'middle', 166),
    drawText(date, 'middle', 208),
    drawDivider(252),
    ...receipt.items.map(({ quantity, description, amount }, index) =>
      drawRow(`${quantity} x ${description}`, amount, FIRST_ITEM_Y + index * LINE_HEIGHT),
    ),
    drawDivider(itemsEndY),
    drawRow('Tax', receipt.tax, itemsEndY + 56),
    drawRow(`TOTAL ${receipt.currency}`, receipt.total, itemsEndY + 112, true),
    drawDivider(itemsEndY + 156),
    drawText('Paid by card', 'middle', itemsEndY + 216),
    drawText('Thank you', 'middle', itemsEndY + 258),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${height}" fill="#22201C" font-family="Liberation Mono, Menlo, monospace">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
