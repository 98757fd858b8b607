import { matchQuery, type QueryKey } from '@tanstack/react-query';
import { listComputersEndpoint, type ComputerList } from '@wardroom/contracts/computers';
import { listTeamsEndpoint, type Team } from '@wardroom/contracts/teams';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../database/preferences';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../state/store';
import { teamQueryKeys } from '../teams/use-teams';
import { computerQueryKeys } from './query-keys';

const offlineCacheSchema = z.object({
  savedAtMs: z.number(),
  teams: listTeamsEndpoint.response,
  listsByTeamId: z.record(z.string(), listComputersEndpoint.response.optional()),
});

/** A value that today's wire schemas reject is dropped instead of migrated. */
const OFFLINE_CACHE: Preference<z.infer<typeof offlineCacheSchema> | null> = {
  key: 'computerLists',
  schema: offlineCacheSchema.nullable().catch(null),
  defaultValue: null,
};

async function saveOfflineCache({ database, queryClient, capabilities }: Services): Promise<void> {
  const teams = queryClient.getQueryData<Team[]>(teamQueryKeys.list);
  if (!teams) return;
  const listsByTeamId = Object.fromEntries(
    teams.map(({ id }) => [
      id,
      queryClient.getQueryData<ComputerList>(computerQueryKeys.getListKey(id)),
    ]),
  );
  const savedAtMs = capabilities.clock.now();
  await writePreference(database, OFFLINE_CACHE, { savedAtMs, teams, listsByTeamId });
}

async function restoreOfflineCache({ database, queryClient }: Services): Promise<void> {
  const cache = await readPreference(database, OFFLINE_CACHE);
  if (!cache) return;
  const { savedAtMs, teams, listsByTeamId } = cache;

  function restoreQuery(queryKey: QueryKey, data: unknown): void {
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    queryClient.setQueryData(queryKey, data, { updatedAt: savedAtMs });
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  restoreQuery(teamQueryKeys.list, teams);
  for (const { id } of teams) restoreQuery(computerQueryKeys.getListKey(id), listsByTeamId[id]);
}

/** Restores the teams and their computers for a start without a network, and saves each response. */
export function persistComputerLists(services: Services): Unsubscribe {
  const { queryClient, capabilities } = services;
  const queryKeys = [teamQueryKeys.list, computerQueryKeys.lists];
  for (const queryKey of queryKeys) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  restoreOfflineCache(services).catch(capabilities.reportError);

  return queryClient.getQueryCache().subscribe(event => {
    const isResponse =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isResponse && queryKeys.some(queryKey => matchQuery({ queryKey }, event.query)))
      saveOfflineCache(services).catch(capabilities.reportError);
  });
}
