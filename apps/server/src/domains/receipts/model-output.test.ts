import { expect, it } from 'vitest';
import { RECEIPT_DETAILS } from '../../../../../test/factories/receipts';
import { parseModelOutput } from './model-output';

const TODAY = '2024-09-01';

function parseFields(overrides) {
  return parseModelOutput(JSON.stringify({ ...RECEIPT_DETAILS, ...overrides }), TODAY);
}

it.each([
  ['merchant', 'a\0b'],
  ['date', '01/09/2024'],
  ['date', '2024-09-02'],
  ['date', undefined],
  ['total', '-5'],
  ['total', '1,234'],
  ['total', 1e30],
  ['tax', { rate: 20 }],
  ['tax', ''],
  ['currency', '$'],
  ['currency', null],
])('leaves only %s empty when it is %j', (field, value) => {
  expect(parseFields({ [field]: value })).toMatchObject({ ...RECEIPT_DETAILS, [field]: null });
});

it('maps an unknown category to other', () => {
  expect(parseFields({ category: 'groceries' }).category).toBe('other');
});

it('accepts an amount as a JSON number', () => {
  expect(parseFields({ total: 12.345, currency: 'JOD' }).total).toBe('12.345');
});

it('drops only the line item that has no amount', () => {
  const items = [{ description: 'Tea', quantity: '1', amount: null }, ...RECEIPT_DETAILS.items];
  expect(parseFields({ items }).items).toEqual(RECEIPT_DETAILS.items);
});

it.each([
  ['```json\n', '\n```'],
  ['Here is the receipt: ', ' Let me know if you need more.'],
])('accepts JSON between %j and %j', (prefix, suffix) => {
  const output = prefix + JSON.stringify(RECEIPT_DETAILS) + suffix;
  expect(parseModelOutput(output, TODAY)).toMatchObject(RECEIPT_DETAILS);
});

it.each(['2024-04-24T00:00:00Z', '2024-04-24T23:30:00-08:00'])(
  'takes the calendar date of %s',
  date => {
    expect(parseFields({ date }).date).toBe('2024-04-24');
  },
);
