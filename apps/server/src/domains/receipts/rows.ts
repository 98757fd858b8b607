import type { LineItem, Receipt } from '@wardroom/contracts/receipts';
import { and, eq, sql } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow, matchAnyId } from '../../infrastructure/database/rows';
import { receiptLineItems, receipts, type ReceiptRow } from './tables';

export interface ReceiptKey {
  ownerId: string;
  receiptId: string;
}

/** `items`, when present, replaces the receipt's line items. */
type ReceiptUpdate = Partial<ReceiptRow> & { sequence: number; items?: LineItem[] };

/** An account's purge takes no sequence number, so only this lock keeps it from deleting the row. */
export async function lockReceipt(
  transaction: Executor,
  { ownerId, receiptId }: ReceiptKey,
): Promise<ReceiptRow> {
  const [row] = await transaction
    .select()
    .from(receipts)
    .where(and(eq(receipts.id, receiptId), eq(receipts.ownerId, ownerId)))
    .for('no key update');
  if (!row) throw new AppError('not_found', `receipt ${receiptId} does not exist`);
  return row;
}

/** Converts rows to the API's form, with their line items. */
export async function loadReceipts(executor: Executor, rows: ReceiptRow[]): Promise<Receipt[]> {
  const { receiptId, description, quantity, amount, position } = receiptLineItems;
  const receiptIds = rows.map(row => row.id);
  // The casts keep the amounts as decimal strings.
  const items = sql<LineItem[]>`json_agg(json_build_object(
    'description', ${description}, 'quantity', ${quantity}::text, 'amount', ${amount}::text
  ) ORDER BY ${position})`;
  const itemRows = await executor
    .select({ receiptId, items })
    .from(receiptLineItems)
    .where(matchAnyId(receiptId, receiptIds))
    .groupBy(receiptId);
  const itemsByReceiptId = new Map(itemRows.map(row => [row.receiptId, row.items]));
  return rows.map(({ ownerId, readStartedAt, createdAt, ...fields }) => ({
    ...fields,
    items: itemsByReceiptId.get(fields.id) ?? [],
    createdAt: createdAt.toISOString(),
  }));
}

export function loadReceipt(executor: Executor, row: ReceiptRow): Promise<Receipt> {
  return loadReceipts(executor, [row]).then(getFirstRow);
}

async function replaceLineItems(
  transaction: Executor,
  receiptId: string,
  items: LineItem[],
): Promise<void> {
  await transaction.delete(receiptLineItems).where(eq(receiptLineItems.receiptId, receiptId));
  if (items.length === 0) return;
  await transaction
    .insert(receiptLineItems)
    .values(items.map((item, position) => ({ ...item, receiptId, position })));
}

export async function updateReceipt(
  transaction: Executor,
  receiptId: string,
  { items, ...columns }: ReceiptUpdate,
): Promise<Receipt> {
  if (items) await replaceLineItems(transaction, receiptId, items);
  const row = await transaction
    .update(receipts)
    .set(columns)
    .where(eq(receipts.id, receiptId))
    .returning()
    .then(getFirstRow);
  return loadReceipt(transaction, row);
}
