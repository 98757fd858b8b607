import { expect, it } from 'vitest';
import { applyCurrencyScale, sumAmounts } from './money';

it('totals 0.10 and 0.20 as 0.30', () => {
  expect(applyCurrencyScale(sumAmounts(['0.10', '0.20']), 'EUR')).toBe('0.30');
});

it('adds amounts beyond the precision of a float', () => {
  expect(sumAmounts(Array(10_001).fill('999999999999.999'))).toBe('10000999999999989.999');
});

it.each([
  ['12.5', 'EUR', '12.50'],
  ['12.00', 'JPY', '12'],
  ['12.3', 'JOD', '12.300'],
])('writes %s %s as %s', (amount, currency, expected) => {
  expect(applyCurrencyScale(amount, currency)).toBe(expected);
});

it('does not round an amount to fit its currency', () => {
  expect(applyCurrencyScale('12.50', 'JPY')).toBe('12.50');
});

it('does not shorten 15.000 CLP to 15', () => {
  expect(applyCurrencyScale('15.000', 'CLP')).toBe('15.000');
});
