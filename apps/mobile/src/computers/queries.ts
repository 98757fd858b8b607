import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  listComputersEndpoint,
  type ComputerDetail,
  type ComputerList,
  type CpuHistory,
} from '@wardroom/contracts/computers';
import type { Team } from '@wardroom/contracts/teams';
import type { ApiClient } from '../api/api-client';
import { useServices } from '../services/context';
import { teamQueryKeys } from '../teams/query-keys';
import { computerQueryKeys, type ComputerCache } from './cache';
import { useComputerCache } from './use-computer-cache';

interface Query<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  placeholderData?: UseQueryOptions<Data>['placeholderData'];
}

export function createDetailQuery(
  api: ApiClient,
  cache: ComputerCache,
  computerId: string,
): Query<ComputerDetail> {
  return {
    queryKey: computerQueryKeys.getDetailKey(computerId),
    async queryFn() {
      const detail = await api.request(getComputerEndpoint, { params: { computerId }, query: {} });
      cache.recordServerTime(detail.serverTime);
      return { ...detail, computer: cache.mergeComputer(detail.computer) };
    },
  };
}

/** Polls while the screen is focused. TanStack Query pauses the interval in the background. */
function usePolledQuery<Data>(query: Query<Data>): UseQueryResult<Data> {
  return useQuery({
    ...query,
    enabled: useIsFocused(),
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
}

export function useComputerList(teamId: string): UseQueryResult<ComputerList> {
  const { api } = useServices();
  const cache = useComputerCache();
  return usePolledQuery({
    queryKey: computerQueryKeys.getListKey(teamId),
    async queryFn() {
      const list = await api.request(listComputersEndpoint, { params: { teamId }, query: {} });
      cache.recordServerTime(list.serverTime);
      return { ...list, computers: list.computers.map(cache.mergeComputer) };
    },
  });
}

/** Everything of a detail but its activity, so that the screen opens at once and also offline. */
function buildDetailFromList(
  queryClient: QueryClient,
  computerId: string,
): ComputerDetail | undefined {
  for (const team of queryClient.getQueryData<Team[]>(teamQueryKeys.list) ?? []) {
    const list = queryClient.getQueryData<ComputerList>(computerQueryKeys.getListKey(team.id));
    const computer = list?.computers.find(({ id }) => id === computerId);
    if (!list?.link || !computer) continue;
    const { link, role, serverTime } = list;
    return { computer, link, role, serverTime, teamName: team.name, activity: [] };
  }
  return undefined;
}

export function useComputerDetail(computerId: string): UseQueryResult<ComputerDetail> {
  const { api, queryClient } = useServices();
  return usePolledQuery({
    ...createDetailQuery(api, useComputerCache(), computerId),
    placeholderData: () => buildDetailFromList(queryClient, computerId),
  });
}

export function useCpuHistory(computerId: string, isEnabled: boolean): UseQueryResult<CpuHistory> {
  const { api } = useServices();
  return useQuery({
    queryKey: computerQueryKeys.getHistoryKey(computerId),
    queryFn: () => api.request(getCpuHistoryEndpoint, { params: { computerId } }),
    enabled: isEnabled,
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
}
