import { REPORT_REASONS } from '@wardroom/contracts/discovery';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { bytea, timestamptz } from '../database/columns';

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
    createdAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex().on(table.fromId, table.toId),
    index().on(table.toId, table.state),
    index('chat_requests_expiry_index')
      .on(table.createdAt)
      .where(sql`state <> 'accepted'`),
  ],
);

export type ChatRequestRow = typeof chatRequests.$inferSelect;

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
    reportedId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    encryptedComment: bytea(),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.reporterId), index().on(table.reportedId)],
);
