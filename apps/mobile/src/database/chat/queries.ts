import { Q, type Collection, type Database, type Query } from '@nozbe/watermelondb';
import { fetchRecordsById } from '../json-column';
import { ConversationRecord, type LocalConversation } from './conversation-record';
import { MessageRecord, type LocalMessage } from './message-record';

export function getConversationCollection(database: Database): Collection<ConversationRecord> {
  return database.get<ConversationRecord>(ConversationRecord.table);
}

export function getMessageCollection(database: Database): Collection<MessageRecord> {
  return database.get<MessageRecord>(MessageRecord.table);
}

export function queryMessageByServerId(database: Database, serverId: string): Query<MessageRecord> {
  return getMessageCollection(database).query(Q.where('server_id', serverId));
}

export async function findConversation(
  database: Database,
  conversationId: string,
): Promise<LocalConversation | undefined> {
  const records = await fetchRecordsById(getConversationCollection(database), [conversationId]);
  return records.get(conversationId)?.value;
}

export async function listConversations(database: Database): Promise<LocalConversation[]> {
  const records = await getConversationCollection(database).query().fetch();
  return records.map(record => record.value);
}

export async function findMessage(
  database: Database,
  localId: string,
): Promise<LocalMessage | undefined> {
  const records = await fetchRecordsById(getMessageCollection(database), [localId]);
  return records.get(localId)?.value;
}

/** Unsorted, because WatermelonDB observes an unsorted query without running it again. */
export function queryVisibleMessages(
  database: Database,
  conversationId: string,
  startMs: number,
): Query<MessageRecord> {
  return getMessageCollection(database).query(
    Q.where('conversation_id', conversationId),
    Q.where('sort_key', Q.gte(startMs)),
    Q.where('state', Q.notEq('hidden')),
  );
}

export function queryUnreadMessages(
  database: Database,
  { id, kind, lastReadAtMs, blockedUserIds }: LocalConversation,
  userId: string,
): Query<MessageRecord> {
  return queryVisibleMessages(database, id, lastReadAtMs + 1).extend(
    Q.where('state', 'sent'),
    // `notIn` also excludes null, which outside the assistant's conversation is a system message.
    Q.where('sender_id', kind === 'ai' ? Q.notEq(userId) : Q.notIn([userId, ...blockedUserIds])),
  );
}

/** The pending and failed messages of every conversation. */
export function queryUnsentMessages(database: Database): Query<MessageRecord> {
  return getMessageCollection(database).query(Q.where('state', Q.oneOf(['pending', 'failed'])));
}
