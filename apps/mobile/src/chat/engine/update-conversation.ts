import { Q } from '@nozbe/watermelondb';
import { deleteCachedAttachment, deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { ConversationRecord } from '../../database/chat/conversation-record';
import { getSortKey } from '../../database/chat/message-record';
import { fetchRecordsById, prepareUpsert } from '../../database/json-column';
import {
  findMessage,
  getConversationCollection,
  getMessageCollection,
  queryUnreadMessages,
  queryVisibleMessages,
} from '../../database/chat/queries';
import { discardEdit } from '../draft';
import { getLastSentAtMs, isFromBlockedUser, type LocalConversation } from '../local-conversation';
import {
  applyPendingChanges,
  isMentioned,
  isTombstone,
  isUnread,
  mergeMessage,
  sortMessages,
  type LocalMessage,
} from '../local-message';
import { runInBackground, runWriter, type ChatContext } from './context';

interface ConversationUpdate {
  fields?: Partial<LocalConversation>;
  messages?: LocalMessage[];
}

type BuildUpdate = (
  conversation: LocalConversation,
) => ConversationUpdate | null | Promise<ConversationUpdate | null>;

/**
 * Writes a conversation and its messages in one transaction, unless `buildUpdate` returns null.
 * Resolves to the stored conversation, or to undefined when there is none or the engine has stopped.
 */
export function updateConversation(
  context: ChatContext,
  conversationId: string,
  buildUpdate: BuildUpdate,
): Promise<LocalConversation | undefined> {
  return runWriter(context, async () => {
    const collection = getConversationCollection(context.services.database);
    const record = (await fetchRecordsById(collection, [conversationId])).get(conversationId);
    if (!record) return undefined;
    const update = await buildUpdate(record.value);
    if (update) await commitUpdate(context, record, update);
    return record.value;
  });
}

/** Replaces the stored copy of `message` with the result of `buildMessage`, unless that is null. */
export function updateMessage(
  context: ChatContext,
  { conversationId, localId }: Pick<LocalMessage, 'conversationId' | 'localId'>,
  buildMessage: (stored: LocalMessage, conversation: LocalConversation) => LocalMessage | null,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversationId, async conversation => {
    const storedMessage = await findMessage(context.services.database, localId);
    const message = storedMessage && buildMessage(storedMessage, conversation);
    return message ? { messages: [message] } : null;
  });
}

async function commitUpdate(
  context: ChatContext,
  conversationRecord: ConversationRecord,
  { fields, messages = [] }: ConversationUpdate,
): Promise<void> {
  const { database } = context.services;
  const messageCollection = getMessageCollection(database);
  const changedIds = messages.map(({ localId }) => localId);
  const records = await fetchRecordsById(messageCollection, changedIds);
  const previousMessages = changedIds.map(localId => records.get(localId)?.value);
  const currentMessages = messages.map((message, index) => {
    const storedMessage = previousMessages[index];
    return storedMessage ? mergeMessage(storedMessage, message) : message;
  });
  const conversation = { ...conversationRecord.value, ...fields };
  const summary = await computeSummaryFields(context, conversation, changedIds, currentMessages);
  const erasedIds = currentMessages.filter(isTombstone).map(({ localId }) => localId);
  if (erasedIds.length > 0) await discardEdit(database, conversation.id, erasedIds);

  const operations = [
    ...currentMessages.map(message =>
      prepareUpsert(messageCollection, records.get(message.localId), message.localId, message),
    ),
    prepareUpsert(getConversationCollection(database), conversationRecord, conversation.id, {
      ...conversation,
      ...summary,
    }),
  ];
  await database.batch(operations.filter(operation => operation !== undefined));

  for (const [index, previous] of previousMessages.entries()) {
    if (previous)
      runInBackground(context, deleteUnusedFiles(context, previous, currentMessages[index]));
  }
}

/** Deletes the files that `previous` refers to and `current` does not. */
export async function deleteUnusedFiles(
  { services }: ChatContext,
  previous: LocalMessage,
  current?: LocalMessage,
): Promise<void> {
  if (previous.localAttachment && !current?.localAttachment)
    await deleteLocalAttachment(services, previous.localAttachment);
  if (previous.attachment && !current?.attachment)
    await deleteCachedAttachment(services, previous.attachment.id);
}

/** Derives the fields from the stored rows other than `changedIds`, plus `changedMessages`. */
async function computeSummaryFields(
  { services, userId }: ChatContext,
  conversation: LocalConversation,
  changedIds: string[],
  changedMessages: LocalMessage[],
): Promise<Partial<LocalConversation>> {
  const { id, historyStartMs, lastReadAtMs } = conversation;
  const isUnchanged = Q.where('id', Q.notIn(changedIds));
  const newestRecords = await queryVisibleMessages(services.database, id, historyStartMs)
    .extend(isUnchanged, Q.sortBy('sort_key', Q.desc), Q.take(1))
    .fetch();
  const unchangedUnread = queryUnreadMessages(services.database, conversation, userId).extend(
    isUnchanged,
  );
  const unchangedUnreadCount = await unchangedUnread.fetchCount();
  const hasUnchangedMention =
    unchangedUnreadCount > 0 &&
    (await unchangedUnread.extend(Q.where('mentioned_ids', Q.includes(userId))).fetchCount()) > 0;

  const visibleMessages = changedMessages.filter(
    message => message.state !== 'hidden' && getSortKey(message) >= historyStartMs,
  );
  const unreadMessages = visibleMessages.filter(
    message => isUnread(message, userId, lastReadAtMs) && !isFromBlockedUser(conversation, message),
  );
  const candidates = [...newestRecords.map(record => record.value), ...visibleMessages];
  const lastMessage = sortMessages(candidates).at(-1);
  const sentTimesMs = changedMessages
    .filter(({ sequence }) => sequence > 0)
    .map(({ createdAtMs }) => createdAtMs);
  return {
    lastSentAtMs: Math.max(getLastSentAtMs(conversation), ...sentTimesMs),
    lastMessage: lastMessage ? applyPendingChanges(lastMessage) : null,
    unreadCount: unchangedUnreadCount + unreadMessages.length,
    hasUnreadMention:
      hasUnchangedMention || unreadMessages.some(message => isMentioned(message, userId)),
  };
}
