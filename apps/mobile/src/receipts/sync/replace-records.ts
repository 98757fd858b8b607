import type { Database, Model } from '@nozbe/watermelondb';
import { isConfirmed, sumAmounts, type Receipt } from '@wardroom/contracts/receipts';
import { fetchRecordsById, prepareUpsert } from '../../database/json-column';
import { getReceiptCollection, type ReceiptRecord } from '../../database/receipts/receipt-record';
import { getSubtotalCollection, type Subtotal } from '../../database/receipts/subtotal-record';
import { groupBy } from '../group-by';
import { createSubtotal } from '../subtotals';

function negateSubtotal(subtotal: Subtotal): Subtotal {
  return { ...subtotal, amount: `-${subtotal.amount}`, receiptCount: -subtotal.receiptCount };
}

function getSubtotalId({ month, category, currency }: Subtotal): string {
  return `${month}_${category}_${currency}`;
}

function addSubtotals(first: Subtotal, second: Subtotal): Subtotal {
  return {
    ...first,
    amount: sumAmounts([first.amount, second.amount]),
    receiptCount: first.receiptCount + second.receiptCount,
  };
}

function prepareReceiptOperations(
  database: Database,
  records: ReceiptRecord[],
  receipts: Receipt[],
): Model[] {
  const collection = getReceiptCollection(database);
  const recordsById = new Map(records.map(record => [record.id, record]));
  const receiptIds = new Set(receipts.map(receipt => receipt.id));
  return [
    ...receipts.flatMap(
      receipt => prepareUpsert(collection, recordsById.get(receipt.id), receipt.id, receipt) ?? [],
    ),
    ...records
      .filter(record => !receiptIds.has(record.id))
      .map(record => record.prepareDestroyPermanently()),
  ];
}

/**
 * Replaces `records` with `receipts`, matched by id: a record without a match is deleted, and a
 * receipt without one is created. The subtotals change in the same batch, so they always agree.
 */
export async function replaceRecords(
  database: Database,
  records: ReceiptRecord[],
  receipts: Receipt[],
): Promise<void> {
  const oldReceipts = records.map(record => record.value);
  const deltas = [
    ...oldReceipts.filter(isConfirmed).map(createSubtotal).map(negateSubtotal),
    ...receipts.filter(isConfirmed).map(createSubtotal),
  ];
  const deltasById = groupBy(deltas, getSubtotalId);
  const subtotals = getSubtotalCollection(database);
  const subtotalRecordsById = await fetchRecordsById(subtotals, [...deltasById.keys()]);

  const subtotalOperations = [...deltasById].flatMap(([id, group]) => {
    const record = subtotalRecordsById.get(id);
    const subtotal = (record ? [record.value, ...group] : group).reduce(addSubtotals);
    if (subtotal.receiptCount === 0) return record?.prepareDestroyPermanently() ?? [];
    return prepareUpsert(subtotals, record, id, subtotal) ?? [];
  });
  await database.batch([
    ...subtotalOperations,
    ...prepareReceiptOperations(database, records, receipts),
  ]);
}
