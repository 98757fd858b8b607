import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listActivityEndpoint, type ActivityEntry } from '@wardroom/contracts/computers';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';

/** The entries of all fetched pages, newest first. */
export function useActivity(computerId: string): UseInfiniteQueryResult<ActivityEntry[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: computerQueryKeys.getDetailKey(computerId, 'activity'),
    queryFn: ({ pageParam }) =>
      api.request(listActivityEndpoint, { params: { computerId }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.activity),
    enabled: useIsFocused(),
  });
}
