import Big from 'big.js';
import { normalizeDigits } from '../common';
import { findCurrency, findCurrencyCodes } from './currencies';

const CURRENCY_SIGN = /[$£¥฿\u20A0-\u20C0]/;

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

/** Between digits, the mark stands for the decimal separator. */
function removeCurrencyMark(text: string): string {
  const parts = splitAtCurrencyMark(text);
  if (!parts) return text;
  const { before, after } = parts;
  if (!/\d/.test(before) || after === '') return before + after;
  return /^\d\d$/.test(after) ? `${before},${after}` : text;
}

function normalizeAmountText(text: string): string {
  return removeCurrencyMark(convertToAscii(text)).replace(DASH_FRACTION, (_match, separator) =>
    separator === '.' ? '.00' : ',00',
  );
}

/** True when `text` has a code or a symbol that cannot stand for `currencyCode`. */
export function hasOtherCurrencyMark(text: string, currencyCode: string): boolean {
  const mark = splitAtCurrencyMark(convertToAscii(text))?.mark;
  return mark !== undefined && findCurrencyCodes(mark)?.includes(currencyCode) === false;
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
