import { Q } from '@nozbe/watermelondb';
import type { Conversation } from '@wardroom/contracts/chat';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import { fetchRecordsById, prepareUpsert } from '../../database/json-column';
import { getConversationCollection, getMessageCollection } from '../../database/chat/queries';
import { EMPTY_DRAFT, readDrafts, writeDraft } from '../draft';
import {
  localConversationSchema,
  selectFormerMembers,
  type LocalConversation,
} from '../local-conversation';
import { isUnread, toLocalMessage } from '../local-message';
import { runWriter, type ChatContext } from './context';
import { deleteUnusedFiles } from './message-files';

/** Stores the conversations that are new to the device, and updates the details of the others. */
export async function saveConversations(
  context: ChatContext,
  conversations: Conversation[],
): Promise<LocalConversation[]> {
  const { database } = context.services;
  const collection = getConversationCollection(database);
  const ids = conversations.map(({ id }) => id);
  const records = await fetchRecordsById(collection, ids);

  for (const { id, joinedAt } of conversations) {
    const hasRejoined = records.has(id) && records.get(id)?.value.joinedAt !== joinedAt;
    if (!hasRejoined) continue;
    await removeConversation(context, id);
    records.delete(id);
  }

  const savedConversations = await runWriter(context, async () => {
    const values = conversations.map(conversation => {
      const storedConversation = records.get(conversation.id)?.value;
      return storedConversation
        ? mergeDetails(storedConversation, conversation)
        : toLocalConversation(conversation, context.userId);
    });
    const newMessages = values
      .filter(({ id }) => !records.has(id))
      .flatMap(({ lastMessage }) => lastMessage ?? []);
    const operations = [
      ...values.map(value => prepareUpsert(collection, records.get(value.id), value.id, value)),
      ...newMessages.map(message =>
        prepareUpsert(getMessageCollection(database), undefined, message.localId, message),
      ),
    ];
    await database.batch(operations.filter(operation => operation !== undefined));
    return values;
  });
  return savedConversations ?? [];
}

/** Removes the conversation with its messages, draft and files. */
export async function removeConversation(
  context: ChatContext,
  conversationId: string,
): Promise<void> {
  const { services } = context;
  const { database } = services;
  await runWriter(context, async () => {
    const records = await fetchRecordsById(getConversationCollection(database), [conversationId]);
    const messageRecords = await getMessageCollection(database)
      .query(Q.where('conversation_id', conversationId))
      .fetch();

    // The rows are deleted last, so that the next sync repeats an interrupted removal.
    for (const record of messageRecords) await deleteUnusedFiles(services, record.value);
    const draft = (await readDrafts(database))[conversationId];
    if (draft?.attachment) await deleteLocalAttachment(services, draft.attachment);
    await writeDraft(database, conversationId, EMPTY_DRAFT);
    await database.batch(
      [...records.values(), ...messageRecords].map(record => record.prepareDestroyPermanently()),
    );
  });
}

/** The fields that every sync takes from the server as they are. */
const serverFieldsSchema = localConversationSchema.pick({
  name: true,
  avatarId: true,
  teamId: true,
  aiEnabledAt: true,
  members: true,
  sendPermission: true,
  mutedUntil: true,
  isPinned: true,
  archivedThrough: true,
});

function toLocalConversation(conversation: Conversation, userId: string): LocalConversation {
  const { id, kind, members, joinedAt, lastMessageSender } = conversation;
  const lastMessage = conversation.lastMessage && toLocalMessage(conversation.lastMessage);
  const lastReadAtMs = Date.parse(conversation.lastReadAt);
  return {
    id,
    kind,
    ...serverFieldsSchema.parse(conversation),
    joinedAt,
    formerMembers: selectFormerMembers(lastMessageSender ? [lastMessageSender] : [], members),
    cursor: conversation.sequence,
    historyStartMs: lastMessage?.createdAtMs ?? 0,
    lastReadAtMs,
    lastReadMessageId: null,
    lastMessage,
    unreadCount: lastMessage && isUnread(lastMessage, userId, lastReadAtMs) ? 1 : 0,
  };
}

function mergeDetails(
  storedConversation: LocalConversation,
  conversation: Conversation,
): LocalConversation {
  const formerMembers = selectFormerMembers(
    [...storedConversation.formerMembers, ...storedConversation.members],
    conversation.members,
  );
  return { ...storedConversation, ...serverFieldsSchema.parse(conversation), formerMembers };
}
