import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import type { Preference } from '../../database/preferences';
import { usePreference } from '../../services/use-preference';
import { useServices } from '../../services/context';
import { syncReceipts, upgradeStoredReceipts } from './receipt-store';

/** `dataUpdatedAt` is the time of the last complete sync on this device, or 0 before the first. */
export type ReceiptSync = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isError' | 'isFetching' | 'refetch'
>;

const LAST_SYNC_TIME: Preference<number> = {
  key: 'receipts.lastSyncTimeMs',
  schema: z.number(),
  defaultValue: 0,
};

/** The status of the sync. The receipts themselves are in the local database. */
export function useReceiptSync(): ReceiptSync {
  const services = useServices();
  const [lastSyncTimeMs = 0, setLastSyncTimeMs] = usePreference(LAST_SYNC_TIME);
  const { error, isError, isFetching, refetch } = useQuery({
    queryKey: ['receipts', 'sync'],
    async queryFn({ signal }) {
      // The sync must not read its cursor before the upgrade has reset it.
      await upgradeStoredReceipts(services);
      await syncReceipts(services, signal);
      setLastSyncTimeMs(services.capabilities.clock.now());
      return null;
    },
    // Without data, `refetch` would join a sync in flight, which may predate the announced change.
    initialData: null,
  });
  return { dataUpdatedAt: lastSyncTimeMs, error, isError, isFetching, refetch };
}
