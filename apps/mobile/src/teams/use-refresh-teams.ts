import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { teamQueryKeys } from './query-keys';

/** The returned function resolves when the team queries in use have been fetched again. */
export function useRefreshTeams(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => refreshQueries(queryClient, teamQueryKeys.all);
}
