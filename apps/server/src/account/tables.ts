import { sql } from 'drizzle-orm';
import { boolean, customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';

/** With this collation one B-tree index serves both the sort order and `LIKE 'prefix%'`. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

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
    aiConsentAt: timestamptz(),
    createdAt: timestamptz().notNull(),
    /** A deleted account keeps its row, without personal data, so that references stay valid. */
    deletedAt: timestamptz(),
    /** Set when every domain has deleted the account's rows. */
    purgedAt: timestamptz(),
  },
  table => [
    // The last two columns let a search read the index alone.
    index('users_discover_order_index')
      .on(table.searchName, table.id, table.displayName, table.avatarId)
      .where(sql`discoverable`),
    index('users_discover_search_index')
      .using('gin', table.searchName.op('gin_trgm_ops'))
      .where(sql`discoverable`),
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
