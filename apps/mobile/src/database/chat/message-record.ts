import { Model, tableSchema } from '@nozbe/watermelondb';
import { getSortKey, localMessageSchema, type LocalMessage } from '../../chat/local-message';
import { createJsonColumn, JSON_COLUMN } from '../json-column';

/** The columns beside the JSON repeat the fields that queries filter and sort by. */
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

const jsonColumn = createJsonColumn(localMessageSchema);

export class MessageRecord extends Model {
  static override table = messagesTable.name;

  get value(): LocalMessage {
    return jsonColumn.readValue(this);
  }

  set value(message: LocalMessage) {
    this._setRaw('conversation_id', message.conversationId);
    this._setRaw('sort_key', getSortKey(message));
    this._setRaw('sender_id', message.senderId);
    this._setRaw('state', message.state);
    jsonColumn.writeValue(this, message);
  }
}
