import { receiptCategorySchema, sumAmounts } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { groupBy } from './group-by';

/** The sum of the confirmed receipts that share a month, a category and a currency. */
export const subtotalSchema = z.object({
  month: z.string(),
  category: receiptCategorySchema,
  currency: z.string(),
  amount: z.string(),
  receiptCount: z.int(),
});
export type Subtotal = z.infer<typeof subtotalSchema>;

export interface MonthSummary {
  receiptCount: number;
  totalsByCurrency: Map<string, string>;
}

function countReceipts(subtotals: Subtotal[]): number {
  return subtotals.reduce((count, subtotal) => count + subtotal.receiptCount, 0);
}

/** The most used currency comes first. */
function groupByCurrency(subtotals: Subtotal[]): [string, Subtotal[]][] {
  return [...groupBy(subtotals, subtotal => subtotal.currency)].sort(
    ([firstCode, firstGroup], [secondCode, secondGroup]) =>
      countReceipts(secondGroup) - countReceipts(firstGroup) || (firstCode < secondCode ? -1 : 1),
  );
}

/** Most used first. */
export function rankCurrencies(subtotals: Subtotal[]): string[] {
  return groupByCurrency(subtotals).map(([currency]) => currency);
}

/** Newest first. */
export function listMonths(subtotals: Subtotal[]): string[] {
  return [...new Set(subtotals.map(subtotal => subtotal.month))].sort().reverse();
}

export function summarizeMonth(subtotals: Subtotal[], month: string): MonthSummary {
  const monthSubtotals = subtotals.filter(subtotal => subtotal.month === month);
  return {
    receiptCount: countReceipts(monthSubtotals),
    totalsByCurrency: new Map(
      groupByCurrency(monthSubtotals).map(([currency, group]) => [
        currency,
        sumAmounts(group.map(subtotal => subtotal.amount)),
      ]),
    ),
  };
}
