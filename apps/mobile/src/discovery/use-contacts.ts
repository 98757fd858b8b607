import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { listContactsEndpoint } from '@wardroom/contracts/discovery';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { discoveryQueryKeys } from './query-keys';

export function useContacts(): UseQueryResult<PublicProfile[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.contacts,
    queryFn: () => api.request(listContactsEndpoint),
  });
}

/** The returned function resolves when contacts, requests and blocks have been fetched again. */
export function useRefreshRelationships(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => refreshQueries(queryClient, discoveryQueryKeys.relationships);
}
