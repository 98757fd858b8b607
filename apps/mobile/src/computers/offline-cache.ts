import { matchQuery, type QueryKey } from '@tanstack/react-query';
import {
  listAlertsEndpoint,
  listComputersEndpoint,
  type Alert,
  type ComputerList,
} from '@wardroom/contracts/computers';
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
  alerts: listAlertsEndpoint.response.shape.alerts.optional(),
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
  const alerts = queryClient.getQueryData<Alert[]>(computerQueryKeys.openAlerts);
  const savedAtMs = capabilities.clock.now();
  await writePreference(database, OFFLINE_CACHE, { savedAtMs, teams, listsByTeamId, alerts });
}

async function restoreOfflineCache({ database, queryClient }: Services): Promise<void> {
  const cache = await readPreference(database, OFFLINE_CACHE);
  if (!cache) return;
  const { savedAtMs, teams, listsByTeamId, alerts } = cache;

  function restoreQuery(queryKey: QueryKey, data: unknown): void {
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    queryClient.setQueryData(queryKey, data, { updatedAt: savedAtMs });
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  restoreQuery(teamQueryKeys.list, teams);
  restoreQuery(computerQueryKeys.openAlerts, alerts);
  for (const { id } of teams) restoreQuery(computerQueryKeys.getListKey(id), listsByTeamId[id]);
}

/** Saves the teams, their computers and open alerts, and restores them for an offline start. */
export function persistComputerLists(services: Services): Unsubscribe {
  const { queryClient, capabilities } = services;
  const queryKeys = [teamQueryKeys.list, computerQueryKeys.lists, computerQueryKeys.openAlerts];
  for (const queryKey of queryKeys) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  restoreOfflineCache(services).catch(capabilities.reportError);

  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(event => {
    const isResponse =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isResponse && queryKeys.some(queryKey => matchQuery({ queryKey }, event.query)))
      saveOfflineCache(services).catch(capabilities.reportError);
  });
  // Socket events are too frequent to save each. The system kills an app only in the background.
  const unsubscribeFromForeground = capabilities.isForeground.subscribe(isForeground => {
    if (!isForeground) saveOfflineCache(services).catch(capabilities.reportError);
  });
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromForeground();
  };
}
