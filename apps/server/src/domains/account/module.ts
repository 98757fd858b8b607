import {
  deleteAccountEndpoint,
  exportDataEndpoint,
  getAccountEndpoint,
  getOperatorLinksEndpoint,
  updateAccountEndpoint,
} from '@wardroom/contracts/account';
import type { ServerContext } from '../context';
import type { DomainModule, UserDataHandler } from '../domain-module';
import { createRoute, createRawRoute } from '../../infrastructure/http/route';
import { createTask } from '../../infrastructure/jobs/jobs';
import { exportAccountData } from './data-export';
import { deleteAccount, enqueueUnfinishedPurges, purgeAccount, purgeAccountJob } from './deletion';
import { getAccount } from './profile';
import { updateAccount } from './profile-update';
import { createUnsubscribeRoutes } from './unsubscribe';

export function createAccountModule(
  context: ServerContext,
  userDataHandlers: UserDataHandler[],
): DomainModule {
  return {
    routes: [
      createRoute(getAccountEndpoint, ({ caller }) => getAccount(context.database, caller.userId)),
      createRoute(updateAccountEndpoint, ({ caller, body }) =>
        updateAccount(context, userDataHandlers, caller.userId, body),
      ),
      createRawRoute(exportDataEndpoint, ({ caller, http }) =>
        exportAccountData(context, http, userDataHandlers, caller.userId),
      ),
      createRoute(deleteAccountEndpoint, ({ caller }) =>
        deleteAccount(context, userDataHandlers, { userId: caller.userId, actorId: caller.userId }),
      ),
      createRoute(getOperatorLinksEndpoint, () =>
        Promise.resolve({
          privacyPolicyUrl: context.config.PRIVACY_POLICY_URL ?? null,
          termsUrl: context.config.TERMS_URL ?? null,
          supportUrl: context.config.SUPPORT_URL ?? null,
        }),
      ),
      ...createUnsubscribeRoutes(context),
    ],
    tasks: createTask(purgeAccountJob, ({ userId }) =>
      purgeAccount(context, userDataHandlers, userId),
    ),
    deleteExpiredData: () => enqueueUnfinishedPurges(context),
  };
}
