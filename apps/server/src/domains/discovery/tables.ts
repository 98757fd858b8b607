import { REPORT_REASONS } from '@wardroom/contracts/discovery';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  pgView,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { bytea, byteOrderedText, timestamptz } from '../../infrastructure/database/columns';

/** Where in its name a suffix starts. Matches of a lower rank are listed first. */
export const SUFFIX_RANKS = { wholeName: 0, wordStart: 1, insideWord: 2 };

/**
 * Discover's search index: every suffix of every discoverable name. A name contains a search term
 * when one of its suffixes starts with it, so a page of matches is one short range of the primary
 * key. A trigger on `users` writes the rows; see migrations/0006_index_names.sql.
 */
export const nameSuffixes = pgTable(
  'name_suffixes',
  {
    rank: smallint().notNull(),
    suffix: byteOrderedText().notNull(),
    searchName: byteOrderedText().notNull(),
    userId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.rank, table.suffix, table.searchName, table.userId] })],
);

/** An accepted request is kept, because it records the consent to a direct conversation. */
export const chatRequests = pgTable(
  'chat_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: uuid()
      .notNull()
      .references(() => users.id),
    toId: uuid()
      .notNull()
      .references(() => users.id),
    encryptedNote: bytea(),
    /** Expiry is not a stored state: it follows from `createdAt` and `REQUEST_LIFETIME_MS`. */
    state: text({ enum: ['pending', 'accepted', 'declined'] })
      .notNull()
      .default('pending'),
    /** The row stays until it expires, because the daily quota and a resend depend on it. */
    isWithdrawn: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index().on(table.fromId, table.toId),
    uniqueIndex('chat_requests_pair_index')
      .on(table.fromId, table.toId)
      .where(sql`NOT is_withdrawn`),
    index().on(table.toId, table.state),
    index('chat_requests_expiry_index')
      .on(table.createdAt)
      .where(sql`state <> 'accepted'`),
  ],
);

/** Who may chat with whom, blocks aside: each pair in both orders, once for each reason. */
export const chatConsents = pgView('chat_consents', {
  userId: uuid('user_id').notNull(),
  peerId: uuid('peer_id').notNull(),
}).as(sql`
  SELECT from_id AS user_id, to_id AS peer_id FROM chat_requests WHERE state = 'accepted'
  UNION ALL
  SELECT to_id, from_id FROM chat_requests WHERE state = 'accepted'
  UNION ALL
  SELECT member.user_id, peer.user_id FROM team_members member JOIN team_members peer USING (team_id)
`);

export type ChatRequestRow = typeof chatRequests.$inferSelect;

export const bios = pgTable('bios', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  encryptedText: bytea().notNull(),
});

export const contactLinks = pgTable('contact_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  tokenHash: text().notNull().unique(),
  /** Lets each of the owner's devices show the same link. */
  encryptedToken: bytea().notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null in a report on an assistant reply. */
    reportedId: uuid().references(() => users.id),
    /** Without a foreign key, because the report outlives the message. */
    messageId: uuid(),
    encryptedMessageText: bytea(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    encryptedComment: bytea(),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.reporterId), index().on(table.reportedId)],
);
