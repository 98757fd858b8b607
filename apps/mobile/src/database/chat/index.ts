import type { Model, TableSchema } from '@nozbe/watermelondb';
import { ConversationRecord, conversationsTable } from './conversation-record';
import { MessageRecord, messagesTable } from './message-record';

export const chatTables: TableSchema[] = [conversationsTable, messagesTable];
export const chatModels: (typeof Model)[] = [ConversationRecord, MessageRecord];
