import { tableSchema, type Collection, type Database } from '@nozbe/watermelondb';
import { z } from 'zod';
import { JSON_COLUMN, JsonRecord } from '../json-column';
import { storedCategorySchema } from './receipt-record';

/** The sum of the confirmed receipts that share a month, a category and a currency. */
const subtotalSchema = z.object({
  month: z.string(),
  category: storedCategorySchema,
  currency: z.string(),
  amount: z.string(),
  receiptCount: z.int(),
});
export type Subtotal = z.infer<typeof subtotalSchema>;

/** Derived from `receipts`, so that showing totals does not load every receipt. */
export const subtotalsTable = tableSchema({
  name: 'receipt_subtotals',
  columns: [{ name: JSON_COLUMN, type: 'string' }],
});

export class SubtotalRecord extends JsonRecord<Subtotal> {
  static override table = subtotalsTable.name;
  protected readonly valueSchema = subtotalSchema;
}

export function getSubtotalCollection(database: Database): Collection<SubtotalRecord> {
  return database.get<SubtotalRecord>(SubtotalRecord.table);
}
