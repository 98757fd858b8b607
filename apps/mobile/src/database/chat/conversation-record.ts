import { tableSchema } from '@nozbe/watermelondb';
import { localConversationSchema, type LocalConversation } from '../../chat/local-conversation';
import { JSON_COLUMN, JsonRecord } from '../json-column';

export const conversationsTable = tableSchema({
  name: 'conversations',
  columns: [{ name: JSON_COLUMN, type: 'string' }],
});

export class ConversationRecord extends JsonRecord<LocalConversation> {
  static override table = conversationsTable.name;
  protected readonly valueSchema = localConversationSchema;
}
