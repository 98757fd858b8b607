import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { byteOrderedText, timestamptz } from '../../infrastructure/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted, which frees the address. */
    email: text().unique(),
    /** Empty before Profile setup and after deletion. */
    displayName: text().notNull().default(''),
    searchName: byteOrderedText()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(display_name)`),
    avatarId: uuid(),
    discoverable: boolean().notNull().default(false),
    readReceiptsEnabled: boolean().notNull().default(true),
    alertEmailsEnabled: boolean().notNull().default(true),
    unreadEmailsEnabled: boolean().notNull().default(true),
    aiConsentAt: timestamptz(),
    createdAt: timestamptz().notNull(),
    /** While it is set, sign-in is rejected. */
    suspendedAt: timestamptz(),
    /** A deleted account keeps its row, without personal data, so that references stay valid. */
    deletedAt: timestamptz(),
    /** Set when every domain has deleted the account's rows. */
    purgedAt: timestamptz(),
  },
  table => [
    index('users_avatar_index')
      .on(table.avatarId)
      .where(sql`avatar_id IS NOT NULL`),
    index('users_unpurged_index')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL AND purged_at IS NULL`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** Selects a `PublicProfile`. */
export const publicProfileColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarId: users.avatarId,
};
