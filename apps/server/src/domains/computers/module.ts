import {
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  linkProviderEndpoint,
  listComputersEndpoint,
  recheckComputerEndpoint,
  removeProviderLinkEndpoint,
  runComputerActionEndpoint,
  trustCertificateEndpoint,
} from '@wardroom/contracts/computers';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { recheckComputer } from './actions/recheck';
import { runComputerAction } from './actions/run-action';
import { deleteExpiredActivity } from './activity';
import { getCpuHistory } from './cpu-history';
import { subscribeToComputerUpdates } from './events';
import { createProviderCache } from './links/provider-cache';
import { deleteLink, removeProviderLink } from './links/remove-link';
import { linkProvider, trustCertificate } from './links/save-link';
import { getComputerDetail, listComputers } from './queries';
import { createComputersUserDataHandler } from './user-data';
import { startComputersWorker } from './worker';
import { providerLinks } from './tables';

export function createComputersModule(serverContext: ServerContext): DomainModule {
  const context = { ...serverContext, providers: createProviderCache(serverContext) };
  return {
    routes: [
      createRoute(listComputersEndpoint, ({ caller: { userId }, params, query }) =>
        listComputers(context, { ...params, ...query, userId }),
      ),
      createRoute(getComputerEndpoint, ({ caller: { userId }, params, query }) =>
        getComputerDetail(context, { ...params, ...query, userId }),
      ),
      createRoute(getCpuHistoryEndpoint, ({ caller: { userId }, params }) =>
        getCpuHistory(context, { ...params, userId }),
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
    ],
    subscriptions: [subscribeToComputerUpdates(context)],
    encryptedColumns: [{ valueColumn: providerLinks.encryptedToken, idColumn: providerLinks.id }],
    userData: createComputersUserDataHandler(context),
    async handleTeamChange(transaction, change) {
      // The owner's provider token must not pass to the next owner.
      if (change.type === 'member_left' && change.wasOwner)
        await deleteLink(transaction, change, context.clock.now());
    },
    startWorker: () => startComputersWorker(context),
    deleteExpiredData: () => deleteExpiredActivity(context.database, context.clock.now()),
  };
}
