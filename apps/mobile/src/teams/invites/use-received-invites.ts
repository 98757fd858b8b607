import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listReceivedInvitesEndpoint,
  lookUpInviteEndpoint,
  type ReceivedInvite,
} from '@wardroom/contracts/teams';
import { getExpiryIntervalMs } from '../../api/expiry-interval';
import { useServices } from '../../services/context';
import { teamQueryKeys } from '../use-teams';

export function useReceivedInvites(): UseQueryResult<ReceivedInvite[]> {
  const { api, serverClock } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.receivedInvites,
    queryFn: () => api.request(listReceivedInvitesEndpoint),
    refetchInterval: ({ state }) => getExpiryIntervalMs(state.data, serverClock.now()),
  });
}

export function useReceivedInviteCount(): number {
  return useReceivedInvites().data?.length ?? 0;
}

export function useInviteLookup(token: string): UseQueryResult<ReceivedInvite> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.getInviteLookupKey(token),
    queryFn: () => api.request(lookUpInviteEndpoint, { body: { token } }),
    // A refetch after an acceptance whose response was lost would report the invite as used.
    staleTime: Infinity,
    gcTime: 0,
  });
}
