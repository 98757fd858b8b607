import { receiptsChangedEvent } from '@wardroom/contracts/receipts';
import { useEffect, useReducer, useState, type ReactElement, type ReactNode } from 'react';
import { useRefreshOnReconnect, useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';
import { ReceiptFilterContext, type ReceiptFilter } from './receipt-filter';
import { ScanQueue } from './scan/scan-queue';
import { ScanQueueContext } from './scan/use-scans';
import { prefetchImages } from './sync/prefetch-images';
import { upgradeStoredReceipts } from './sync/receipt-store';
import { useReceiptSync } from './sync/use-receipt-sync';

const DEFAULT_FILTER: ReceiptFilter = { month: null, category: null, currency: null };

function mergeFilter(filter: ReceiptFilter, update: Partial<ReceiptFilter>): ReceiptFilter {
  return { ...filter, ...update };
}

/** Keeps receipts and their images on the phone, whether or not their tab has been opened. */
function BackgroundSync(): null {
  const services = useServices();
  const { refetch, dataUpdatedAt } = useReceiptSync();
  const [connectionCount, setConnectionCount] = useState(0);
  useSocketReady(() => setConnectionCount(count => count + 1));
  useRefreshOnReconnect(() => void refetch());
  useSocketEvent(receiptsChangedEvent, () => void refetch());

  useEffect(() => {
    const controller = new AbortController();
    prefetchImages(services, controller.signal).catch(services.capabilities.reportError);
    return () => controller.abort();
  }, [services, dataUpdatedAt, connectionCount]);
  return null;
}

export function ReceiptsProvider({ children }: { children: ReactNode }): ReactElement {
  const filterState = useReducer(mergeFilter, DEFAULT_FILTER);
  const services = useServices();
  const [scanQueue] = useState(() => new ScanQueue(services));
  useSocketReady(() =>
    scanQueue.retryScansWithError('network_error', 'rate_limited', 'internal_error'),
  );
  useEffect(() => {
    // The sync also upgrades, but it does not run offline.
    upgradeStoredReceipts(services).catch(services.capabilities.reportError);
    scanQueue.resumeStoredScans().catch(services.capabilities.reportError);
    return () => scanQueue.abortScans();
  }, [services, scanQueue]);

  return (
    <ReceiptFilterContext value={filterState}>
      <BackgroundSync />
      <ScanQueueContext value={scanQueue}>{children}</ScanQueueContext>
    </ReceiptFilterContext>
  );
}
