import {
  acknowledgeAlertEndpoint,
  getAlertEndpoint,
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  linkProviderEndpoint,
  listActivityEndpoint,
  listAlertsEndpoint,
  listComputerNoticesEndpoint,
  listComputersEndpoint,
  listComputerSummariesEndpoint,
  listSparklinesEndpoint,
  recheckComputerEndpoint,
  removeProviderLinkEndpoint,
  removeScheduleEndpoint,
  runComputerActionEndpoint,
  saveScheduleEndpoint,
  silenceComputerEndpoint,
} from '@wardroom/contracts/computers';
import { createRawRoute, createRoute } from '../../infrastructure/http/route';
import { createTask } from '../../infrastructure/jobs/jobs';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { recheckComputer } from './actions/recheck';
import { runComputerAction } from './actions/run-action';
import { listActivity } from './activity';
import { subscribeToAlerts } from './alerts/alert-views';
import { acknowledgeAlert, getAlert, listOpenAlerts, silenceComputer } from './alerts/alerts';
import { subscribeToComputerUpdates } from './events';
import { getCpuHistory, listSparklines } from './history/cpu-history';
import { createLargeTeamCache } from './large-team-cache';
import { createProviderCache } from './links/provider-cache';
import { deleteLinks, linkProvider, removeProviderLink } from './links/provider-links';
import {
  destroyMemberSecrets,
  secretDestroyedMailJob,
  sendSecretDestroyedMail,
} from './links/secrets';
import { listNotices } from './notices/notices';
import { encodeComputerList, getComputerDetail } from './queries';
import { createReservationRoutes } from './reservations/routes';
import { reservations, startRequests } from './reservations/tables';
import { releaseMemberComputers } from './reservations/user-data';
import { deleteExpiredHistory } from './retention';
import { removeSchedule, saveSchedule } from './schedules/schedules';
import { listComputerSummaries } from './summaries';
import { providerLinks } from './tables';
import { createComputersUserDataHandler } from './user-data';
import { startComputersWorker } from './worker';

export function createComputersModule(serverContext: ServerContext): DomainModule {
  const context = { ...serverContext, providers: createProviderCache(serverContext) };
  const { database, clock } = context;
  const getCachedList = createLargeTeamCache<Buffer>(database);
  return {
    routes: [
      createRawRoute(listComputersEndpoint, async ({ caller: { userId }, params, query, http }) => {
        const json = await encodeComputerList(context, getCachedList, {
          ...params,
          ...query,
          userId,
        });
        return http.body(json, 200, { 'Content-Type': 'application/json' });
      }),
      createRoute(listComputerSummariesEndpoint, ({ caller }) =>
        listComputerSummaries(database, caller.userId),
      ),
      createRoute(getComputerEndpoint, ({ caller: { userId }, params, query }) =>
        getComputerDetail(context, { ...params, ...query, userId }),
      ),
      createRoute(listActivityEndpoint, ({ caller: { userId }, params, query }) =>
        listActivity(database, { ...params, ...query, userId }),
      ),
      createRoute(getCpuHistoryEndpoint, ({ caller: { userId }, params, query }) =>
        getCpuHistory(context, { ...params, userId }, query.range),
      ),
      createRoute(listSparklinesEndpoint, ({ caller: { userId }, params, query }) =>
        listSparklines(context, { ...params, userId }, query.ids),
      ),
      createRoute(runComputerActionEndpoint, ({ caller: { userId }, params }) =>
        runComputerAction(context, { computerId: params.computerId, userId }, params.action),
      ),
      createRoute(recheckComputerEndpoint, ({ caller: { userId }, params }) =>
        recheckComputer(context, { ...params, userId }),
      ),
      createRoute(linkProviderEndpoint, ({ caller: { userId }, params, body }) =>
        linkProvider(context, { ...params, userId }, body),
      ),
      createRoute(removeProviderLinkEndpoint, ({ caller: { userId }, params }) =>
        removeProviderLink(context, { ...params, userId }),
      ),
      createRoute(listAlertsEndpoint, ({ caller }) => listOpenAlerts(database, caller.userId)),
      createRoute(getAlertEndpoint, ({ caller: { userId }, params }) =>
        getAlert(database, { ...params, userId }),
      ),
      createRoute(acknowledgeAlertEndpoint, ({ caller: { userId }, params }) =>
        acknowledgeAlert(context, { ...params, userId }),
      ),
      createRoute(silenceComputerEndpoint, ({ caller: { userId }, params, body }) =>
        silenceComputer(context, { ...params, userId }, body.isSilenced),
      ),
      createRoute(saveScheduleEndpoint, ({ caller: { userId }, params, body }) =>
        saveSchedule(context, { ...params, userId }, body),
      ),
      createRoute(removeScheduleEndpoint, ({ caller: { userId }, params }) =>
        removeSchedule(context, { ...params, userId }),
      ),
      createRoute(listComputerNoticesEndpoint, ({ caller }) => listNotices(context, caller.userId)),
      ...createReservationRoutes(context),
    ],
    subscriptions: [
      subscribeToComputerUpdates(context),
      subscribeToAlerts(context),
      context.providers.subscription,
    ],
    encryptedColumns: [
      { valueColumn: providerLinks.encryptedToken, idColumn: providerLinks.id },
      { valueColumn: reservations.encryptedNote, idColumn: reservations.id },
      { valueColumn: startRequests.encryptedNote, idColumn: startRequests.id },
    ],
    userData: createComputersUserDataHandler(context),
    async handleTeamChange(transaction, change) {
      // Links and computers are locked before the team's conversation, which chat deletes next.
      if (change.type === 'deleted') await deleteLinks(transaction, change.teamId);
      if (change.type !== 'member_left') return;
      await destroyMemberSecrets(transaction, context, change);
      await releaseMemberComputers(transaction, change, clock.now());
    },
    tasks: createTask(secretDestroyedMailJob, notice => sendSecretDestroyedMail(context, notice)),
    startWorker: () => startComputersWorker(context),
    deleteExpiredData: () => deleteExpiredHistory(database, clock.now()),
  };
}
