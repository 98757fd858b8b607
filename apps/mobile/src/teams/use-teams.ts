import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getTeamEndpoint,
  listTeamsEndpoint,
  listOwnershipTransfersEndpoint,
  type Team,
  type TeamDetail,
  type OwnershipTransfer,
} from '@wardroom/contracts/teams';
import { getExpiryIntervalMs } from '../api/expiry-interval';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';

export const teamQueryKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  transfers: ['teams', 'transfers'],
  receivedInvites: ['teams', 'received-invites'],
  /** Outside `all`, whose refresh after an acceptance would report the invite as used. */
  inviteLookups: ['invite-lookup'],
  getInviteLookupKey: (token: string) => ['invite-lookup', token],
  getDetailKey: (teamId: string) => ['teams', 'detail', teamId],
} as const;

/** The returned function resolves when the team queries in use have been fetched again. */
export function useRefreshTeams(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => refreshQueries(queryClient, teamQueryKeys.all);
}

export function useTeams(staleTime = 0): UseQueryResult<Team[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.list,
    queryFn: () => api.request(listTeamsEndpoint),
    staleTime,
  });
}

/** Undefined until the teams have loaded. Events keep it current. */
export function useTeamName(teamId: string | undefined): string | undefined {
  return useTeams(Infinity).data?.find(({ id }) => id === teamId)?.name;
}

export function useTeamDetail(teamId: string): UseQueryResult<TeamDetail> {
  const { api, serverClock } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.getDetailKey(teamId),
    queryFn: () => api.request(getTeamEndpoint, { params: { teamId } }),
    refetchInterval: ({ state }) => getExpiryIntervalMs(state.data?.invites, serverClock.now()),
  });
}

/** Who would own each of the user's teams after the account's deletion. */
export function useOwnershipTransfers(): UseQueryResult<OwnershipTransfer[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.transfers,
    queryFn: () => api.request(listOwnershipTransfersEndpoint),
  });
}
