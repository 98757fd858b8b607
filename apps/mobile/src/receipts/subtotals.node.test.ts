import { listMonths, rankCurrencies, summarizeMonth } from './subtotals';

const SUBTOTALS = [
  { month: '2024-08', category: 'meals', currency: 'USD', amount: '5', receiptCount: 4 },
  { month: '2024-09', category: 'meals', currency: 'JPY', amount: '3200', receiptCount: 1 },
  { month: '2024-09', category: 'meals', currency: 'EUR', amount: '0.10', receiptCount: 1 },
  { month: '2024-09', category: 'travel', currency: 'EUR', amount: '0.20', receiptCount: 2 },
];

it("totals each of a month's currencies separately", () => {
  const { totalsByCurrency } = summarizeMonth(SUBTOTALS, '2024-09');
  expect(Object.fromEntries(totalsByCurrency)).toEqual({ EUR: '0.3', JPY: '3200' });
});

it("counts a month's receipts in every currency", () => {
  expect(summarizeMonth(SUBTOTALS, '2024-09').receiptCount).toBe(4);
});

it('ranks currencies by receipt count, not by amount', () => {
  expect(rankCurrencies(SUBTOTALS)).toEqual(['USD', 'EUR', 'JPY']);
});

it('lists each month once, newest first', () => {
  expect(listMonths(SUBTOTALS)).toEqual(['2024-09', '2024-08']);
});
