import { tableSchema } from '@nozbe/watermelondb';
import { z } from 'zod';
import { JSON_COLUMN, JsonRecord } from '../json-column';
import { localMessageSchema } from './message-record';

const profileSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarId: z.string().nullable(),
});

/** The fields that every sync takes from the server as they are. */
export const serverFieldsSchema = z.object({
  name: z.string().nullable(),
  avatarId: z.string().nullable().default(null),
  teamId: z.string().nullable().default(null),
  aiEnabledAt: z.string().nullable().default(null),
  members: z.array(profileSchema.extend({ role: z.enum(['admin', 'member']) })),
  /** `removed` is the device's own: the user is no longer a member, and unsent messages remain. */
  sendPermission: z.enum(['allowed', 'request_required', 'peer_deleted', 'removed']),
  mutedUntil: z.string().nullable().default(null),
  isPinned: z.boolean().default(false),
  archivedThrough: z.string().nullable().default(null),
  expiryDays: z.number().nullable().default(null),
  blockedUserIds: z.array(z.string()).default([]),
  readByAllAt: z.string().nullable().default(null),
  detailsHash: z.string().default(''),
});

/** It parses the rows of every earlier release, so a new field is optional or has a default. */
const localConversationSchema = serverFieldsSchema.extend({
  id: z.string(),
  kind: z.enum(['direct', 'group', 'ai']),
  joinedAt: z.string(),
  /** Users whose stored messages still need a name. */
  formerMembers: z.array(profileSchema),
  /** Every change up to this sequence number has been applied. */
  cursor: z.number(),
  /** The last change up to `cursor`. A server that lacks it was restored from a backup. */
  lastChange: z.object({ id: z.string(), sequence: z.number() }).optional(),
  /** The latest `createdAtMs` that the server has delivered. It never decreases. */
  lastSentAtMs: z.number().optional(),
  /** Every message from this time on is stored. It is 0 when the whole history is. */
  historyStartMs: z.number(),
  /** Whether unread messages preceded the first stored one, when the conversation was new here. */
  hadOlderUnread: z.boolean().default(false),
  lastReadAtMs: z.number(),
  /** The last message read on this device, kept until it is sent to the server. */
  lastReadMessageId: z.string().nullable(),
  /** Derived from the stored messages on every write, as are the next two. It may be unsent. */
  lastMessage: localMessageSchema.nullable(),
  unreadCount: z.number(),
  hasUnreadMention: z.boolean().default(false),
});
export type LocalConversation = z.infer<typeof localConversationSchema>;

export const conversationsTable = tableSchema({
  name: 'conversations',
  columns: [{ name: JSON_COLUMN, type: 'string' }],
});

export class ConversationRecord extends JsonRecord<LocalConversation> {
  static override table = conversationsTable.name;
  protected readonly valueSchema = localConversationSchema;
}
