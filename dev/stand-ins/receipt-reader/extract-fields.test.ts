import { expect, it } from 'vitest';
import { extractReceiptFields } from './extract-fields';

it('reads an American receipt with a subtotal and change', () => {
  const lines = [
    'Welcome to Pine Hardware',
    '03/04/26 14:02',
    '2 Wood glue $9.98 T',
    'SUBTOTAL $9.98',
    'TOTAL TAX 8.25% $0.82',
    'TOTAL $10.80',
    'CASH $20.00',
  ];

  expect(extractReceiptFields(lines)).toEqual({
    merchant: 'Pine Hardware',
    date: '2026-03-04',
    total: '10.80',
    tax: '0.82',
    currency: 'USD',
    category: 'supplies',
    items: [{ description: 'Wood glue', quantity: '2', amount: '9.98' }],
  });
});

it('reads a German receipt with decimal commas', () => {
  const lines = ['Elektro Brandt', 'SUMME EUR 1.234,50', 'MwSt 19% 197,11', '03.04.26'];

  expect(extractReceiptFields(lines)).toMatchObject({
    date: '2026-04-03',
    total: '1234.50',
    tax: '197.11',
    currency: 'EUR',
  });
});

it('leaves the currency empty when the receipt names none', () => {
  expect(extractReceiptFields(['Corner Shop', 'BLUE PEN 2.00', 'Total 2.00']).currency).toBeNull();
});

it('finds no fields in text that is not a receipt', () => {
  expect(extractReceiptFields(['Meeting notes', 'Call the printer'])).toEqual({});
});
