import Papa from 'papaparse';
import { buildReceipt, READ_FIELDS } from '../../../../../test/app/receipts';
import { createReceiptsCsv } from './receipts-csv';

function exportRow(fields) {
  return Papa.parse(createReceiptsCsv([buildReceipt(fields)]), { header: true }).data[0];
}

it('writes a byte order mark, a header and CRLF line endings', () => {
  expect(createReceiptsCsv([buildReceipt(READ_FIELDS)])).toBe(
    '\uFEFFDate,Merchant,Category,Currency,Total,Tax,Line items\r\n' +
      '2024-09-01,Harbour Bistro,Meals,EUR,46.20,4.20,2 × Set lunch (42.00)\r\n',
  );
});

it('keeps a merchant with quotes and a comma in one cell', () => {
  const merchant = 'Café "東京", Ltd';
  expect(exportRow({ merchant })).toMatchObject({ Merchant: merchant, Category: 'Meals' });
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('escapes the merchant %s as text', merchant => {
  expect(exportRow({ merchant }).Merchant).toBe(`'${merchant}`);
});

it('keeps the three decimals of JOD', () => {
  expect(exportRow({ total: '12.345', currency: 'JOD' }).Total).toBe('12.345');
});

it('leaves the cell of a missing merchant empty', () => {
  expect(exportRow({ merchant: null }).Merchant).toBe('');
});
