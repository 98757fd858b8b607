import {
  Q,
  tableSchema,
  type Collection,
  type ColumnSchema,
  type Database,
  type Query,
} from '@nozbe/watermelondb';
import { addColumns } from '@nozbe/watermelondb/Schema/migrations';
import type { DateRange, Receipt, ReceiptCategory } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { getCalendarDate, getMonth } from '../../i18n/calendar-dates';
import { JSON_COLUMN, JsonRecord, type QueryColumns } from '../json-column';
import { createSearchText, matchSearchText } from './receipt-search';

export interface ReceiptQueryOptions {
  isConfirmed?: boolean;
  month?: string | null;
  range?: DateRange;
  category?: ReceiptCategory | null;
  searchText?: string;
  limit?: number;
}

export const storedCategorySchema = z.enum(['travel', 'meals', 'supplies', 'software', 'other']);

const storedReceiptSchema = z
  .object({
    id: z.string(),
    imageId: z.string(),
    pageIds: z.array(z.string()).optional(),
    documentId: z.string().nullable().default(null),
    state: z.enum(['uploading', 'reading', 'review', 'confirmed', 'failed']),
    merchant: z.string().nullable(),
    date: z.string().nullable(),
    total: z.string().nullable(),
    tax: z.string().nullable(),
    currency: z.string().nullable(),
    category: storedCategorySchema,
    items: z.array(z.object({ description: z.string(), quantity: z.string(), amount: z.string() })),
    note: z.string().nullable().default(null),
    createdAt: z.string(),
    sequence: z.number(),
  })
  .transform(receipt => ({ ...receipt, pageIds: receipt.pageIds ?? [receipt.imageId] }));

/** Null in the rows that version 1 stored, until `upgradeStoredReceipts` has run. */
const VERSION_2_COLUMNS: ColumnSchema[] = [
  { name: 'state', type: 'string', isOptional: true, isIndexed: true },
  { name: 'search_text', type: 'string', isOptional: true },
];

const DRAFT_STATES = ['uploading', 'reading', 'review', 'failed'];

export const receiptsTable = tableSchema({
  name: 'receipts',
  columns: [
    { name: 'sort_key', type: 'string', isIndexed: true },
    { name: 'month', type: 'string', isIndexed: true },
    { name: 'category', type: 'string' },
    { name: JSON_COLUMN, type: 'string' },
    ...VERSION_2_COLUMNS,
  ],
});

export const receiptVersion2Steps = [
  addColumns({ table: receiptsTable.name, columns: VERSION_2_COLUMNS }),
];

/** A receipt that has no date yet is listed under the day of its scan. */
export function getListDate(receipt: Receipt): string {
  return receipt.date ?? getCalendarDate(Date.parse(receipt.createdAt));
}

export class ReceiptRecord extends JsonRecord<Receipt> {
  static override table = receiptsTable.name;
  protected readonly valueSchema = storedReceiptSchema;

  protected override getQueryColumns(receipt: Receipt): QueryColumns {
    const date = getListDate(receipt);
    return {
      sort_key: `${date} ${receipt.createdAt}`,
      month: getMonth(date),
      category: receipt.category,
      state: receipt.state,
      search_text: createSearchText(receipt),
    };
  }
}

export function getReceiptCollection(database: Database): Collection<ReceiptRecord> {
  return database.get<ReceiptRecord>(ReceiptRecord.table);
}

/** Newest first. */
export function queryReceipts(
  database: Database,
  { isConfirmed, month, range, category, searchText, limit }: ReceiptQueryOptions,
): Query<ReceiptRecord> {
  const clauses: Q.Clause[] = [Q.sortBy('sort_key', Q.desc)];
  // An equality would make SQLite use the index on `state`, and then sort nearly every row.
  if (isConfirmed) clauses.push(Q.where('state', Q.notIn(DRAFT_STATES)));
  if (isConfirmed === false) clauses.push(Q.where('state', Q.oneOf(DRAFT_STATES)));
  if (month) clauses.push(Q.where('month', month));
  // A key continues after its date with a space, which sorts before `~`.
  if (range)
    clauses.push(Q.where('sort_key', Q.gte(range.from)), Q.where('sort_key', Q.lt(`${range.to}~`)));
  if (category) clauses.push(Q.where('category', category));
  if (searchText) clauses.push(...matchSearchText(searchText));
  if (limit) clauses.push(Q.take(limit));
  return getReceiptCollection(database).query(clauses);
}
