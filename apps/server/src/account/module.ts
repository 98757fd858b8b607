import { getAccountEndpoint } from '@wardroom/contracts/account';
import type { ServerContext } from '../context';
import type { DomainModule, UserDataHandler } from '../domain-module';
import { handleEndpoint } from '../http/route';
import { getAccount } from './profile';

export function createAccountModule(
  context: ServerContext,
  _userDataHandlers: UserDataHandler[],
): DomainModule {
  return {
    routes: [
      handleEndpoint(getAccountEndpoint, ({ caller }) =>
        getAccount(context.database, caller.userId),
      ),
    ],
  };
}
