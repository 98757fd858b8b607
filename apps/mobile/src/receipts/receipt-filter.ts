import type { ReceiptCategory } from '@wardroom/contracts/receipts';
import { createContext, use } from 'react';

export interface ReceiptFilter {
  /** Null lists every month. */
  month: string | null;
  /** Null lists every category. */
  category: ReceiptCategory | null;
  /** The currency of the totals. Null selects the most used one. */
  currency: string | null;
}

type ReceiptFilterState = [ReceiptFilter, (update: Partial<ReceiptFilter>) => void];

export const ReceiptFilterContext = createContext<ReceiptFilterState | null>(null);

/** The Receipts tab's filter. It lives above the navigator, because a save also changes it. */
export function useReceiptFilter(): ReceiptFilterState {
  const filterState = use(ReceiptFilterContext);
  if (!filterState) throw new Error('useReceiptFilter requires a ReceiptsProvider');
  return filterState;
}
