import { useIsFocused } from '@react-navigation/native';
import { matchQuery, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  listComputersEndpoint,
  LONG_LIST_MIN_COUNT,
  type Computer,
  type ComputerList,
} from '@wardroom/contracts/computers';
import type { ApiClient } from '../api/api-client';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import type { Services } from '../services/services';
import { computerQueryKeys } from './query-keys';

// A team's list query holds the app's only copy of each computer. Events and other responses are
// merged into it. They can arrive in any order, so the higher `revision` wins.

function applyNewerRevisions(list: ComputerList, candidates: Computer[]): ComputerList {
  const candidatesById = new Map(candidates.map(candidate => [candidate.id, candidate]));
  const computers = list.computers.map(computer => {
    const candidate = candidatesById.get(computer.id);
    return candidate && candidate.revision > computer.revision ? candidate : computer;
  });
  return { ...list, computers };
}

export function mergeComputer(queryClient: QueryClient, computer: Computer): void {
  const queryKey = computerQueryKeys.getListKey(computer.teamId);
  const query = queryClient.getQueryCache().find<ComputerList>({ queryKey });
  // `setQueryData` would count as a successful poll, and clear the error of a failed one.
  if (query?.state.data)
    query.setState({ data: applyNewerRevisions(query.state.data, [computer]) });
  else void refreshQueries(queryClient, queryKey);
}

export function getCachedComputers(queryClient: QueryClient): Computer[] {
  return queryClient
    .getQueriesData<ComputerList>({ queryKey: computerQueryKeys.lists })
    .flatMap(([, list]) => list?.computers ?? []);
}

/** Calls `listener` with every cached computer whenever a list changes. */
export function subscribeToComputers(
  queryClient: QueryClient,
  listener: (computer: Computer) => void,
): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && matchQuery({ queryKey: computerQueryKeys.lists }, query))
      getCachedComputers(queryClient).forEach(listener);
  });
}

/** For a long list it fetches only the metrics, unless a copy lacks a change other than theirs. */
async function fetchList(
  api: ApiClient,
  teamId: string,
  copies: Computer[] = [],
): Promise<ComputerList> {
  const params = { teamId };
  if (copies.length >= LONG_LIST_MIN_COUNT) {
    const query = { metricsOnly: 'true' };
    const { metrics = [], ...list } = await api.request(listComputersEndpoint, { params, query });
    const copiesById = new Map(copies.map(copy => [copy.id, copy]));
    const computers = metrics.flatMap(({ baseRevision, ...values }) => {
      const copy = copiesById.get(values.id);
      if (!copy || copy.revision < baseRevision) return [];
      return copy.revision > values.revision ? copy : { ...copy, ...values };
    });
    if (computers.length === metrics.length) return { ...list, computers };
  }
  return api.request(listComputersEndpoint, { params, query: {} });
}

export function createListQuery(
  { api, queryClient, serverClock }: Services,
  teamId: string,
): { queryKey: string[]; queryFn: () => Promise<ComputerList> } {
  const queryKey = computerQueryKeys.getListKey(teamId);
  return {
    queryKey,
    async queryFn() {
      const earlierCopies = new Set(getCachedComputers(queryClient));
      const state = queryClient.getQueryState<ComputerList>(queryKey);
      const list = await fetchList(api, teamId, state?.isInvalidated ? [] : state?.data?.computers);
      serverClock.recordServerTime(list.serverTime);
      // Only a copy that arrived meanwhile can be newer. A restored backup lowers the revisions.
      const laterCopies = getCachedComputers(queryClient).filter(copy => !earlierCopies.has(copy));
      return applyNewerRevisions(list, laterCopies);
    },
  };
}

/**
 * Renders the caller only when the result of `select` changes. It fetches when the screen gains focus
 * with data older than `staleTime`, unless `teamId` is unknown.
 */
export function useComputerListSelector<Selection>(
  teamId: string | undefined,
  select: (list: ComputerList) => Selection,
  staleTime = COMPUTER_POLL_INTERVAL_MS,
): UseQueryResult<Selection> {
  return useQuery({
    ...createListQuery(useServices(), teamId ?? ''),
    select,
    staleTime,
    enabled: useIsFocused() && teamId !== undefined,
  });
}

/** The whole list, fetched whenever the screen gains focus. */
export function useComputerList(teamId: string): UseQueryResult<ComputerList> {
  return useComputerListSelector(teamId, list => list, 0);
}
