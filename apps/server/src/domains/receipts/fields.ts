import { applyCurrencyScale } from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';
import { z } from 'zod';

/** The stored form of the fields that a user or the model supplies. An unknown field is null. */
export const storedFieldsSchema = z.object({
  merchant: z.string().nullable().default(null),
  date: z.string().nullable().default(null),
  total: z.string().nullable().default(null),
  tax: z.string().nullable().default(null),
  currency: z.string().nullable().default(null),
  category: z.enum(['travel', 'meals', 'supplies', 'software', 'other']).default('other'),
  items: z
    .array(z.object({ description: z.string(), quantity: z.string(), amount: z.string() }))
    .default([]),
  note: z.string().nullable().default(null),
});
export type ReceiptFields = z.infer<typeof storedFieldsSchema>;

/** Today's date in the time zone that is furthest ahead, so that no user's today is in the future. */
export function getLatestCalendarDate(now: Date): string {
  return DateTime.fromJSDate(now, { zone: 'UTC+14' }).toFormat('yyyy-MM-dd');
}

/** Writes amounts with their currency's decimals, and blank text as null. */
export function normalizeFields(fields: ReceiptFields): ReceiptFields {
  const scaleAmount = (amount: string): string =>
    fields.currency ? applyCurrencyScale(amount, fields.currency) : amount;
  return {
    ...fields,
    merchant: fields.merchant || null,
    note: fields.note || null,
    total: fields.total && scaleAmount(fields.total),
    tax: fields.tax && scaleAmount(fields.tax),
    items: fields.items.map(item => ({ ...item, amount: scaleAmount(item.amount) })),
  };
}
