import { z } from 'zod';
import { createTolerantEnumSchema, idSchema, timestampSchema } from '../common';
import { DECIMAL_PATTERN } from './money';

/**
 * A receipt is `uploading` until the app requests a read, which ends in `review` or `failed`. A save
 * moves it from any state to `confirmed`.
 */
export const RECEIPT_STATES = ['uploading', 'reading', 'review', 'confirmed', 'failed'] as const;

export const RECEIPT_CATEGORIES = ['travel', 'meals', 'supplies', 'software', 'other'] as const;
export const receiptCategorySchema = z.enum(RECEIPT_CATEGORIES);
export type ReceiptCategory = z.infer<typeof receiptCategorySchema>;

const decimalSchema = z.string().regex(DECIMAL_PATTERN);

const lineItemSchema = z.object({
  description: z.string(),
  quantity: decimalSchema,
  /** The line total. It is negative for a discount. */
  amount: decimalSchema,
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const receiptSchema = z.object({
  id: idSchema,
  /** The attachment id of page one. */
  imageId: idSchema,
  /** The attachment ids of every page's image, in order. */
  pageIds: z.array(idSchema),
  /** The attachment id of the PDF that the pages were rendered from. Null for a photo. */
  documentId: idSchema.nullable(),
  state: createTolerantEnumSchema(RECEIPT_STATES, 'review'),
  merchant: z.string().nullable(),
  /** A calendar date, without a time zone. */
  date: z.iso.date().nullable(),
  total: decimalSchema.nullable(),
  tax: decimalSchema.nullable(),
  currency: z.string().nullable(),
  category: createTolerantEnumSchema(RECEIPT_CATEGORIES, 'other'),
  items: z.array(lineItemSchema),
  note: z.string().nullable(),
  createdAt: timestampSchema,
  /** Orders the changes to one user's receipts. */
  sequence: z.int(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Only a save confirms a receipt, and a save requires these fields. */
export type ConfirmedReceipt = Receipt & Record<'date' | 'total' | 'tax' | 'currency', string>;

export function isConfirmed(receipt: Receipt): receipt is ConfirmedReceipt {
  return receipt.state === 'confirmed';
}
