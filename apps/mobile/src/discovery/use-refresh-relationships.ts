import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { discoveryQueryKeys } from './query-keys';

/** The returned function resolves when contacts, requests and blocks have been fetched again. */
export function useRefreshRelationships(): () => Promise<void> {
  const { queryClient } = useServices();
  return () => refreshQueries(queryClient, discoveryQueryKeys.relationships);
}
