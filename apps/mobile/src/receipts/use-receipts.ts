import { Q } from '@nozbe/watermelondb';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useMemo } from 'react';
import {
  getReceiptCollection,
  queryReceipts,
  type ReceiptQueryOptions,
} from '../database/receipts/receipt-record';
import { getSubtotalCollection, type Subtotal } from '../database/receipts/subtotal-record';
import { useQueryValues } from '../database/use-query-values';
import { useServices } from '../services/context';

// Each hook returns undefined until its first read of the local database.

export function useReceipts(options: ReceiptQueryOptions): Receipt[] | undefined {
  const { database } = useServices();
  const { isConfirmed, month, category, searchText, limit } = options;
  const { from, to } = options.range ?? {};
  const query = useMemo(() => {
    const range = from && to ? { from, to } : undefined;
    return queryReceipts(database, { isConfirmed, month, range, category, searchText, limit });
  }, [database, isConfirmed, month, from, to, category, searchText, limit]);
  return useQueryValues<Receipt>(query);
}

/** Null when there is no such receipt. */
export function useReceipt(receiptId: string): Receipt | null | undefined {
  const { database } = useServices();
  const query = useMemo(
    () => getReceiptCollection(database).query(Q.where('id', receiptId)),
    [database, receiptId],
  );
  const matches = useQueryValues<Receipt>(query);
  return matches && (matches[0] ?? null);
}

export function useSubtotals(): Subtotal[] | undefined {
  const { database } = useServices();
  const query = useMemo(() => getSubtotalCollection(database).query(), [database]);
  return useQueryValues<Subtotal>(query);
}
