import type { ConfirmedReceipt, LineItem } from '@wardroom/contracts/receipts';
import Papa from 'papaparse';
import { i18n } from '../../i18n/i18n';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = ['date', 'merchant', 'category', 'currency', 'total', 'tax', 'items'] as const;

function formatLineItem({ quantity, description, amount }: LineItem): string {
  return `${quantity} × ${description} (${amount})`;
}

function createRow(receipt: ConfirmedReceipt): (string | null)[] {
  const cells = {
    ...receipt,
    category: i18n.t(`receipts.categories.${receipt.category}`),
    items: receipt.items.map(formatLineItem).join('; '),
  };
  return COLUMNS.map(column => cells[column]);
}

/** RFC 4180, with one row for each receipt, so that the Total column can be summed. */
export function createReceiptsCsv(receipts: ConfirmedReceipt[]): string {
  const fields = COLUMNS.map(column => i18n.t(`receipts.fields.${column}`));
  const rows = Papa.unparse({ fields, data: receipts.map(createRow) }, { escapeFormulae: true });
  return `${BYTE_ORDER_MARK}${rows}\r\n`;
}
