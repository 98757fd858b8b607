import { Q, tableSchema, type Collection, type Database, type Query } from '@nozbe/watermelondb';
import type { Receipt, ReceiptCategory } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { getListDate, getMonth } from '../../receipts/dates';
import { JSON_COLUMN, JsonRecord, type QueryColumns } from '../json-column';

interface ReceiptQueryOptions {
  month?: string | null;
  category?: ReceiptCategory | null;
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

export const receiptsTable = tableSchema({
  name: 'receipts',
  columns: [
    { name: 'sort_key', type: 'string', isIndexed: true },
    { name: 'month', type: 'string', isIndexed: true },
    { name: 'category', type: 'string' },
    { name: JSON_COLUMN, type: 'string' },
  ],
});

export class ReceiptRecord extends JsonRecord<Receipt> {
  static override table = receiptsTable.name;
  protected readonly valueSchema = storedReceiptSchema;

  protected override getQueryColumns(receipt: Receipt): QueryColumns {
    const date = getListDate(receipt);
    return {
      sort_key: `${date} ${receipt.createdAt}`,
      month: getMonth(date),
      category: receipt.category,
    };
  }
}

export function getReceiptCollection(database: Database): Collection<ReceiptRecord> {
  return database.get<ReceiptRecord>(ReceiptRecord.table);
}

/** Newest first. */
export function queryReceipts(
  database: Database,
  { month, category, limit }: ReceiptQueryOptions,
): Query<ReceiptRecord> {
  const clauses: Q.Clause[] = [Q.sortBy('sort_key', Q.desc)];
  if (month) clauses.push(Q.where('month', month));
  if (category) clauses.push(Q.where('category', category));
  if (limit) clauses.push(Q.take(limit));
  return getReceiptCollection(database).query(clauses);
}
