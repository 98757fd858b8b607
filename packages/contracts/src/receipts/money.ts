import Big from 'big.js';
import { findCurrency } from './currencies';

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

/** Writes `amount` with its currency's decimals, or returns it unchanged when that would round it. */
export function applyCurrencyScale(amount: string, currencyCode: string): string {
  const currency = findCurrency(currencyCode);
  if (!currency || !fitsDecimalCount(amount, currency.decimalCount)) return amount;
  return new Big(amount).toFixed(currency.decimalCount);
}
