import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  getContactEndpoint,
  listContactsEndpoint,
  type ContactDetails,
} from '@wardroom/contracts/discovery';
import { useServices } from '../services/context';
import { discoveryQueryKeys } from './query-keys';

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
