import Big from 'big.js';
import { findCurrency, type Currency } from './currencies';
import { findAmbiguousValues } from './parse-amount';

/** The form in which every amount is stored, sent and added up. */
export const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function isDecimal(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

export function sumAmounts(amounts: string[]): string {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();
}

/** Trailing zeros do not count, so `12.00` fits 0 decimals. */
export function fitsDecimalCount(amount: string, decimalCount: number): boolean {
  return new Big(amount).round(decimalCount).eq(amount);
}

/** In a currency with fewer than three decimals, `15.000` may stand for fifteen thousand. */
export function hasAmbiguousPoint(amount: string, { decimalCount }: Currency): boolean {
  return decimalCount < 3 && findAmbiguousValues(amount) !== null;
}

/** Writes `amount` with its currency's decimals, unless that could change what it stands for. */
export function applyCurrencyScale(amount: string, currencyCode: string): string {
  const currency = findCurrency(currencyCode);
  if (!currency || !fitsDecimalCount(amount, currency.decimalCount)) return amount;
  if (hasAmbiguousPoint(amount, currency)) return amount;
  return new Big(amount).toFixed(currency.decimalCount);
}
