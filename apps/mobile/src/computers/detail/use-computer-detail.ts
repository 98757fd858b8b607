import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  getComputerEndpoint,
  type ActivityEntry,
  type ComputerDetail,
  type ComputerList,
} from '@wardroom/contracts/computers';
import type { Team } from '@wardroom/contracts/teams';
import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { teamQueryKeys } from '../../teams/query-keys';
import type { ComputerCache } from '../cache';
import { computerQueryKeys } from '../query-keys';
import { useComputerCache } from '../use-computer-cache';
import { useLatestComputer } from '../use-latest-computers';

export interface CachedDetail extends Omit<ComputerDetail, 'activity'> {
  /** Undefined until the first response. */
  activity?: ActivityEntry[];
}

/** Its data is null when the computer does not exist or the user may not see it. */
export function createDetailQuery(
  api: ApiClient,
  cache: ComputerCache,
  computerId: string,
): { queryKey: string[]; queryFn: () => Promise<CachedDetail | null> } {
  return {
    queryKey: computerQueryKeys.getDetailKey(computerId),
    async queryFn() {
      try {
        const params = { computerId };
        const detail = await api.request(getComputerEndpoint, { params, query: {} });
        cache.recordServerTime(detail.serverTime);
        cache.mergeComputers([detail.computer]);
        return detail;
      } catch (error) {
        // A deep link can carry a malformed id.
        if (hasErrorCode(error, 'not_found', 'invalid_request')) return null;
        throw error;
      }
    },
  };
}

function findDetailInLists(queryClient: QueryClient, computerId: string): CachedDetail | undefined {
  for (const team of queryClient.getQueryData<Team[]>(teamQueryKeys.list) ?? []) {
    const list = queryClient.getQueryData<ComputerList>(computerQueryKeys.getListKey(team.id));
    const computer = list?.computers.find(({ id }) => id === computerId);
    if (!list?.link || !computer) continue;
    const { link, role, serverTime } = list;
    return { computer, link, role, serverTime, teamName: team.name };
  }
  return undefined;
}

/** Uses the cached list until a newer response arrives, so the screen opens at once, also offline. */
export function useComputerDetail(computerId: string): UseQueryResult<CachedDetail | null> {
  const { api, queryClient } = useServices();
  const cache = useComputerCache();
  const computer = useLatestComputer(computerId);
  const listedDetail = findDetailInLists(queryClient, computerId);

  function selectNewestValues(detail: CachedDetail | null): CachedDetail | null {
    if (!detail) return null;
    const isListNewer = listedDetail && listedDetail.serverTime > detail.serverTime;
    return { ...detail, ...(isListNewer && listedDetail), computer: computer ?? detail.computer };
  }

  return useQuery({
    ...createDetailQuery(api, cache, computerId),
    initialData: listedDetail,
    select: selectNewestValues,
    enabled: useIsFocused(),
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
}
