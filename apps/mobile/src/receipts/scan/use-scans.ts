import type { Receipt } from '@wardroom/contracts/receipts';
import { createContext, use, useMemo } from 'react';
import { useStoreSelector } from '../../state/use-store-selector';
import { useReceipts } from '../use-receipts';
import type { Scan, ScanQueue } from './scan-queue';

/** An entry under "To review". */
export interface ReceiptDraft {
  receiptId: string;
  /** Undefined until the upload has created it. */
  receipt?: Receipt;
  status: 'uploading' | 'uploadFailed' | 'reading' | 'ready';
}

export const ScanQueueContext = createContext<ScanQueue | null>(null);

export function useScanQueue(): ScanQueue {
  const scanQueue = use(ScanQueueContext);
  if (!scanQueue) throw new Error('useScanQueue requires a ReceiptsProvider');
  return scanQueue;
}

export function useScan(receiptId: string): Scan | undefined {
  return useStoreSelector(useScanQueue().scans, scans =>
    scans.find(scan => scan.receiptId === receiptId),
  );
}

function getScanStatus({ step, error }: Scan): ReceiptDraft['status'] {
  if (!error) return step;
  return step === 'uploading' ? 'uploadFailed' : 'ready';
}

/** The unconfirmed receipts, oldest first, then the files that are not receipts yet. */
export function useReceiptDrafts(): ReceiptDraft[] | undefined {
  const receipts = useReceipts({ isConfirmed: false });
  const scanDrafts = useStoreSelector(useScanQueue().scans, scans =>
    scans.map(scan => ({ receiptId: scan.receiptId, status: getScanStatus(scan) })),
  );
  return useMemo(() => {
    if (!receipts) return undefined;
    const oldestFirst = [...receipts].sort((first, second) =>
      first.createdAt < second.createdAt ? -1 : 1,
    );
    const draftsById = new Map<string, ReceiptDraft>();
    for (const receipt of oldestFirst) {
      const status = receipt.state === 'reading' ? 'reading' : 'ready';
      draftsById.set(receipt.id, { receiptId: receipt.id, receipt, status });
    }
    for (const draft of scanDrafts.filter(({ status }) => status !== 'ready')) {
      draftsById.set(draft.receiptId, { ...draftsById.get(draft.receiptId), ...draft });
    }
    return [...draftsById.values()];
  }, [receipts, scanDrafts]);
}
