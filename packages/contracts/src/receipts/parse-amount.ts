import { normalizeDigits } from '../common';

const CURRENCY_MARK = '(?:[A-Z]{0,2}[$£¥฿\\u20A0-\\u20C0]|[A-Z]{3})';
const LEADING_CURRENCY_MARK = new RegExp(`^(-?) ?${CURRENCY_MARK} ?`);
const TRAILING_CURRENCY_MARK = new RegExp(` ?${CURRENCY_MARK}$`);

/** A thousand in English and a decimal in German. A single point is always a decimal point. */
const AMBIGUOUS_FORMAT = /^-?[1-9]\d{0,2},\d{3}$/;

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
    .replace(TRAILING_CURRENCY_MARK, '');
}

export function isAmbiguousAmount(text: string): boolean {
  return AMBIGUOUS_FORMAT.test(normalizeAmountText(text));
}

/** Converts a typed amount to a decimal string. Returns null when it is ambiguous or not a number. */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizeAmountText(text);
  if (!/\d/.test(normalizedText) || AMBIGUOUS_FORMAT.test(normalizedText)) return null;
  const match = NUMBER_FORMATS.map(format => format.exec(normalizedText)).find(Boolean);
  if (!match) return null;
  const [, sign = '', groupedInteger = '', fraction] = match;
  const integer = groupedInteger.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${sign}${integer}.${fraction}` : `${sign}${integer}`;
}
