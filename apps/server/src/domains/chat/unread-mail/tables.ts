import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../../infrastructure/database/columns';

/** Apart from `users`, whose row locks serialise other work. */
export const userPresence = pgTable('user_presence', {
  userId: uuid().primaryKey(),
  lastConnectedAt: timestamptz(),
  /** Set by an e-mail about unread messages, and cleared by the next connection. */
  isUnreadMailSent: boolean().notNull(),
});

/** One row. Each message up to `checkedThrough` has been checked, or precedes the feature. */
export const unreadMailCursor = pgTable('unread_mail_cursor', {
  id: boolean().primaryKey().default(true),
  checkedThrough: timestamptz().notNull(),
});
