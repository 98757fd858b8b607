import { createTask } from '../../../infrastructure/jobs/jobs';
import { startPeriodicTask } from '../../../infrastructure/jobs/periodic-task';
import type { ServerContext } from '../../context';
import type { DomainModule } from '../../domain-module';
import {
  createPresenceUserDataHandler,
  deleteStalePresence,
  PRESENCE_INTERVAL_MS,
  recordPresence,
} from './presence';
import {
  enqueueUnreadMails,
  initializeCursor,
  sendUnreadMail,
  sendUnreadMailJob,
} from './unread-mail';

export async function checkUnreadMessages(context: ServerContext): Promise<void> {
  await recordPresence(context);
  await enqueueUnreadMails(context);
}

export function createUnreadMailModule(context: ServerContext): DomainModule {
  return {
    async startWorker() {
      await initializeCursor(context);
      return startPeriodicTask(context.logger, 'unread message check', PRESENCE_INTERVAL_MS, () =>
        checkUnreadMessages(context),
      );
    },
    tasks: createTask(sendUnreadMailJob, ({ userId }) => sendUnreadMail(context, userId)),
    userData: createPresenceUserDataHandler(context),
    deleteExpiredData: () => deleteStalePresence(context),
  };
}
