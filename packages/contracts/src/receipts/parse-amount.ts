import Big from 'big.js';
import { normalizeDigits } from '../common';

const CURRENCY_SYMBOL = '[A-Z]{0,2}[$£¥฿円元원\\u20A0-\\u20C0]';
const CURRENCY_ABBREVIATION = '(?:[Kk]r|Fr|Rp|Rs)\\.?|zł|Kč|Ft|lei|RM|R';
const CURRENCY_MARK = `(?:${CURRENCY_SYMBOL}|[A-Z]{3}|${CURRENCY_ABBREVIATION})`;
const LEADING_CURRENCY_MARK = new RegExp(`^(-?) ?${CURRENCY_MARK} ?`);
const TRAILING_CURRENCY_MARK = new RegExp(` ?${CURRENCY_MARK}$`);

/** As in `12,-` and `12.–`. */
const DASH_FRACTION = /([.,])[-–—]{1,2}$/;

/** `1,200` has thousands in English and decimals in German. With `1.200` it is the reverse. */
const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_SEPARATOR = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Each format captures the sign, the integer part and the fraction. */
const NUMBER_FORMATS = [
  /^(-?)(\d*)(?:[.,](\d*))?$/, // 1234.50 and 1234,50
  /^(-?)(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 1,234.50 and 1,23,456.50
  /^(-?)(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,50
  /^(-?)(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,50 and 1’234.50
];

/** Maps full-width and Arabic keypads to ASCII, and removes a currency symbol or code. */
function normalizeAmountText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKC')
    .trim()
    .replace('\u066B', '.')
    .replace('−', '-')
    .replace(LEADING_CURRENCY_MARK, '$1')
    .replace(TRAILING_CURRENCY_MARK, '')
    .replace(DASH_FRACTION, (_match, separator: string) => `${separator}00`);
}

/**
 * Converts a typed amount to a decimal string, or returns null when it has an ambiguous comma or is
 * not a number. A single point is a decimal point, so a decimal string parses to itself.
 */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizeAmountText(text);
  if (!/\d/.test(normalizedText) || AMBIGUOUS_COMMA.test(normalizedText)) return null;
  const match = NUMBER_FORMATS.map(format => format.exec(normalizedText)).find(Boolean);
  if (!match) return null;
  const [, sign = '', groupedInteger = '', fraction] = match;
  const integer = groupedInteger.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${sign}${integer}.${fraction}` : `${sign}${integer}`;
}

/** The two values that `1,200` or `1.200` can stand for. Null for any other form of `text`. */
export function findAmbiguousValues(text: string): { integer: string; decimal: string } | null {
  const amount = parseAmount(text) ?? normalizeAmountText(text);
  if (!AMBIGUOUS_SEPARATOR.test(amount)) return null;
  return {
    integer: amount.replace(/[.,]/, ''),
    decimal: new Big(amount.replace(',', '.')).toFixed(),
  };
}
