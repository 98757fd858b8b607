import {
  deleteAccountEndpoint,
  exportDataEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from '@wardroom/contracts/account';
import type { ServerContext } from '../context';
import type { DomainModule, UserDataHandler } from '../domain-module';
import { handleEndpoint, handleRawEndpoint } from '../http/route';
import { handleJob } from '../jobs/jobs';
import { exportAccountData } from './data-export';
import { deleteAccount, enqueueUnfinishedPurges, purgeAccount, purgeAccountJob } from './deletion';
import { getAccount } from './profile';
import { updateAccount } from './profile-update';

export function createAccountModule(
  context: ServerContext,
  userDataHandlers: UserDataHandler[],
): DomainModule {
  return {
    routes: [
      handleEndpoint(getAccountEndpoint, ({ caller }) =>
        getAccount(context.database, caller.userId),
      ),
      handleEndpoint(updateAccountEndpoint, ({ caller, body }) =>
        updateAccount(context, userDataHandlers, caller.userId, body),
      ),
      handleRawEndpoint(exportDataEndpoint, ({ caller, http }) =>
        exportAccountData(context, http, userDataHandlers, caller.userId),
      ),
      handleEndpoint(deleteAccountEndpoint, ({ caller }) =>
        deleteAccount(context, userDataHandlers, caller.userId),
      ),
    ],
    tasks: handleJob(purgeAccountJob, ({ userId }) =>
      purgeAccount(context, userDataHandlers, userId),
    ),
    deleteExpiredData: () => enqueueUnfinishedPurges(context),
  };
}
