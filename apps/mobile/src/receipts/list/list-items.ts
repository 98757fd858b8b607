import { isConfirmed, type ConfirmedReceipt, type Receipt } from '@wardroom/contracts/receipts';
import { getMonth } from '../../i18n/calendar-dates';
import { groupBy } from '../group-by';
import type { ReceiptDraft } from '../scan/use-scans';

/** The rows of one section join to form one card. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = { key: string } & (
  | { type: 'draftsHeader'; drafts: ReceiptDraft[] }
  | { type: 'draft'; draft: ReceiptDraft; position: RowPosition }
  | { type: 'monthHeader'; month: string }
  | { type: 'receipt'; receipt: ConfirmedReceipt; position: RowPosition }
);

function getPosition(index: number, section: unknown[]): RowPosition {
  return { isFirst: index === 0, isLast: index === section.length - 1 };
}

/** The drafts, then each month's receipts, with a header before each section. */
export function createListItems(drafts: ReceiptDraft[], receipts: Receipt[]): ListItem[] {
  const items: ListItem[] = [];
  if (drafts.length > 0) items.push({ type: 'draftsHeader', key: 'drafts', drafts });
  for (const [index, draft] of drafts.entries()) {
    const position = getPosition(index, drafts);
    items.push({ type: 'draft', key: `draft.${draft.receiptId}`, draft, position });
  }
  const receiptsByMonth = groupBy(receipts.filter(isConfirmed), ({ date }) => getMonth(date));
  for (const [month, section] of receiptsByMonth) {
    items.push({ type: 'monthHeader', key: month, month });
    for (const [index, receipt] of section.entries()) {
      const position = getPosition(index, section);
      items.push({ type: 'receipt', key: receipt.id, receipt, position });
    }
  }
  return items;
}
