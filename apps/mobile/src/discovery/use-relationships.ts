import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  getContactEndpoint,
  listChatRequestsEndpoint,
  listContactsEndpoint,
  type ChatRequestLists,
  type ContactDetails,
} from '@wardroom/contracts/discovery';
import { getExpiryIntervalMs } from '../api/expiry-interval';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';

export const discoveryQueryKeys = {
  /** What `contacts.updated` makes stale. */
  relationships: ['relationships'],
  contacts: ['relationships', 'contacts'],
  requests: ['relationships', 'requests'],
  blockedUsers: ['relationships', 'blocked-users'],
  bio: ['relationships', 'bio'],
  contactLink: ['relationships', 'contact-link'],
  getContactKey: (userId: string) => ['relationships', 'contact', userId],
  getLinkOwnerKey: (token: string) => ['contact-link-owner', token],
  searches: ['discover'],
  getSearchKey: (search: string) => ['discover', search],
} as const;

/** The returned function resolves when contacts, requests and blocks have been fetched again. */
export function useRefreshRelationships(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => refreshQueries(queryClient, discoveryQueryKeys.relationships);
}

export function useContacts(): UseQueryResult<PublicProfile[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.contacts,
    queryFn: () => api.request(listContactsEndpoint),
  });
}

export function useContactDetails(userId: string): UseQueryResult<ContactDetails> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.getContactKey(userId),
    queryFn: () => api.request(getContactEndpoint, { params: { userId } }),
  });
}

export function useRequests(): UseQueryResult<ChatRequestLists> {
  const { api, serverClock } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.requests,
    queryFn: () => api.request(listChatRequestsEndpoint),
    refetchInterval: ({ state: { data } }) =>
      getExpiryIntervalMs(data && [...data.incoming, ...data.outgoing], serverClock.now()),
  });
}

export function useIncomingRequestCount(): number {
  return useRequests().data?.incoming.length ?? 0;
}
