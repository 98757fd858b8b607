import { Q } from '@nozbe/watermelondb';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useMemo } from 'react';
import { getReceiptCollection, queryReceipts } from '../database/receipts/receipt-record';
import { getSubtotalCollection } from '../database/receipts/subtotal-record';
import { useQueryValues } from '../database/use-query-values';
import { useServices } from '../services/context';
import type { ReceiptFilter } from './receipt-filter';
import type { Subtotal } from './subtotals';

// Each hook returns undefined until its first read of the local database.

export function useNewestReceipts(
  limit: number,
  { month, category }: Partial<ReceiptFilter> = {},
): Receipt[] | undefined {
  const { database } = useServices();
  const query = useMemo(
    () => queryReceipts(database, { month, category, limit }),
    [database, month, category, limit],
  );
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
