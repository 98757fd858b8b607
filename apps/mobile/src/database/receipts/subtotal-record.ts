import { tableSchema, type Collection, type Database } from '@nozbe/watermelondb';
import { subtotalSchema, type Subtotal } from '../../receipts/subtotals';
import { JSON_COLUMN, JsonRecord } from '../json-column';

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
