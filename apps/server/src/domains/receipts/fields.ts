import { applyCurrencyScale, type Receipt } from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';

/** The receipt fields that a user or the model supplies. An unknown field is null. */
export type ReceiptFields = Pick<
  Receipt,
  'merchant' | 'date' | 'total' | 'tax' | 'currency' | 'category' | 'items'
>;

/** Today's date in the time zone that is furthest ahead, so that no user's today is in the future. */
export function getLatestCalendarDate(now: Date): string {
  return DateTime.fromJSDate(now, { zone: 'UTC+14' }).toFormat('yyyy-MM-dd');
}

/** Writes amounts with their currency's decimals, and a blank merchant as null. */
export function normalizeFields(fields: ReceiptFields): ReceiptFields {
  const scaleAmount = (amount: string): string =>
    fields.currency ? applyCurrencyScale(amount, fields.currency) : amount;
  return {
    ...fields,
    merchant: fields.merchant || null,
    total: fields.total && scaleAmount(fields.total),
    tax: fields.tax && scaleAmount(fields.tax),
    items: fields.items.map(item => ({ ...item, amount: scaleAmount(item.amount) })),
  };
}
