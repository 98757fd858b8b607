import { Q } from '@nozbe/watermelondb';
import type { ConversationRecord } from '../../database/chat/conversation-record';
import { fetchRecordsById, prepareUpsert } from '../../database/json-column';
import {
  getConversationCollection,
  getMessageCollection,
  queryUnreadMessages,
  queryVisibleMessages,
} from '../../database/chat/queries';
import type { LocalConversation } from '../local-conversation';
import {
  getSortKey,
  isStaleCopy,
  isUnread,
  sortMessages,
  type LocalMessage,
} from '../local-message';
import { runInBackground, runWriter, type ChatContext } from './context';
import { deleteUnusedFiles } from './message-files';

interface ConversationUpdate {
  fields?: Partial<LocalConversation>;
  messages?: LocalMessage[];
  removedLocalIds?: string[];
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

async function commitUpdate(
  context: ChatContext,
  conversationRecord: ConversationRecord,
  { fields, messages = [], removedLocalIds = [] }: ConversationUpdate,
): Promise<void> {
  const { database } = context.services;
  const messageCollection = getMessageCollection(database);
  const changedIds = [...messages.map(({ localId }) => localId), ...removedLocalIds];
  const records = await fetchRecordsById(messageCollection, changedIds);
  const previousMessages = [...records.values()].map(record => record.value);
  const currentMessages = messages.map(message => {
    const storedMessage = records.get(message.localId)?.value;
    return storedMessage && isStaleCopy(message, storedMessage) ? storedMessage : message;
  });
  const conversation = { ...conversationRecord.value, ...fields };
  const summary = await summarizeMessages(context, conversation, changedIds, currentMessages);

  const operations = [
    ...currentMessages.map(message =>
      prepareUpsert(messageCollection, records.get(message.localId), message.localId, message),
    ),
    ...removedLocalIds.map(localId => records.get(localId)?.prepareDestroyPermanently()),
    prepareUpsert(getConversationCollection(database), conversationRecord, conversation.id, {
      ...conversation,
      ...summary,
    }),
  ];
  await database.batch(operations.filter(operation => operation !== undefined));

  for (const previous of previousMessages) {
    const current = currentMessages.find(({ localId }) => localId === previous.localId);
    runInBackground(context, deleteUnusedFiles(context.services, previous, current));
  }
}

/** The summary after the write: the stored rows other than `changedIds`, plus `changedMessages`. */
async function summarizeMessages(
  { services, userId }: ChatContext,
  conversation: LocalConversation,
  changedIds: string[],
  changedMessages: LocalMessage[],
): Promise<Pick<LocalConversation, 'lastMessage' | 'unreadCount'>> {
  const { id, historyStartMs, lastReadAtMs } = conversation;
  const isUnchanged = Q.where('id', Q.notIn(changedIds));
  const newestRecords = await queryVisibleMessages(services.database, id, historyStartMs)
    .extend(isUnchanged, Q.sortBy('sort_key', Q.desc), Q.take(1))
    .fetch();
  const unchangedUnreadCount = await queryUnreadMessages(services.database, conversation, userId)
    .extend(isUnchanged)
    .fetchCount();

  const visibleMessages = changedMessages.filter(
    message => message.state !== 'hidden' && getSortKey(message) >= historyStartMs,
  );
  const unreadMessages = visibleMessages.filter(message => isUnread(message, userId, lastReadAtMs));
  const candidates = [...newestRecords.map(record => record.value), ...visibleMessages];
  return {
    lastMessage: sortMessages(candidates).at(-1) ?? null,
    unreadCount: unchangedUnreadCount + unreadMessages.length,
  };
}
