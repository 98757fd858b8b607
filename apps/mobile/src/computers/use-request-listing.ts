import { listComputersEndpoint } from '@wardroom/contracts/computers';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { computerQueryKeys } from './query-keys';

/** Asks the server to list the provider now. `computers.changed` follows when the listing ends. */
export function useRequestListing(teamId: string): () => Promise<void> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return () =>
    api
      .request(listComputersEndpoint, { params: { teamId }, query: { refresh: 'true' } })
      .then(() => refreshQueries(queryClient, computerQueryKeys.all), showError);
}
