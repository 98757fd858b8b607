import Big from 'big.js';
import { z } from 'zod';
import { createSingleLineSchema, createTextSchema } from '../common';
import { findCurrency } from './currencies';
import {
  AMOUNT_MAX_INTEGER_DIGITS,
  AMOUNT_MAX_LENGTH,
  EARLIEST_RECEIPT_DATE,
  LINE_ITEM_DESCRIPTION_LENGTH,
  LINE_ITEM_MAX_COUNT,
  MERCHANT_LENGTH,
  NOTE_LENGTH,
  QUANTITY_MAX_DECIMALS,
} from './limits';
import { fitsDecimalCount, hasAmbiguousPoint, isDecimal } from './money';
import { findAmbiguousValues, hasOtherCurrencyMark, parseAmount } from './parse-amount';
import { receiptCategorySchema, type LineItem, type Receipt } from './receipt';

/** The messages of this file's validation issues. The app has its own text for each. */
export const receiptIssueSchema = z.enum([
  'amount_required',
  'amount_ambiguous',
  'amount_invalid',
  'amount_in_other_currency',
  'amount_too_large',
  'amount_not_positive',
  'amount_has_excess_decimals',
  'quantity_has_excess_decimals',
  'tax_negative',
  'tax_exceeds_total',
  'date_required',
  'date_too_early',
  'date_in_future',
  'currency_unknown',
]);
const ISSUES = receiptIssueSchema.enum;

/** Passes text that is not a decimal, because an earlier check has reported it. */
function checkDecimal(isValid: (amount: Big) => boolean): (text: string) => boolean {
  return text => !isDecimal(text) || isValid(new Big(text));
}

/** Accepts a number as typed, and outputs a decimal string. An unknown currency adds no rule. */
function createAmountSchema(currencyCode: string, blankValue = ''): z.ZodString {
  const currency = findCurrency(currencyCode);
  const schema = z
    .string()
    .trim()
    .max(AMOUNT_MAX_LENGTH, { error: ISSUES.amount_too_large, abort: true })
    .refine(
      text => !currency || !hasOtherCurrencyMark(text, currencyCode),
      ISSUES.amount_in_other_currency,
    )
    .overwrite(text => parseAmount(text || blankValue, currencyCode) ?? text)
    .refine(text => text !== '', ISSUES.amount_required)
    .refine(text => isDecimal(text) || !findAmbiguousValues(text), ISSUES.amount_ambiguous)
    .refine(isDecimal, ISSUES.amount_invalid)
    .refine(
      checkDecimal(amount => amount.abs().lt(10 ** AMOUNT_MAX_INTEGER_DIGITS)),
      ISSUES.amount_too_large,
    );
  if (!currency) return schema;
  return schema
    .refine(
      text => !isDecimal(text) || fitsDecimalCount(text, currency.decimalCount),
      ISSUES.amount_has_excess_decimals,
    )
    .refine(text => !hasAmbiguousPoint(text, currency), ISSUES.amount_ambiguous);
}

const isPositive = checkDecimal(amount => amount.gt(0));
const isNotNegative = checkDecimal(amount => amount.gte(0));

export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(findCurrency, ISSUES.currency_unknown);

/** A receipt's details as typed. The rules for amounts depend on `currency`, so they come later. */
export const receiptDetailsSchema = z.object({
  merchant: z.string(),
  date: z.string().describe('YYYY-MM-DD'),
  total: z.string(),
  tax: z.string(),
  currency: z.string().describe('An ISO 4217 code'),
  category: receiptCategorySchema,
  items: z
    .array(z.object({ description: z.string(), quantity: z.string(), amount: z.string() }))
    .max(LINE_ITEM_MAX_COUNT),
  note: z.string(),
});
export type ReceiptDetails = z.infer<typeof receiptDetailsSchema>;

type ObjectSchema<Value> = z.ZodObject<{ [Key in keyof Value]: z.ZodType<Value[Key], Value[Key]> }>;

export function createLineItemSchema(currencyCode: string): ObjectSchema<LineItem> {
  return z.object({
    description: createSingleLineSchema(LINE_ITEM_DESCRIPTION_LENGTH),
    quantity: createAmountSchema('', '1')
      .refine(isPositive, ISSUES.amount_not_positive)
      .refine(
        text => !isDecimal(text) || fitsDecimalCount(text, QUANTITY_MAX_DECIMALS),
        ISSUES.quantity_has_excess_decimals,
      ),
    amount: createAmountSchema(currencyCode),
  });
}

/** The rules that each field meets on its own. */
export function createReceiptFieldsSchema(currencyCode: string): ObjectSchema<ReceiptDetails> {
  return z.object({
    merchant: createSingleLineSchema(MERCHANT_LENGTH),
    date: z.iso
      .date(ISSUES.date_required)
      .refine(date => date >= EARLIEST_RECEIPT_DATE, ISSUES.date_too_early),
    total: createAmountSchema(currencyCode).refine(isPositive, ISSUES.amount_not_positive),
    tax: createAmountSchema(currencyCode, '0').refine(isNotNegative, ISSUES.tax_negative),
    currency: currencyCodeSchema,
    category: receiptCategorySchema,
    items: z.array(createLineItemSchema(currencyCode)).max(LINE_ITEM_MAX_COUNT),
    note: createTextSchema(NOTE_LENGTH),
  });
}

/** Every rule for saving details whose `currency` field is given. `today` is `YYYY-MM-DD`. */
export function createReceiptSaveSchema(
  currency: string,
  today: string,
): ObjectSchema<ReceiptDetails> {
  return createReceiptFieldsSchema(currencyCodeSchema.catch('').parse(currency))
    .refine(({ total, tax }) => !isDecimal(total) || !isDecimal(tax) || new Big(tax).lte(total), {
      path: ['tax'],
      error: ISSUES.tax_exceeds_total,
    })
    .refine(({ date }) => date <= today, { path: ['date'], error: ISSUES.date_in_future });
}

/** An unknown field is blank. */
export function getReceiptDetails(receipt: Receipt): ReceiptDetails {
  return {
    merchant: receipt.merchant ?? '',
    date: receipt.date ?? '',
    total: receipt.total ?? '',
    tax: receipt.tax ?? '',
    currency: receipt.currency ?? '',
    category: receipt.category,
    items: receipt.items,
    note: receipt.note ?? '',
  };
}
