import {
  acceptChatRequestEndpoint,
  blockUserEndpoint,
  declineChatRequestEndpoint,
  discoverProfilesEndpoint,
  listBlockedUsersEndpoint,
  listChatRequestsEndpoint,
  listContactsEndpoint,
  reportUserEndpoint,
  sendChatRequestEndpoint,
  unblockUserEndpoint,
} from '@wardroom/contracts/discovery';
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { listContacts } from './contacts';
import type { DiscoveryContext } from './context';
import { discoverProfiles } from './discover';
import { reportUser, createReportTasks } from './reports';
import { acceptChatRequest, declineChatRequest } from './requests/request-changes';
import { deleteExpiredRequests } from './requests/expiry';
import { listChatRequests } from './requests/list-requests';
import { sendChatRequest } from './requests/send-request';
import { notifyTeammates } from './team-changes';
import { createDiscoveryUserDataHandler } from './user-data';
import { chatRequests, reports } from './tables';

export function createDiscoveryModule(context: DiscoveryContext): DomainModule {
  const { database, clock } = context;
  return {
    routes: [
      createRoute(discoverProfilesEndpoint, ({ caller, query }) =>
        discoverProfiles(database, caller.userId, query),
      ),
      createRoute(listContactsEndpoint, ({ caller }) => listContacts(database, caller.userId)),
      createRoute(listChatRequestsEndpoint, ({ caller }) =>
        listChatRequests(context, caller.userId),
      ),
      createRoute(sendChatRequestEndpoint, ({ caller, body }) =>
        sendChatRequest(context, caller.userId, body),
      ),
      createRoute(acceptChatRequestEndpoint, ({ caller, params }) =>
        acceptChatRequest(context, caller.userId, params.requestId),
      ),
      createRoute(declineChatRequestEndpoint, ({ caller, params }) =>
        declineChatRequest(context, caller.userId, params.requestId),
      ),
      createRoute(listBlockedUsersEndpoint, ({ caller }) =>
        listBlockedUsers(database, caller.userId),
      ),
      createRoute(blockUserEndpoint, ({ caller, params }) =>
        blockUser(context, caller.userId, params.userId),
      ),
      createRoute(unblockUserEndpoint, ({ caller, params }) =>
        unblockUser(database, caller.userId, params.userId),
      ),
      createRoute(reportUserEndpoint, ({ caller, body }) =>
        reportUser(context, caller.userId, body),
      ),
    ],
    encryptedColumns: [
      { valueColumn: chatRequests.encryptedNote, idColumn: chatRequests.id },
      { valueColumn: reports.encryptedComment, idColumn: reports.id },
    ],
    userData: createDiscoveryUserDataHandler(context),
    handleTeamChange: notifyTeammates,
    tasks: createReportTasks(context),
    deleteExpiredData: () => deleteExpiredRequests(database, clock.now()),
  };
}
