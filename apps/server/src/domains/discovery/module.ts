import {
  acceptChatRequestEndpoint,
  blockUserEndpoint,
  declineChatRequestEndpoint,
  discoverProfilesEndpoint,
  ensureContactLinkEndpoint,
  getBioEndpoint,
  getContactEndpoint,
  listBlockedUsersEndpoint,
  listChatRequestsEndpoint,
  listContactsEndpoint,
  lookUpContactLinkEndpoint,
  reportUserEndpoint,
  restoreChatRequestEndpoint,
  revokeContactLinkEndpoint,
  sendChatRequestEndpoint,
  setBioEndpoint,
  unblockUserEndpoint,
  withdrawChatRequestEndpoint,
} from '@wardroom/contracts/discovery';
import { createRoute } from '../../infrastructure/http/route';
import type { DomainModule } from '../domain-module';
import { findBio, setBio } from './bios';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { getContactDetails } from './contact-details';
import { ensureContactLink, lookUpContactLink, revokeContactLink } from './contact-links';
import { createContactPageRoute } from './contact-page';
import { listContacts, notifyTeammates } from './contacts';
import type { DiscoveryContext } from './context';
import { discoverProfiles } from './discover';
import { createReportTasks, eraseExpiredReportedTexts, storeReport } from './reports';
import { deleteExpiredRequests } from './requests/expiry';
import { listChatRequests } from './requests/list-requests';
import {
  acceptChatRequest,
  setIncomingRequestState,
  withdrawChatRequest,
} from './requests/request-changes';
import { sendChatRequest } from './requests/send-request';
import { bios, chatRequests, contactLinks, reports } from './tables';
import { createDiscoveryUserDataHandler } from './user-data';

export function createDiscoveryModule(context: DiscoveryContext): DomainModule {
  const { database, clock } = context;
  return {
    routes: [
      createRoute(discoverProfilesEndpoint, ({ caller, query }) =>
        discoverProfiles(context, caller.userId, query),
      ),
      createRoute(listContactsEndpoint, ({ caller }) => listContacts(database, caller.userId)),
      createRoute(getContactEndpoint, ({ caller, params }) =>
        getContactDetails(context, caller.userId, params.userId),
      ),
      createRoute(getBioEndpoint, async ({ caller }) => ({
        bio: (await findBio(context, caller.userId)) ?? '',
      })),
      createRoute(setBioEndpoint, ({ caller, body }) => setBio(context, caller.userId, body.bio)),
      createRoute(ensureContactLinkEndpoint, ({ caller }) =>
        ensureContactLink(context, caller.userId),
      ),
      createRoute(revokeContactLinkEndpoint, ({ caller }) =>
        revokeContactLink(database, caller.userId),
      ),
      createRoute(lookUpContactLinkEndpoint, ({ body }) => lookUpContactLink(context, body.token)),
      createContactPageRoute(context),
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
        setIncomingRequestState(context, caller.userId, params.requestId, 'declined'),
      ),
      createRoute(restoreChatRequestEndpoint, ({ caller, params }) =>
        setIncomingRequestState(context, caller.userId, params.requestId, 'pending'),
      ),
      createRoute(withdrawChatRequestEndpoint, ({ caller, params }) =>
        withdrawChatRequest(context, caller.userId, params.requestId),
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
        storeReport(context, caller.userId, body),
      ),
    ],
    encryptedColumns: [
      { valueColumn: bios.encryptedText, idColumn: bios.userId },
      { valueColumn: contactLinks.encryptedToken, idColumn: contactLinks.userId },
      { valueColumn: chatRequests.encryptedNote, idColumn: chatRequests.id },
      { valueColumn: reports.encryptedComment, idColumn: reports.id },
      { valueColumn: reports.encryptedMessageText, idColumn: reports.id },
    ],
    userData: createDiscoveryUserDataHandler(context),
    handleTeamChange: notifyTeammates,
    tasks: createReportTasks(context),
    async deleteExpiredData() {
      await deleteExpiredRequests(database, clock.now());
      await eraseExpiredReportedTexts(database, clock.now());
    },
  };
}
