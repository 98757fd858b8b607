import type { StartRequestState } from '@wardroom/contracts/computers';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../../../infrastructure/database/columns';
import { users } from '../../account/tables';
import { computers } from '../tables';

// Every change to these rows holds their computer's lock, and gives the computer a new revision.

/** A row is deleted when its reservation ends. */
export const reservations = pgTable(
  'reservations',
  {
    id: uuid().primaryKey(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    holderId: uuid()
      .notNull()
      .references(() => users.id),
    /** The admin who started the computer at the holder's request, and is reminded at the end. */
    starterId: uuid().references(() => users.id),
    encryptedNote: bytea().notNull(),
    startedAt: timestamptz().notNull(),
    endsAt: timestamptz().notNull(),
    /** `endsAt`, or the end of a claim's lease. */
    nextCheckAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex().on(table.computerId),
    index().on(table.holderId),
    index().on(table.nextCheckAt),
  ],
);
export type ReservationRow = typeof reservations.$inferSelect;

export const startRequests = pgTable(
  'start_requests',
  {
    id: uuid().primaryKey(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    durationMinutes: integer().notNull(),
    encryptedNote: bytea().notNull(),
    state: text().$type<StartRequestState>().notNull(),
    closedById: uuid().references(() => users.id),
    expiresAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('start_requests_pending_index')
      .on(table.computerId)
      .where(sql`state = 'pending'`),
    index().on(table.computerId),
    index().on(table.requesterId),
  ],
);
export type StartRequestRow = typeof startRequests.$inferSelect;
