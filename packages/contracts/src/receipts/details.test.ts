import { expect, it } from 'vitest';
import { createReceiptSaveSchema } from './details';

const ITEM = { description: 'Flat white', quantity: '2', amount: '7.20' };
const DETAILS = {
  merchant: 'Café Marlow',
  date: '2024-09-01',
  total: '12.50',
  tax: '1',
  currency: 'EUR',
  category: 'meals',
  items: [],
  note: '',
};

function parseDetails(overrides) {
  const details = { ...DETAILS, ...overrides };
  return createReceiptSaveSchema(details.currency, '2024-09-01').safeParse(details);
}

/** Maps each invalid field to its first issue, as a form shows them. */
function getIssues(overrides) {
  const issues = parseDetails(overrides).error?.issues ?? [];
  return Object.fromEntries(
    issues.toReversed().map(issue => [issue.path.join('.'), issue.message]),
  );
}

it.each([
  ['a decimal comma', { total: '12,50' }, { total: '12.50' }],
  ['three decimals of JOD', { total: '12.345', currency: 'JOD' }, { total: '12.345' }],
  ['trailing zeros of JOD', { total: '15.000', currency: 'JOD' }, { total: '15.000' }],
  ['zero decimals of JPY', { total: '15.00', currency: 'JPY' }, { total: '15.00' }],
  ['thousands of JPY', { total: '¥4,620', currency: 'JPY' }, { total: '4620' }],
  ['a dollar sign in CAD', { total: '$12.50', currency: 'CAD' }, { total: '12.50' }],
  ['a blank tax as 0', { tax: ' ' }, { tax: '0' }],
  ['a tax equal to the total', { tax: '12.5' }, { tax: '12.5' }],
  ['a blank merchant', { merchant: '' }, { merchant: '' }],
  ['a negative line total', { items: [{ ...ITEM, amount: '-2' }] }, { items: [{ amount: '-2' }] }],
  ['a blank quantity as 1', { items: [{ ...ITEM, quantity: '' }] }, { items: [{ quantity: '1' }] }],
])('accepts %s', (_description, overrides, expected) => {
  expect(parseDetails(overrides).data).toMatchObject(expected);
});

it.each([
  [{ total: '' }, { total: 'amount_required' }],
  [{ total: '0', tax: '' }, { total: 'amount_not_positive' }],
  [{ total: '1,234' }, { total: 'amount_ambiguous' }],
  [{ total: '1.200' }, { total: 'amount_ambiguous' }],
  [{ total: '15.000', currency: 'CLP' }, { total: 'amount_ambiguous' }],
  [{ total: '99.00 USD' }, { total: 'amount_in_other_currency' }],
  [{ total: '$99.00 USD', currency: 'CAD' }, { total: 'amount_in_other_currency' }],
  [{ tax: '£1' }, { tax: 'amount_in_other_currency' }],
  [{ total: 'twelve' }, { total: 'amount_invalid' }],
  [{ total: '1000000000000' }, { total: 'amount_too_large' }],
  [{ total: '12.345' }, { total: 'amount_has_excess_decimals' }],
  [{ currency: 'JPY' }, { total: 'amount_has_excess_decimals' }],
  [{ tax: '-1' }, { tax: 'tax_negative' }],
  [{ tax: '12.51' }, { tax: 'tax_exceeds_total' }],
  [{ date: '2024-09-02' }, { date: 'date_in_future' }],
  [{ date: '2023-02-29' }, { date: 'date_required' }],
  [{ date: '0000-01-01' }, { date: 'date_too_early' }],
  [{ currency: 'EURO' }, { currency: 'currency_unknown' }],
  [{ currency: 'XXX' }, { currency: 'currency_unknown' }],
  [{ items: [{ ...ITEM, amount: '0.001' }] }, { 'items.0.amount': 'amount_has_excess_decimals' }],
  [{ items: [{ ...ITEM, amount: '-1.000' }] }, { 'items.0.amount': 'amount_ambiguous' }],
  [{ items: [{ ...ITEM, quantity: '0' }] }, { 'items.0.quantity': 'amount_not_positive' }],
])('rejects %j with %j', (overrides, expected) => {
  expect(getIssues(overrides)).toEqual(expected);
});

it('reports a rule between two fields together with missing fields', () => {
  expect(getIssues({ date: '', currency: '', tax: '99' })).toEqual({
    date: 'date_required',
    currency: 'currency_unknown',
    tax: 'tax_exceeds_total',
  });
});
