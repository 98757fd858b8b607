import { tableSchema } from '@nozbe/watermelondb';
import { getSortKey, localMessageSchema, type LocalMessage } from '../../chat/local-message';
import { JSON_COLUMN, JsonRecord, type QueryColumns } from '../json-column';

export const messagesTable = tableSchema({
  name: 'messages',
  columns: [
    { name: 'conversation_id', type: 'string' },
    { name: 'sort_key', type: 'number' },
    { name: 'sender_id', type: 'string', isOptional: true },
    { name: 'state', type: 'string', isIndexed: true },
    { name: JSON_COLUMN, type: 'string' },
  ],
  // `isIndexed` cannot declare a composite index.
  unsafeSql: sql => `${sql}create index messages_page on messages (conversation_id, sort_key);`,
});

export class MessageRecord extends JsonRecord<LocalMessage> {
  static override table = messagesTable.name;
  protected readonly valueSchema = localMessageSchema;

  protected override getQueryColumns(message: LocalMessage): QueryColumns {
    return {
      conversation_id: message.conversationId,
      sort_key: getSortKey(message),
      sender_id: message.senderId,
      state: message.state,
    };
  }
}
