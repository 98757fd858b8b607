import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  COMPUTER_POLL_INTERVAL_MS,
  getCpuHistoryEndpoint,
  type CpuHistory,
  type CpuSample,
} from '@wardroom/contracts/computers';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';
import { useServerNow } from '../server-time';
import { isSampleNear } from './cpu-statistics';

interface CpuHistoryState {
  query: UseQueryResult<CpuHistory>;
  samples: CpuSample[];
  /** False for an old copy, which the server returns when it cannot get one from the provider. */
  isCurrent: boolean;
}

export function useCpuHistory(computerId: string, isEnabled: boolean): CpuHistoryState {
  const { api } = useServices();
  const query = useQuery({
    queryKey: computerQueryKeys.getHistoryKey(computerId),
    queryFn: () => api.request(getCpuHistoryEndpoint, { params: { computerId }, query: {} }),
    enabled: isEnabled,
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
  const samples = query.data?.samples ?? [];
  return { query, samples, isCurrent: isSampleNear(samples.at(-1), useServerNow(MINUTE_MS)) };
}
