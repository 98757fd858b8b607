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

it.each([
  ['a total before tax', ['Total HT 3,89 €', 'TOTAL TTC 4,10 €'], '4.10'],
  ['a tip', ['Total $22.19', 'Tip $4.00', 'Grand Total $26.19'], '26.19'],
  ['a paid invoice', ['Total $15.00', 'Balance due $0.00'], '15.00'],
  ['only a card payment', ['Latte 4.50', 'VISA 4.95'], '4.95'],
])('finds the total of a receipt with %s', (_description, lines, expected) => {
  expect(extractReceiptFields(lines).total).toBe(expected);
});

it.each(['3rd September 2026', 'Sept 3, 2026', '03-SEP-26', 'Due 3 Oct 2026\nIssued 3 Sep 2026'])(
  'finds the date in %j',
  text => {
    expect(extractReceiptFields(text.split('\n')).date).toBe('2026-09-03');
  },
);

it.each(['Cloudmint INVOICE #417', 'Receipt from Cloudmint', 'CUSTOMER COPY\nCloudmint'])(
  'finds the merchant in %j',
  text => {
    expect(extractReceiptFields([...text.split('\n'), 'Total 2.00']).merchant).toBe('Cloudmint');
  },
);

it('adds up several taxes', () => {
  expect(extractReceiptFields(['State Tax 1.28', 'City Tax 0.41', 'Total 22.19']).tax).toBe('1.69');
});

it('reads the quantity column of an invoice', () => {
  expect(extractReceiptFields(['Hosting 2 €60.00 €120.00', 'Total €120.00']).items).toEqual([
    { description: 'Hosting', quantity: '2', amount: '120.00' },
  ]);
});

it('leaves the currency empty when the receipt names none', () => {
  expect(extractReceiptFields(['Corner Shop', 'BLUE PEN 2.00', 'Total 2.00']).currency).toBeNull();
});

it('finds no fields in text that is not a receipt', () => {
  expect(extractReceiptFields(['Meeting notes', 'Call the printer'])).toEqual({});
});
