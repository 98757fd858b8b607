import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isDecimal } from './money';
import { findAmbiguousValues, parseAmount } from './parse-amount';

it.each([
  ['12.50', '12.50'],
  ['12,50', '12.50'],
  ['1.234,50', '1234.50'],
  ['1,234.50', '1234.50'],
  ['1,234,567', '1234567'],
  ['1,23,456.50', '123456.50'],
  ['1 234,50', '1234.50'],
  ['€ 12.50', '12.50'],
  ['12,50 EUR', '12.50'],
  ['12.50 eur', '12.50'],
  ['$48.00 USD', '48.00'],
  ['MX$ 99', '99'],
  ['12€50', '12.50'],
  ['125:-', '125.00'],
  ['1 250:- kr', '1250.00'],
  ['-US$5', '-5'],
  ['12,50 kr', '12.50'],
  ['Rs.450', '450'],
  ['RM.50', '0.50'],
  ['R$ 9,90', '9.90'],
  ['980円', '980'],
  ['1.200,-', '1200.00'],
  ['Fr. 12.–', '12.00'],
  ['12.345', '12.345'],
  ['0,125', '0.125'],
  ['.5', '0.5'],
  ['007.', '7'],
  ['１２００', '1200'],
  ['١٢٫٣٤٥', '12.345'],
])('reads %j as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['', '-', '.', '€', '12k', '12k€', '1e5', '1.2.3', '12 50', '1,23.4', '--5'])(
  'rejects %j',
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);

it.each(['1,234', '$12,345'])('returns null for the ambiguous %j', text => {
  expect(parseAmount(text)).toBeNull();
});

it.each([
  ['$12,345', { integer: '12345', decimal: '12.345' }],
  ['-1.200', { integer: '-1200', decimal: '-1.2' }],
  ['015.000', { integer: '15000', decimal: '15' }],
  ['0.125', null],
  ['1.200,00', null],
  ['', null],
])('finds that the ambiguous values of %j are %j', (text, expected) => {
  expect(findAmbiguousValues(text)).toEqual(expected);
});

it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])('reads euros as %s writes them', locale => {
  const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,11}\.\d{2}$/), amount => {
      expect(parseAmount(format(amount))).toBe(amount);
    }),
    { seed: 5 },
  );
});

it('returns null or a decimal that parses to itself, for any keypad input', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[-\d., ]{0,10}$/), text => {
      const amount = parseAmount(text);
      return amount === null || (isDecimal(amount) && parseAmount(amount) === amount);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
