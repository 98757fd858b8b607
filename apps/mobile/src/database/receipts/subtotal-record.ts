import { Model, tableSchema, type Collection, type Database } from '@nozbe/watermelondb';
import { subtotalSchema, type Subtotal } from '../../receipts/subtotals';
import { createJsonColumn, JSON_COLUMN } from '../json-column';

/** Derived from `receipts`, so that showing totals does not load every receipt. */
export const subtotalsTable = tableSchema({
  name: 'receipt_subtotals',
  columns: [{ name: JSON_COLUMN, type: 'string' }],
});

const jsonColumn = createJsonColumn(subtotalSchema);

export class SubtotalRecord extends Model {
  static override table = subtotalsTable.name;

  get value(): Subtotal {
    return jsonColumn.readValue(this);
  }

  set value(subtotal: Subtotal) {
    jsonColumn.writeValue(this, subtotal);
  }
}

export function getSubtotalCollection(database: Database): Collection<SubtotalRecord> {
  return database.get<SubtotalRecord>(SubtotalRecord.table);
}
