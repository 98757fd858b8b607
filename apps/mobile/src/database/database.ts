import { appSchema, Database } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Capabilities } from '../native/capabilities';
import { ConversationRecord, conversationsTable } from './chat/conversation-record';
import { MessageRecord, messagesTable, messageVersion2Steps } from './chat/message-record';
import { ReceiptRecord, receiptsTable, receiptVersion2Steps } from './receipts/receipt-record';
import { SubtotalRecord, subtotalsTable } from './receipts/subtotal-record';

// WatermelonDB erases the database when the version rises without a migration to that version.
const schema = appSchema({
  version: 2,
  tables: [conversationsTable, messagesTable, receiptsTable, subtotalsTable],
});
const migrations = schemaMigrations({
  migrations: [{ toVersion: 2, steps: [...messageVersion2Steps, ...receiptVersion2Steps] }],
});

export function openDatabase(createAdapter: Capabilities['createDatabaseAdapter']): Database {
  return new Database({
    adapter: createAdapter({ schema, migrations }),
    modelClasses: [ConversationRecord, MessageRecord, ReceiptRecord, SubtotalRecord],
  });
}
