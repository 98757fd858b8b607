import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  createGroupEndpoint,
  deleteMessageEndpoint,
  editMessageEndpoint,
  getConversationEndpoint,
  getMessageEndpoint,
  hideMessageEndpoint,
  joinTeamConversationEndpoint,
  listChangesEndpoint,
  listConversationsEndpoint,
  listConversationVersionsEndpoint,
  listMessagesEndpoint,
  openDirectConversationEndpoint,
  readEvent,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
  sendMessageEvent,
  setConversationAiEndpoint,
  setGroupPhotoEndpoint,
  setMessageExpiryEndpoint,
  setReactionEndpoint,
  typingEvent,
  updateConversationPreferencesEndpoint,
} from '@wardroom/contracts/chat';
import { reportMessageEndpoint } from '@wardroom/contracts/discovery';
import pLimit from 'p-limit';
import { createRoute } from '../../infrastructure/http/route';
import { sendEvent } from '../../infrastructure/realtime/connection';
import { createEventHandler } from '../../infrastructure/realtime/event-handler';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { prepareVersionQuery } from './conversation-views';
import { getConversation, listConversations, openDirectConversation } from './conversations';
import { addGroupAdmin, addGroupMembers, removeGroupMember } from './group-members';
import { createGroup, renameGroup, setGroupPhoto } from './groups';
import { canSeeAttachmentMessage } from './message-visibility';
import { eraseExpiredMessages } from './messages/bulk-erasure';
import { deleteMessageForEveryone, hideMessage } from './messages/deletion';
import { createDeliverySubscription } from './messages/delivery';
import { getMessage } from './messages/message-access';
import { listChanges, listMessages } from './messages/pages';
import { reportMessage } from './messages/reporting';
import { createMessageSender } from './messages/sending';
import { createBatchSubscription } from './messages/stored-batches';
import { editMessage, setReaction } from './messages/updates';
import { updateConversationPreferences } from './preferences';
import { markConversationRead, sendTypingIndicator } from './read-state';
import { setConversationAi, setMessageExpiry } from './settings';
import { messages } from './tables';
import { applyTeamChange, joinTeamConversation } from './team-conversations';
import { createChatUserDataHandler } from './user-data';

export function createChatModule(context: ServerContext): DomainModule {
  const sendMessage = createMessageSender(context);
  // Both subscriptions share it, so that a batch cannot overtake an earlier change.
  const runInOrder = pLimit(1);
  const listVersions = prepareVersionQuery(context);
  return {
    routes: [
      createRoute(listConversationsEndpoint, ({ caller, query }) =>
        listConversations(context, caller.userId, query.cursor),
      ),
      createRoute(listConversationVersionsEndpoint, ({ caller, query }) =>
        listVersions(caller.userId, query.cursor),
      ),
      createRoute(setMessageExpiryEndpoint, ({ caller, params, body }) =>
        setMessageExpiry(context, caller.userId, params.conversationId, body.expiryDays),
      ),
      createRoute(getConversationEndpoint, ({ caller, params }) =>
        getConversation(context, caller.userId, params.conversationId),
      ),
      createRoute(updateConversationPreferencesEndpoint, ({ caller, params, body }) =>
        updateConversationPreferences(context, caller.userId, params.conversationId, body),
      ),
      createRoute(openDirectConversationEndpoint, ({ caller, body }) =>
        openDirectConversation(context, caller.userId, body.peerId),
      ),
      createRoute(joinTeamConversationEndpoint, ({ caller, params }) =>
        joinTeamConversation(context, { ...params, userId: caller.userId }),
      ),
      createRoute(setConversationAiEndpoint, ({ caller, params, body }) =>
        setConversationAi(context, { ...params, ...body, actorId: caller.userId }),
      ),
      createRoute(reportMessageEndpoint, ({ caller, params, body }) =>
        reportMessage(context, caller.userId, params.messageId, body),
      ),
      createRoute(listMessagesEndpoint, ({ caller, params, query }) =>
        listMessages(context, caller.userId, params.conversationId, query),
      ),
      createRoute(listChangesEndpoint, ({ caller, params, query }) =>
        listChanges(context, caller.userId, params.conversationId, query),
      ),
      createRoute(getMessageEndpoint, ({ caller, params }) =>
        getMessage(context, caller.userId, params.messageId),
      ),
      createRoute(editMessageEndpoint, ({ caller, params, body }) =>
        editMessage(context, caller.userId, params.messageId, body),
      ),
      createRoute(setReactionEndpoint, ({ caller, params, body }) =>
        setReaction(context, caller.userId, params.messageId, body.emoji),
      ),
      createRoute(deleteMessageEndpoint, ({ caller, params }) =>
        deleteMessageForEveryone(context, caller.userId, params.messageId),
      ),
      createRoute(hideMessageEndpoint, ({ caller, params }) =>
        hideMessage(context, caller.userId, params.messageId),
      ),
      createRoute(createGroupEndpoint, ({ caller, body }) =>
        createGroup(context, caller.userId, body),
      ),
      createRoute(renameGroupEndpoint, ({ caller, params, body }) =>
        renameGroup(context, caller.userId, params.conversationId, body.name),
      ),
      createRoute(setGroupPhotoEndpoint, ({ caller, params, body }) =>
        setGroupPhoto(context, caller.userId, params.conversationId, body.avatarId),
      ),
      createRoute(addGroupMembersEndpoint, ({ caller, params, body }) =>
        addGroupMembers(context, caller.userId, params.conversationId, body.memberIds),
      ),
      createRoute(removeGroupMemberEndpoint, ({ caller, params }) =>
        removeGroupMember(context, caller.userId, params),
      ),
      createRoute(addGroupAdminEndpoint, ({ caller, params }) =>
        addGroupAdmin(context, caller.userId, params),
      ),
    ],
    eventHandlers: [
      createEventHandler(sendMessageEvent, async (event, connection) =>
        sendEvent(connection, await sendMessage(connection.userId, event)),
      ),
      createEventHandler(typingEvent, ({ conversationId }, { userId }) =>
        sendTypingIndicator(context, userId, conversationId),
      ),
      createEventHandler(readEvent, (event, { userId }) =>
        markConversationRead(context, userId, event),
      ),
    ],
    subscriptions: [
      createBatchSubscription(context, runInOrder),
      createDeliverySubscription(context, runInOrder),
    ],
    encryptedColumns: [{ valueColumn: messages.encryptedBody, idColumn: messages.id }],
    canSeeAttachment: (executor, userId, attachmentId) =>
      canSeeAttachmentMessage(executor, userId, attachmentId, context.clock.now()),
    handleTeamChange: (transaction, change) => applyTeamChange(context, transaction, change),
    deleteExpiredData: () => eraseExpiredMessages(context.database, context.clock.now()),
    userData: createChatUserDataHandler(context),
  };
}
