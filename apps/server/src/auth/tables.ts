import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { timestamptz } from '../database/columns';

/** One signed-in device. Revocation deletes the row. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceName: text().notNull(),
    platform: text({ enum: ['ios', 'android'] }).notNull(),
    createdAt: timestamptz().notNull(),
    lastActiveAt: timestamptz().notNull(),
  },
  table => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamptz().notNull(),
  },
  table => [index().on(table.authSessionId)],
);
