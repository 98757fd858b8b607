import {
  CONVERSATION_KINDS,
  MEMBER_ROLES,
  MESSAGE_STATES,
  REPLY_OUTCOMES,
  type Mention,
  type SystemEvent,
} from '@wardroom/contracts/chat';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { teams } from '../teams/tables';
import { bytea, timestamptz } from '../../infrastructure/database/columns';

/** Every change to a conversation's messages or members holds the lock of its row. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: CONVERSATION_KINDS }).notNull(),
    name: text(),
    avatarId: uuid(),
    /** A foreign key would lock the user out of order when a transaction updates this row twice. */
    createdBy: uuid().notNull(),
    teamId: uuid()
      .unique('conversations_team_id_unique')
      .references(() => teams.id, { onDelete: 'cascade' }),
    /** Null while AI is off. Only messages with a later `createdAt` can reach the model. */
    aiEnabledAt: timestamptz(),
    /** The sorted member ids of a direct or assistant conversation, of which only one may exist. */
    fixedMemberIds: uuid().array().unique(),
    /** Identifies a group's member list. A trigger replaces it whenever the list changes. */
    memberVersion: uuid(),
    /** Applies to new messages only. */
    expiryDays: integer(),
    /** The sequence number of the latest change. */
    sequence: integer().notNull().default(0),
    /** The next message is later than this. A join advances it too, to the new `joinedAt`. */
    lastMessageAt: timestamptz().notNull(),
  },
  table => [
    index('conversations_group_creator_index')
      .on(table.createdBy)
      .where(sql`kind = 'group'`),
    index('conversations_avatar_index')
      .on(table.avatarId)
      .where(sql`avatar_id IS NOT NULL`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: MEMBER_ROLES }).notNull().default('member'),
    joinedAt: timestamptz().notNull(),
    lastReadAt: timestamptz().notNull(),
    /** What others may know of `lastReadAt`. It moves only while the user has read receipts on. */
    sharedReadAt: timestamptz(),
    mutedUntil: timestamptz(),
    isPinned: boolean().notNull().default(false),
    /** A time instead of a flag, so that a send unarchives without writing a membership. */
    archivedThrough: timestamptz(),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('memberships_user_index').on(table.userId, table.conversationId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    /** A trigger cascades the conversation's deletion. A foreign key would add a query to each send. */
    conversationId: uuid().notNull(),
    /** Null for the assistant and the system. A foreign key would lock the user on every send. */
    senderId: uuid(),
    clientId: text().notNull(),
    /** Null in a tombstone. */
    encryptedBody: bytea(),
    attachmentId: uuid(),
    systemEvent: jsonb().$type<SystemEvent>(),
    replyOutcome: text({ enum: REPLY_OUTCOMES }),
    replyToId: uuid(),
    mentions: jsonb().$type<Mention[]>(),
    albumId: uuid(),
    /** Each reacting user's emoji, by user id. */
    reactions: jsonb().$type<Record<string, string>>(),
    editedAt: timestamptz(),
    expiresAt: timestamptz(),
    /** Here `hidden` applies to every member; `hiddenMessages` holds "Delete for me". */
    state: text({ enum: MESSAGE_STATES }).notNull().default('sent'),
    sequence: integer().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('messages_client_id_index').on(table.senderId, table.clientId),
    // Expired messages leave tombstones, which a page of history must not have to skip.
    index('messages_visible_index')
      .on(table.conversationId, table.createdAt)
      .where(sql`state <> 'hidden'`),
    index('messages_expiry_index')
      .on(table.expiresAt)
      .where(sql`expires_at IS NOT NULL`),
    index('messages_reaction_index')
      .using('gin', table.reactions)
      .where(sql`reactions IS NOT NULL`),
    index('messages_system_index')
      .on(table.clientId)
      .where(sql`system_event IS NOT NULL`),
    index('messages_change_index').on(table.conversationId, table.sequence),
    uniqueIndex('messages_attachment_index')
      .on(table.attachmentId)
      .where(sql`attachment_id IS NOT NULL`),
  ],
);

export const hiddenMessages = pgTable(
  'hidden_messages',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid().notNull(),
    sequence: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('hidden_messages_change_index').on(table.userId, table.conversationId, table.sequence),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
