import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createReceiptsCsv } from './csv';

const RECEIPT = {
  merchant: 'Harbour Bistro',
  date: '2024-09-01',
  total: '46.20',
  tax: '4.20',
  currency: 'EUR',
  category: 'meals',
  items: [{ description: 'Set lunch', quantity: '2', amount: '42.00' }],
  note: 'With Priya',
};

function exportRow(fields) {
  return Papa.parse(createReceiptsCsv([{ ...RECEIPT, ...fields }]), { header: true }).data[0];
}

it('writes a byte order mark, a header and CRLF line endings', () => {
  expect(createReceiptsCsv([RECEIPT])).toBe(
    '\uFEFFDate,Merchant,Category,Currency,Total,Tax,Line items,Note\r\n' +
      '2024-09-01,Harbour Bistro,Meals,EUR,46.20,4.20,2 × Set lunch (42.00),With Priya\r\n',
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

it('escapes a note that starts like a formula and spans lines', () => {
  expect(exportRow({ note: '=1+1\nLunch' }).Note).toBe("'=1+1\nLunch");
});
