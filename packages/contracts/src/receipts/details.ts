import Big from 'big.js';
import { z } from 'zod';
import { createSingleLineSchema } from '../common';
import { findCurrency } from './currencies';
import {
  AMOUNT_MAX_INTEGER_DIGITS,
  AMOUNT_MAX_LENGTH,
  EARLIEST_RECEIPT_DATE,
  LINE_ITEM_DESCRIPTION_LENGTH,
  LINE_ITEM_MAX_COUNT,
  MERCHANT_LENGTH,
  QUANTITY_MAX_DECIMALS,
} from './limits';
import { fitsDecimalCount, hasAmbiguousPoint, isDecimal } from './money';
import { findAmbiguousValues, parseAmount } from './parse-amount';
import { receiptCategorySchema } from './receipt';

/** The messages of this file's validation issues. The app has its own text for each. */
export const receiptIssueSchema = z.enum([
  'amount_required',
  'amount_ambiguous',
  'amount_invalid',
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

/** Accepts an amount as typed, and outputs a decimal string. */
function createAmountSchema(blankValue = ''): z.ZodString {
  return z
    .string()
    .trim()
    .max(AMOUNT_MAX_LENGTH, { error: ISSUES.amount_too_large, abort: true })
    .overwrite(text => parseAmount(text || blankValue) ?? text)
    .refine(text => text !== '', ISSUES.amount_required)
    .refine(text => isDecimal(text) || !findAmbiguousValues(text), ISSUES.amount_ambiguous)
    .refine(isDecimal, ISSUES.amount_invalid)
    .refine(
      checkDecimal(amount => amount.abs().lt(10 ** AMOUNT_MAX_INTEGER_DIGITS)),
      ISSUES.amount_too_large,
    );
}

const isPositive = checkDecimal(amount => amount.gt(0));
const isNotNegative = checkDecimal(amount => amount.gte(0));

export const lineItemInputSchema = z.object({
  description: createSingleLineSchema(LINE_ITEM_DESCRIPTION_LENGTH),
  quantity: createAmountSchema('1')
    .refine(isPositive, ISSUES.amount_not_positive)
    .refine(
      text => !isDecimal(text) || fitsDecimalCount(text, QUANTITY_MAX_DECIMALS),
      ISSUES.quantity_has_excess_decimals,
    ),
  amount: createAmountSchema(),
});

/** The rules that each field meets on its own. */
export const receiptFieldsSchema = z.object({
  merchant: createSingleLineSchema(MERCHANT_LENGTH),
  date: z.iso
    .date(ISSUES.date_required)
    .refine(date => date >= EARLIEST_RECEIPT_DATE, ISSUES.date_too_early),
  total: createAmountSchema().refine(isPositive, ISSUES.amount_not_positive),
  tax: createAmountSchema('0').refine(isNotNegative, ISSUES.tax_negative),
  currency: z.string().trim().toUpperCase().refine(findCurrency, ISSUES.currency_unknown),
  category: receiptCategorySchema,
  items: z.array(lineItemInputSchema).max(LINE_ITEM_MAX_COUNT),
});
export type ReceiptDetails = z.infer<typeof receiptFieldsSchema>;

function checkCurrencyDecimals(details: ReceiptDetails, context: z.RefinementCtx): void {
  const currency = findCurrency(details.currency);
  if (!currency) return;
  const amountFields = [
    { path: ['total'], amount: details.total },
    { path: ['tax'], amount: details.tax },
    ...details.items.map(({ amount }, index) => ({ path: ['items', index, 'amount'], amount })),
  ];
  for (const { path, amount } of amountFields.filter(field => isDecimal(field.amount))) {
    if (!fitsDecimalCount(amount, currency.decimalCount)) {
      context.addIssue({ code: 'custom', path, message: ISSUES.amount_has_excess_decimals });
    } else if (hasAmbiguousPoint(amount, currency)) {
      context.addIssue({ code: 'custom', path, message: ISSUES.amount_ambiguous });
    }
  }
}

/** Every rule for saving a receipt, except the one that needs today's date. */
export const receiptDetailsSchema = receiptFieldsSchema
  .superRefine(checkCurrencyDecimals)
  .refine(({ total, tax }) => !isDecimal(total) || !isDecimal(tax) || new Big(tax).lte(total), {
    path: ['tax'],
    error: ISSUES.tax_exceeds_total,
  });

/** Every rule for saving a receipt. `today` has the form `YYYY-MM-DD`. */
export function createReceiptSaveSchema(today: string): typeof receiptDetailsSchema {
  return receiptDetailsSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: ISSUES.date_in_future,
  });
}
