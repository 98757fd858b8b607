import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  listComputersEndpoint,
  type ComputerList,
} from '@wardroom/contracts/computers';
import { useServices } from '../services/context';
import { useStore } from '../state/store';
import { computerQueryKeys } from './query-keys';
import { useComputerCache } from './use-computer-cache';

/** Polls while the screen is focused. TanStack Query pauses the interval in the background. */
export function useComputerList(teamId: string): UseQueryResult<ComputerList> {
  const { api } = useServices();
  const cache = useComputerCache();
  const computersById = useStore(cache.computersById);
  return useQuery({
    queryKey: computerQueryKeys.getListKey(teamId),
    async queryFn() {
      const list = await api.request(listComputersEndpoint, { params: { teamId }, query: {} });
      cache.recordServerTime(list.serverTime);
      cache.mergeComputers(list.computers);
      return list;
    },
    select: list => ({
      ...list,
      computers: list.computers.map(computer => computersById.get(computer.id) ?? computer),
    }),
    enabled: useIsFocused(),
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  });
}
