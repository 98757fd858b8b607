import { Q, type Model, type Query } from '@nozbe/watermelondb';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useEffect, useMemo, useState } from 'react';
import { subscribeToValues } from '../database/json-column';
import { getReceiptCollection, queryReceipts } from '../database/receipts/receipt-record';
import { getSubtotalCollection } from '../database/receipts/subtotal-record';
import { useServices } from '../services/context';
import type { ReceiptFilter } from './receipt-filter';
import type { Subtotal } from './subtotals';

// Each hook returns undefined until its first read of the local database.

function useQueryValues<Value>(
  query: Pick<Query<Model & { value: Value }>, 'observeWithColumns'>,
): Value[] | undefined {
  const [values, setValues] = useState<Value[]>();
  useEffect(() => subscribeToValues(query, setValues), [query]);
  return values;
}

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
