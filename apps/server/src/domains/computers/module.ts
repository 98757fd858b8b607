import { createTask } from '../../infrastructure/jobs/jobs';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { subscribeToAlerts, subscribeToComputerUpdates } from './events';
import { createProviderCache } from './links/provider-cache';
import { deleteLinks } from './links/remove-link';
import {
  destroyMemberSecrets,
  reportDestroyedSecrets,
  secretDestroyedMailJob,
  sendSecretDestroyedMail,
} from './links/secrets';
import { releaseMemberComputers } from './reservations/release-computers';
import { reservations, startRequests } from './reservations/tables';
import { deleteExpiredHistory } from './retention';
import { createComputerRoutes } from './routes';
import { providerLinks } from './tables';
import { createComputersUserDataHandler } from './user-data';
import { startComputersWorker } from './worker';

export function createComputersModule(serverContext: ServerContext): DomainModule {
  const context = { ...serverContext, providers: createProviderCache(serverContext) };
  return {
    routes: createComputerRoutes(context),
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
      // Links and computers are locked before the team's conversation, which an alert and chat lock.
      if (change.type === 'deleted') await deleteLinks(transaction, change.teamId);
      if (change.type !== 'member_left') return;
      const links = await destroyMemberSecrets(context, transaction, change);
      await releaseMemberComputers(context, transaction, change);
      if (links.length > 0) await reportDestroyedSecrets(context, transaction, change, links);
    },
    tasks: createTask(secretDestroyedMailJob, mail => sendSecretDestroyedMail(context, mail)),
    startWorker: () => startComputersWorker(context),
    deleteExpiredData: () => deleteExpiredHistory(context.database, context.clock.now()),
  };
}
