import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getTeamEndpoint,
  listTeamsEndpoint,
  listTeamSuccessionsEndpoint,
  type Team,
  type TeamDetail,
  type TeamSuccession,
} from '@wardroom/contracts/teams';
import { useServices } from '../services/context';
import { teamQueryKeys } from './query-keys';

export function useTeams(staleTime = 0): UseQueryResult<Team[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.list,
    queryFn: () => api.request(listTeamsEndpoint),
    staleTime,
  });
}

export function useTeamDetail(teamId: string): UseQueryResult<TeamDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.getDetailKey(teamId),
    queryFn: () => api.request(getTeamEndpoint, { params: { teamId } }),
  });
}

/** Who would own each of the user's teams after the account's deletion. */
export function useTeamSuccessions(): UseQueryResult<TeamSuccession[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamQueryKeys.successions,
    queryFn: () => api.request(listTeamSuccessionsEndpoint),
  });
}
