import Big from 'big.js';
import { normalizeDigits } from '../common';
import { findCurrency, findCurrencyCodes } from './currencies';
import { AMOUNT_MAX_LENGTH } from './limits';

/** The signs that `findCurrencyCodes` may not know, such as `MX$`. The `k€` in `12k€` is not one. */
const CURRENCY_SIGN = /^(?:[A-Z]{2,3}[$£¥]|[\u20A0-\u20C0])$/;

/** The first run of characters that no number has, as in `€ 12`, `12 kr.`, `Rs.450` and `12€50`. */
const CURRENCY_MARK = / ?(?:(kr|fr|rp|rs)\.|([^\d\s.,:'’–—-]+)) ?/i;

/** As in `12,-`, `12.–` and `12:-`. */
const DASH_FRACTION = /([.,:])[-–—]{1,2}$/;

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

/** Maps full-width and Arabic keypads to ASCII. */
function convertToAscii(text: string): string {
  return normalizeDigits(text).normalize('NFKC').trim().replace('\u066B', '.').replace('−', '-');
}

function splitAtCurrencyMark(text: string): { before: string; mark: string; after: string } | null {
  const match = CURRENCY_MARK.exec(text);
  const mark = match?.[1] ?? match?.[2];
  if (!match || !mark || !(CURRENCY_SIGN.test(mark) || findCurrencyCodes(mark))) return null;
  const after = text.slice(match.index + match[0].length);
  return { before: text.slice(0, match.index), mark, after };
}

/** Removes every mark, as `$48.00 USD` has two. Between digits, one is the decimal separator. */
function extractCurrencyMarks(text: string): { numberText: string; marks: string[] } {
  const parts = splitAtCurrencyMark(text);
  if (!parts || text.length > AMOUNT_MAX_LENGTH) return { numberText: text, marks: [] };
  const { before, mark, after } = parts;
  if (/\d/.test(before) && /\d/.test(after)) {
    return { numberText: /^\d\d$/.test(after) ? `${before},${after}` : text, marks: [mark] };
  }
  const { numberText, marks } = extractCurrencyMarks(before + after);
  return { numberText, marks: [mark, ...marks] };
}

function normalizeAmountText(text: string): string {
  const { numberText } = extractCurrencyMarks(convertToAscii(text));
  return numberText.replace(DASH_FRACTION, (_match, separator) =>
    separator === '.' ? '.00' : ',00',
  );
}

/** True when `text` has a code or a symbol that cannot stand for `currencyCode`. */
export function hasOtherCurrencyMark(text: string, currencyCode: string): boolean {
  return extractCurrencyMarks(convertToAscii(text)).marks.some(mark => {
    const codes = findCurrencyCodes(mark) ?? findCurrencyCodes(mark.slice(-1));
    return codes !== undefined && !codes.includes(currencyCode);
  });
}

/**
 * Converts a typed amount to a decimal string, or returns null when it has an ambiguous comma or is
 * not a number. A single point is a decimal point, so a decimal string parses to itself. In a
 * currency without decimals, a comma before three digits can only separate thousands.
 */
export function parseAmount(text: string, currencyCode = ''): string | null {
  const normalizedText = normalizeAmountText(text);
  if (!/\d/.test(normalizedText)) return null;
  if (AMBIGUOUS_COMMA.test(normalizedText)) {
    return findCurrency(currencyCode)?.decimalCount === 0 ? normalizedText.replace(',', '') : null;
  }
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
