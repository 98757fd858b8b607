import { IDENTITY_PROVIDERS, REVOCATION_REASONS } from '@wardroom/contracts/auth';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { bytea, timestamptz } from '../../infrastructure/database/columns';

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
    /** The refresh token that was exchanged last. Null before the first refresh. */
    lastUsedTokenHash: text(),
    createdAt: timestamptz().notNull(),
    lastActiveAt: timestamptz().notNull(),
  },
  table => [index().on(table.userId)],
);

/** A replaced token keeps its row until it expires, so that its reuse can be detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    /** The token that was exchanged for this one. Null for the token issued at sign-in. */
    parentTokenHash: text(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamptz().notNull(),
  },
  table => [index().on(table.authSessionId), index().on(table.expiresAt)],
);

/** The revocation reason that a refresh with the token returns. It holds no reference to the user. */
export const revokedTokens = pgTable('revoked_tokens', {
  tokenHash: text().primaryKey(),
  reason: text({ enum: REVOCATION_REASONS }).notNull(),
  expiresAt: timestamptz().notNull(),
});

/** The current code and the failed attempts of one e-mail address, with or without an account. */
export const signInChallenges = pgTable('sign_in_challenges', {
  emailHash: text().primaryKey(),
  codeHash: text(),
  codeExpiresAt: timestamptz(),
  /** The auth session that the code created, which a retry of that request replaces. */
  authSessionId: uuid(),
  failureCount: integer().notNull().default(0),
  lockedUntil: timestamptz(),
  updatedAt: timestamptz().notNull(),
});

export const platformIdentities = pgTable(
  'platform_identities',
  {
    provider: text({ enum: IDENTITY_PROVIDERS }).notNull(),
    /** The identity token's `sub` claim. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  table => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** Apple's refresh tokens, stored only to be revoked when the account is deleted. */
export const appleTokens = pgTable(
  'apple_tokens',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    encryptedToken: bytea().notNull(),
  },
  table => [index().on(table.userId)],
);
