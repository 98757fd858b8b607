import { getDefaultPeriod, getExportName, getPeriod } from './export-period';

it.each([
  ['month', '2024-03-31', -1, '2024-02-01', '2024-02-29'],
  ['quarter', '2027-01-08', -1, '2026-10-01', '2026-12-31'],
  ['year', '2026-06-15', 0, '2026-01-01', '2026-12-31'],
])('has the %s of %s at offset %i run from %s to %s', (unit, date, offset, from, to) => {
  expect(getPeriod(unit, date, offset)).toEqual({ unit, from, to });
});

it.each([
  [['2027-01', '2026-12'], 'receipts-2026-Q4'],
  [['2027-01'], 'receipts-2027-Q1'],
  [['2025-05'], 'receipts-2025-Q2'],
])('defaults, with receipts in %j, to %s', (receiptMonths, expectedName) => {
  expect(getExportName(getDefaultPeriod('2027-01-08', receiptMonths))).toBe(expectedName);
});
