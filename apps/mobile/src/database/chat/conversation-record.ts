import { Model, tableSchema } from '@nozbe/watermelondb';
import { localConversationSchema, type LocalConversation } from '../../chat/local-conversation';
import { createJsonColumn, JSON_COLUMN } from '../json-column';

export const conversationsTable = tableSchema({
  name: 'conversations',
  columns: [{ name: JSON_COLUMN, type: 'string' }],
});

const jsonColumn = createJsonColumn(localConversationSchema);

export class ConversationRecord extends Model {
  static override table = conversationsTable.name;

  get value(): LocalConversation {
    return jsonColumn.readValue(this);
  }

  set value(conversation: LocalConversation) {
    jsonColumn.writeValue(this, conversation);
  }
}
