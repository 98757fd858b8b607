import {
  acknowledgeAlertEndpoint,
  getAlertEndpoint,
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  linkProviderEndpoint,
  listActivityEndpoint,
  listAlertsEndpoint,
  listComputersEndpoint,
  listSparklinesEndpoint,
  recheckComputerEndpoint,
  removeProviderLinkEndpoint,
  runComputerActionEndpoint,
  silenceComputerEndpoint,
  trustCertificateEndpoint,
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
import { createProviderCache } from './links/provider-cache';
import { linkProvider, removeProviderLink, trustCertificate } from './links/provider-links';
import {
  destroyMemberSecrets,
  secretDestroyedMailJob,
  sendSecretDestroyedMail,
} from './links/secrets';
import { createComputerListLoader } from './list-cache';
import { encodeComputerList, getComputerDetail } from './queries';
import { deleteExpiredHistory } from './retention';
import { providerLinks } from './tables';
import { createComputersUserDataHandler } from './user-data';
import { startComputersWorker } from './worker';

export function createComputersModule(serverContext: ServerContext): DomainModule {
  const context = { ...serverContext, providers: createProviderCache(serverContext) };
  const { database, clock } = context;
  const loadList = createComputerListLoader(context);
  return {
    routes: [
      createRawRoute(listComputersEndpoint, async ({ caller: { userId }, params, query, http }) => {
        const json = await encodeComputerList(context, loadList, { ...params, ...query, userId });
        return http.body(json, 200, { 'Content-Type': 'application/json' });
      }),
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
      createRoute(trustCertificateEndpoint, ({ caller: { userId }, params, body }) =>
        trustCertificate(context, { ...params, userId }, body.fingerprint),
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
    ],
    subscriptions: [
      subscribeToComputerUpdates(context),
      subscribeToAlerts(context),
      context.providers.subscription,
    ],
    encryptedColumns: [{ valueColumn: providerLinks.encryptedToken, idColumn: providerLinks.id }],
    userData: createComputersUserDataHandler(context),
    async handleTeamChange(transaction, change) {
      if (change.type === 'member_left') await destroyMemberSecrets(transaction, context, change);
    },
    tasks: createTask(secretDestroyedMailJob, notice => sendSecretDestroyedMail(context, notice)),
    startWorker: () => startComputersWorker(context),
    deleteExpiredData: () => deleteExpiredHistory(database, clock.now()),
  };
}
