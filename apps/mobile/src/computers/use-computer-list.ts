import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  listComputersEndpoint,
  type ComputerList,
} from '@wardroom/contracts/computers';
import { useServices } from '../services/context';
import { computerQueryKeys } from './query-keys';
import { useComputerCache } from './use-computer-cache';

/**
 * Polls while the screen is focused and the app is in the foreground. Socket events do not change
 * `computers`, so read them through `useLatestComputers`.
 */
export function useComputerList(teamId: string): UseQueryResult<ComputerList> {
  const { api } = useServices();
  const cache = useComputerCache();
  return useQuery({
    queryKey: computerQueryKeys.getListKey(teamId),
    async queryFn() {
      const list = await api.request(listComputersEndpoint, { params: { teamId }, query: {} });
      cache.recordServerTime(list.serverTime);
      cache.mergeComputers(list.computers);
      return list;
    },
    enabled: useIsFocused(),
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
}
