import Papa from 'papaparse';
import type { ConfirmedReceipt, LineItem } from './receipt';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern misses a formula that spans lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** New columns go last, so that a spreadsheet that imports the file keeps working. */
const COLUMN_NAMES = [
  'Date',
  'Merchant',
  'Category',
  'Currency',
  'Total',
  'Tax',
  'Line items',
  'Note',
];

function formatLineItem({ quantity, description, amount }: LineItem): string {
  return `${quantity} × ${description} (${amount})`;
}

function createRow(receipt: ConfirmedReceipt): (string | null)[] {
  const { date, merchant, category, currency, total, tax, items, note } = receipt;
  const categoryName = category.charAt(0).toUpperCase() + category.slice(1);
  return [
    date,
    merchant,
    categoryName,
    currency,
    total,
    tax,
    items.map(formatLineItem).join('; '),
    note,
  ];
}

/**
 * RFC 4180, with one row for each receipt, so that the Total column can be summed. `filePaths` has
 * the order of `receipts`, and adds a File column.
 */
export function createReceiptsCsv(receipts: ConfirmedReceipt[], filePaths?: string[]): string {
  const fields = filePaths ? [...COLUMN_NAMES, 'File'] : COLUMN_NAMES;
  const data = receipts.map((receipt, index) =>
    createRow(receipt).concat(filePaths?.[index] ?? []),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([fields, ...data], { escapeFormulae: FORMULA_START })}\r\n`;
}
