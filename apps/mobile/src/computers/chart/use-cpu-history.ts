import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  getCpuHistoryEndpoint,
  type CpuHistory,
  type CpuSample,
  type HistoryRange,
} from '@wardroom/contracts/computers';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';
import { useServerNow } from '../server-time';

interface CpuHistoryState {
  query: UseQueryResult<CpuHistory>;
  samples: CpuSample[];
  /** False for an old copy, which remains while the server or the provider cannot be reached. */
  isCurrent: boolean;
}

/** Exceeds the sum of the server's cache lifetime and the poll interval. */
const CURRENT_HISTORY_MAX_AGE_MS = 3 * MINUTE_MS;

export function useCpuHistory(
  computerId: string,
  range: HistoryRange,
  isEnabled: boolean,
): CpuHistoryState {
  const { api } = useServices();
  const nowMs = useServerNow(MINUTE_MS);
  const query = useQuery({
    queryKey: computerQueryKeys.getDetailKey(computerId, 'history', range),
    queryFn: () => api.request(getCpuHistoryEndpoint, { params: { computerId }, query: { range } }),
    enabled: isEnabled,
  });
  const { samples = [], fetchedAt } = query.data ?? {};
  const isCurrent =
    fetchedAt !== undefined && nowMs - Date.parse(fetchedAt) <= CURRENT_HISTORY_MAX_AGE_MS;
  return { query, samples, isCurrent };
}
