import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { discoverProfilesEndpoint } from '@wardroom/contracts/discovery';
import { useIsOnline } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import { discoveryQueryKeys } from '../query-keys';

export function useDiscover(search: string): UseInfiniteQueryResult<PublicProfile[]> {
  const { api } = useServices();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: discoveryQueryKeys.getSearchKey(search),
    queryFn: ({ pageParam: cursor }) =>
      api.request(discoverProfilesEndpoint, { query: { search, cursor } }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.profiles),
    // Offline, no result would replace the previous search's.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
