import { Q } from '@nozbe/watermelondb';
import type { Conversation } from '@wardroom/contracts/chat';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import { serverFieldsSchema } from '../../database/chat/conversation-record';
import { getConversationCollection, getMessageCollection } from '../../database/chat/queries';
import { fetchRecordsById, prepareUpsert } from '../../database/json-column';
import { EMPTY_DRAFT, readDrafts, writeDraft } from '../draft';
import { selectFormerMembers, type LocalConversation } from '../local-conversation';
import {
  isMentioned,
  isUnread,
  isUnsent,
  toLocalMessage,
  type LocalMessage,
} from '../local-message';
import { toLastChange } from './changes';
import { runWriter, type ChatContext } from './context';
import { deleteUnusedFiles, updateConversation } from './update-conversation';

/** Stores the conversations that are new to the device, in one transaction. */
export async function saveNewConversations(
  context: ChatContext,
  conversations: Conversation[],
): Promise<void> {
  const { database } = context.services;
  const collection = getConversationCollection(database);
  await runWriter(context, async () => {
    const records = await fetchRecordsById(
      collection,
      conversations.map(({ id }) => id),
    );
    const operations = conversations
      .filter(({ id }) => !records.has(id))
      .map(conversation => toLocalConversation(conversation, context.userId))
      .flatMap(value => [
        prepareUpsert(collection, undefined, value.id, value),
        value.lastMessage &&
          prepareUpsert(
            getMessageCollection(database),
            undefined,
            value.lastMessage.localId,
            value.lastMessage,
          ),
      ]);
    await database.batch(operations.flatMap(operation => operation ?? []));
  });
}

export function saveDetails(
  context: ChatContext,
  conversation: Conversation,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversation.id, ({ formerMembers, members }) => ({
    fields: {
      ...serverFieldsSchema.parse(conversation),
      formerMembers: selectFormerMembers([...formerMembers, ...members], conversation.members),
    },
  }));
}

/** Starts the local copy again from `conversation`. Messages that the server never had are kept. */
export async function resetConversation(
  context: ChatContext,
  conversation: Conversation,
): Promise<LocalConversation | undefined> {
  await runWriter(context, () =>
    deleteMessages(context, conversation.id, ({ serverId }) => serverId === null),
  );
  const fields = toLocalConversation(conversation, context.userId);
  const messages = fields.lastMessage ? [fields.lastMessage] : [];
  return updateConversation(context, conversation.id, () => ({ fields, messages }));
}

/**
 * Removes the conversation with its messages, draft and files. While it has unsent messages, it
 * stays with those alone, marked as failed, so that the user learns that they were not sent.
 */
export async function removeConversation(
  context: ChatContext,
  conversationId: string,
  { keepsUnsent = true } = {},
): Promise<void> {
  const { services } = context;
  const { database } = services;
  await updateConversation(context, conversationId, async ({ kind, members }) => {
    const unsentMessages = await deleteMessages(
      context,
      conversationId,
      message => keepsUnsent && isUnsent(message),
    );
    const draft = (await readDrafts(database))[conversationId];
    for (const attachment of draft?.attachments ?? [])
      await deleteLocalAttachment(services, attachment);
    await writeDraft(database, conversationId, EMPTY_DRAFT);

    if (unsentMessages.length > 0) {
      return {
        fields: {
          sendPermission: 'removed',
          members: kind === 'group' ? [] : members,
          formerMembers: [],
          historyStartMs: 0,
        },
        messages: unsentMessages.map(message => ({
          ...message,
          state: 'failed',
          failureCode: 'not_found',
        })),
      };
    }
    // The row is deleted last, so that the next sync repeats an interrupted removal.
    const record = await getConversationCollection(database).find(conversationId);
    await record.destroyPermanently();
    return null;
  });
}

/** Call it inside a writer. Resolves to the messages that remain. */
async function deleteMessages(
  context: ChatContext,
  conversationId: string,
  isKept: (message: LocalMessage) => boolean,
): Promise<LocalMessage[]> {
  const { database } = context.services;
  const records = await getMessageCollection(database)
    .query(Q.where('conversation_id', conversationId))
    .fetch();
  const deletedRecords = records.filter(record => !isKept(record.value));
  for (const record of deletedRecords) await deleteUnusedFiles(context, record.value);
  await database.batch(deletedRecords.map(record => record.prepareDestroyPermanently()));
  return records.map(record => record.value).filter(isKept);
}

function toLocalConversation(conversation: Conversation, userId: string): LocalConversation {
  const { id, kind, members, joinedAt, lastMessageSender } = conversation;
  const lastMessage = conversation.lastMessage && toLocalMessage(conversation.lastMessage);
  const lastReadAtMs = Date.parse(conversation.lastReadAt);
  const isLastUnread =
    lastMessage !== null &&
    conversation.unreadCount > 0 &&
    isUnread(lastMessage, userId, lastReadAtMs);
  const unreadCount = isLastUnread ? 1 : 0;
  return {
    id,
    kind,
    ...serverFieldsSchema.parse(conversation),
    joinedAt,
    formerMembers: selectFormerMembers(lastMessageSender ? [lastMessageSender] : [], members),
    cursor: conversation.sequence,
    lastChange: toLastChange(conversation.lastMessage),
    lastSentAtMs: Date.parse(conversation.lastMessageAt),
    historyStartMs: lastMessage?.createdAtMs ?? 0,
    hadOlderUnread: conversation.unreadCount > unreadCount,
    lastReadAtMs,
    lastReadMessageId: null,
    lastMessage,
    unreadCount,
    hasUnreadMention: isLastUnread && isMentioned(lastMessage, userId),
  };
}
