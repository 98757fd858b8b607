import {
  blockUserEndpoint,
  listBlockedUsersEndpoint,
  listContactsEndpoint,
  unblockUserEndpoint,
} from '@wardroom/contracts/discovery';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { handleEndpoint } from '../http/route';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { listContacts } from './contacts';

export function createDiscoveryModule(context: ServerContext): DomainModule {
  const { database } = context;
  return {
    routes: [
      handleEndpoint(listContactsEndpoint, ({ caller }) => listContacts(database, caller.userId)),
      handleEndpoint(listBlockedUsersEndpoint, ({ caller }) =>
        listBlockedUsers(database, caller.userId),
      ),
      handleEndpoint(blockUserEndpoint, ({ caller, params }) =>
        blockUser(context, caller.userId, params.userId),
      ),
      handleEndpoint(unblockUserEndpoint, ({ caller, params }) =>
        unblockUser(database, caller.userId, params.userId),
      ),
    ],
  };
}
