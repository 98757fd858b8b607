import { tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { addColumns, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import { normalizeSearchText } from '@wardroom/contracts/common';
import { z } from 'zod';
import { JSON_COLUMN, JsonRecord, type QueryColumns } from '../json-column';
import { localAttachmentSchema, storedAttachmentSchema } from '../stored-attachment';

/** Larger than any timestamp, so that pending messages sort last regardless of the phone's clock. */
export const PENDING_SORT_OFFSET = 1e14;

const mentionsSchema = z.array(
  z.object({ userId: z.string(), offset: z.number(), length: z.number() }),
);

/** The user's changes that the server has not confirmed. The other fields hold the server's copy. */
const pendingChangesSchema = z.object({
  deletion: z.literal(true).optional(),
  edit: z.object({ body: z.string(), mentions: mentionsSchema.optional() }).optional(),
  reaction: z.object({ userId: z.string(), emoji: z.string().nullable() }).optional(),
});
export type PendingChanges = z.infer<typeof pendingChangesSchema>;

/** It parses the rows of every earlier release, so a new field is optional or has a default. */
export const localMessageSchema = z.object({
  localId: z.string(),
  /** Null until the server has stored the message. */
  serverId: z.string().nullable(),
  conversationId: z.string(),
  /** Null for the assistant's replies and for system messages. */
  senderId: z.string().nullable(),
  clientId: z.string(),
  body: z.string(),
  attachment: storedAttachmentSchema.nullable(),
  /** The picked file. It is kept until the message is sent, so that Retry can upload it again. */
  localAttachment: localAttachmentSchema.nullable(),
  /** Set on a system message. Its other fields are parsed when it is shown. */
  systemEvent: z.looseObject({ kind: z.string() }).optional(),
  replyOutcome: z.enum(['completed', 'stopped', 'failed']).optional(),
  replyToId: z.string().optional(),
  mentions: mentionsSchema.optional(),
  albumId: z.string().optional(),
  reactions: z.record(z.string(), z.string()).optional(),
  isEdited: z.boolean().optional(),
  pendingChanges: pendingChangesSchema.optional(),
  /** The error code of a reverted change, until the user dismisses its notice. */
  changeFailureCode: z.string().optional(),
  /** The text of a reverted edit, which its notice offers to copy. */
  revertedEditBody: z.string().optional(),
  state: z.enum(['pending', 'failed', 'sent', 'deleted', 'hidden']),
  /** The error code of a `failed` message. */
  failureCode: z.string().nullable(),
  /** The sequence number of the server's copy, or 0 when it is unknown. */
  sequence: z.number().default(0),
  /** The server's time, or an estimate of it while the message is unsent. */
  createdAtMs: z.number(),
  expiresAtMs: z.number().optional(),
});
export type LocalMessage = z.infer<typeof localMessageSchema>;

/** A failed message keeps its time, so that it does not stay the conversation's last message. */
export function getSortKey(message: LocalMessage): number {
  return message.createdAtMs + (message.state === 'pending' ? PENDING_SORT_OFFSET : 0);
}

function getSearchColumns(message: LocalMessage): QueryColumns {
  if (message.systemEvent || message.pendingChanges?.deletion)
    return { search_text: '', attachment_kind: null };
  const file = message.attachment ?? message.localAttachment;
  // A photo or a video has only a generated name.
  const fileName = file?.kind === 'document' ? file.name : '';
  return {
    search_text: normalizeSearchText(`${message.body} ${fileName}`),
    attachment_kind: file?.kind ?? null,
  };
}

const VERSION_2_COLUMNS: ColumnSchema[] = [
  { name: 'server_id', type: 'string', isOptional: true, isIndexed: true },
  { name: 'expires_at', type: 'number', isOptional: true, isIndexed: true },
  { name: 'has_pending_changes', type: 'boolean', isIndexed: true },
  { name: 'mentioned_ids', type: 'string', isOptional: true },
  { name: 'search_text', type: 'string', isOptional: true },
  { name: 'attachment_kind', type: 'string', isOptional: true },
];

/** `messages_search` covers a search's filters, so that only its matches are read from the table. */
const VERSION_2_INDEXES = `
  create index messages_search on messages (sort_key, search_text, attachment_kind, conversation_id);
  create index messages_attachments on messages (conversation_id, sort_key)
    where attachment_kind is not null;
  create index messages_attachment_kinds on messages (attachment_kind, sort_key)
    where attachment_kind is not null;`;

export const messagesTable = tableSchema({
  name: 'messages',
  columns: [
    { name: 'conversation_id', type: 'string' },
    { name: 'sort_key', type: 'number' },
    { name: 'sender_id', type: 'string', isOptional: true },
    { name: 'state', type: 'string', isIndexed: true },
    { name: JSON_COLUMN, type: 'string' },
    ...VERSION_2_COLUMNS,
  ],
  // `isIndexed` cannot declare a composite index.
  unsafeSql: sql =>
    `${sql}create index messages_page on messages (conversation_id, sort_key);${VERSION_2_INDEXES}`,
});

export const messageVersion2Steps = [
  addColumns({ table: messagesTable.name, columns: VERSION_2_COLUMNS }),
  unsafeExecuteSql(VERSION_2_INDEXES),
  // Android's SQLite may lack `json_extract`. The key with its quotes has 12 characters, a UUID 36.
  unsafeExecuteSql(`update messages set server_id = substr(json, instr(json, '"serverId":"') + 12, 36)
    where state not in ('pending', 'failed');`),
];

export class MessageRecord extends JsonRecord<LocalMessage> {
  static override table = messagesTable.name;
  protected readonly valueSchema = localMessageSchema;

  protected override getQueryColumns(message: LocalMessage): QueryColumns {
    return {
      conversation_id: message.conversationId,
      sort_key: getSortKey(message),
      sender_id: message.senderId,
      state: message.state,
      server_id: message.serverId,
      expires_at: message.expiresAtMs ?? null,
      has_pending_changes: Boolean(message.serverId && message.pendingChanges),
      mentioned_ids: message.mentions?.map(({ userId }) => userId).join() ?? null,
      ...getSearchColumns(message),
    };
  }
}
