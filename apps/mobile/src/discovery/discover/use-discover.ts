import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { DISCOVER_SEARCH_LENGTH, discoverProfilesEndpoint } from '@wardroom/contracts/discovery';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import { discoveryQueryKeys } from '../use-relationships';

const SEARCH_DEBOUNCE_MS = 250;

/** `text` once typing pauses, trimmed and cut to the length that the server accepts. */
export function useDebouncedSearch(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return Array.from(debouncedText.trim()).slice(0, DISCOVER_SEARCH_LENGTH.max).join('');
}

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
