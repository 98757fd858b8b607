import Big from 'big.js';
import type { ReceiptDetails } from './details';
import { sumAmounts } from './money';

const TOLERANCE = '0.01';

interface LineItemMismatch {
  itemSum: string;
  totalBeforeTax: string;
  /** The items add up to the total, so their prices seem to include tax. */
  isTaxIncluded: boolean;
}

/** Compares the items' sum with total − tax. A mismatch is a warning and does not prevent a save. */
export function findLineItemMismatch({
  total,
  tax,
  items,
}: Pick<ReceiptDetails, 'total' | 'tax' | 'items'>): LineItemMismatch | null {
  const itemSum = sumAmounts(items.map(item => item.amount));
  const totalBeforeTax = new Big(total).minus(tax).toFixed();
  const matchesItemSum = (amount: string): boolean =>
    new Big(amount).minus(itemSum).abs().lte(TOLERANCE);

  if (items.length === 0 || matchesItemSum(totalBeforeTax)) return null;
  // A tax above the total is a validation error, which a negative amount here would only obscure.
  if (new Big(tax).gt(total)) return null;
  return { itemSum, totalBeforeTax, isTaxIncluded: matchesItemSum(total) };
}
