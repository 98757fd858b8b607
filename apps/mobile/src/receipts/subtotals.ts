import { sumAmounts, type ConfirmedReceipt } from '@wardroom/contracts/receipts';
import type { Subtotal } from '../database/receipts/subtotal-record';
import { getMonth } from '../i18n/calendar-dates';
import { groupBy } from './group-by';

export interface Summary {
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

export function createSubtotal({ date, category, currency, total }: ConfirmedReceipt): Subtotal {
  return { month: getMonth(date), category, currency, amount: total, receiptCount: 1 };
}

export function summarizeSubtotals(subtotals: Subtotal[]): Summary {
  return {
    receiptCount: countReceipts(subtotals),
    totalsByCurrency: new Map(
      groupByCurrency(subtotals).map(([currency, group]) => [
        currency,
        sumAmounts(group.map(subtotal => subtotal.amount)),
      ]),
    ),
  };
}

export function summarizeMonth(subtotals: Subtotal[], month: string): Summary {
  return summarizeSubtotals(subtotals.filter(subtotal => subtotal.month === month));
}
