import type { Receipt } from '@wardroom/contracts/receipts';
import { getListDate, getMonth } from '../dates';
import { groupBy } from '../group-by';

type ListItem =
  | { type: 'header'; month: string }
  | { type: 'receipt'; receipt: Receipt; isFirst: boolean; isLast: boolean };

/** Puts a header before each month's receipts. */
export function createListItems(receipts: Receipt[]): ListItem[] {
  const receiptsByMonth = groupBy(receipts, receipt => getMonth(getListDate(receipt)));
  return [...receiptsByMonth].flatMap(([month, monthReceipts]): ListItem[] => [
    { type: 'header', month },
    ...monthReceipts.map((receipt, index): ListItem => ({
      type: 'receipt',
      receipt,
      isFirst: index === 0,
      isLast: index === monthReceipts.length - 1,
    })),
  ]);
}
