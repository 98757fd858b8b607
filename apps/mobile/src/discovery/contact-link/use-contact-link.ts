import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  ensureContactLinkEndpoint,
  lookUpContactLinkEndpoint,
  revokeContactLinkEndpoint,
  type ContactLink,
  type ProfileWithBio,
} from '@wardroom/contracts/discovery';
import { useServices } from '../../services/context';
import { discoveryQueryKeys } from '../use-relationships';

export function useOwnContactLink(): UseQueryResult<ContactLink> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.contactLink,
    queryFn: () => api.request(ensureContactLinkEndpoint),
  });
}

export function useResetContactLink(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.request(revokeContactLinkEndpoint),
    // A refresh would leave the revoked link on screen if the next request failed.
    onSuccess: () => void queryClient.resetQueries({ queryKey: discoveryQueryKeys.contactLink }),
  });
}

export function useLinkOwner(token: string): UseQueryResult<ProfileWithBio> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.getLinkOwnerKey(token),
    queryFn: () => api.request(lookUpContactLinkEndpoint, { body: { token } }),
  });
}
