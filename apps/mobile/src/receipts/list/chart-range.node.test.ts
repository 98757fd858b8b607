import { getChartRange } from './chart-range';

const CURRENT_MONTH = '2027-01';

it.each([
  ['2027-01', '2026-08', '2027-01'],
  ['2026-08', '2026-08', '2027-01'],
  ['2026-07', '2026-02', '2026-07'],
])('shows %s in the range from %s to %s', (selectedMonth, firstMonth, lastMonth) => {
  expect(getChartRange(selectedMonth, CURRENT_MONTH, [])).toMatchObject({ firstMonth, lastMonth });
});

it('pages to the nearest months that have receipts', () => {
  const range = getChartRange('2025-03', CURRENT_MONTH, [
    '2026-09',
    '2026-02',
    '2023-05',
    '2022-01',
  ]);
  expect(range).toMatchObject({ earlierMonth: '2023-05', laterMonth: '2026-02' });
});

it('pages forward to the current month when no later month has receipts', () => {
  expect(getChartRange('2024-09', CURRENT_MONTH, ['2024-09']).laterMonth).toBe(CURRENT_MONTH);
});
