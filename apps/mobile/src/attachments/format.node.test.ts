import {
  formatDocumentDetails,
  formatFileSize,
  formatRejectedFileSize,
  formatVideoDuration,
} from './format';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [2_400_000, '2.4 MB'],
  [100_000_000, '100 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['Budget.v2.xlsx', '86 KB · XLSX'],
  ['Makefile', '86 KB'],
])('formats the details of %s as %s', (name, expectedText) => {
  expect(formatDocumentDetails(name, 86_000)).toBe(expectedText);
});

it.each([
  [7, '0:07'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats %i seconds as %s', (durationSec, expectedText) => {
  expect(formatVideoDuration(durationSec)).toBe(expectedText);
});

it.each([
  [5, '5 B'],
  [100_000_001, '100.1 MB'],
])('formats a rejected file of %i bytes as %s', (sizeBytes, expected) => {
  expect(formatRejectedFileSize(sizeBytes)).toBe(expected);
});
