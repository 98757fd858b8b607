import type { NoticeKind } from '@wardroom/contracts/computers';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../../infrastructure/database/columns';
import { users } from '../../account/tables';
import { computers } from '../tables';

/** Stored, so that a phone without a socket notifies of them at its next check. */
export const computerNotices = pgTable(
  'computer_notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    teamId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    /** Null for the whole team. */
    recipientId: uuid().references(() => users.id),
    actorId: uuid().references(() => users.id),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  table => [index().on(table.teamId, table.expiresAt), index().on(table.computerId)],
);
