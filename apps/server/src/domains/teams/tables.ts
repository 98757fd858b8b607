import { TEAM_ROLES, type AssignableRole } from '@wardroom/contracts/teams';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { timestamptz } from '../../infrastructure/database/columns';

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** Always the member whose role is `owner`. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.ownerId)],
);

export type TeamRow = typeof teams.$inferSelect;

export const teamMembers = pgTable(
  'team_members',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: TEAM_ROLES }).notNull(),
    joinedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index().on(table.userId, table.teamId),
    uniqueIndex('team_members_owner_index')
      .on(table.teamId)
      .where(sql`role = 'owner'`),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    inviterId: uuid()
      .notNull()
      .references(() => users.id),
    email: text().notNull(),
    role: text().$type<AssignableRole>().notNull().default('member'),
    tokenHash: text().notNull().unique('invites_token_hash_unique'),
    /** Expiry is not a stored state: a `pending` invite is valid only until `expiresAt`. */
    state: text({ enum: ['pending', 'accepted', 'declined', 'revoked'] })
      .notNull()
      .default('pending'),
    expiresAt: timestamptz().notNull(),
    /** When its recipient last accepted or declined it. */
    consumedAt: timestamptz(),
  },
  table => [
    index().on(table.teamId),
    index().on(table.inviterId),
    index().on(table.email),
    uniqueIndex('invites_pending_index')
      .on(table.teamId, table.email)
      .where(sql`state = 'pending'`),
  ],
);
