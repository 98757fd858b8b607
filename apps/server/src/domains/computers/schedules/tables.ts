import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../../infrastructure/database/columns';
import { users } from '../../account/tables';
import { computers } from '../tables';

/** Every change to a row, except a claim, holds its computer's lock. */
export const schedules = pgTable(
  'schedules',
  {
    computerId: uuid()
      .primaryKey()
      .references(() => computers.id, { onDelete: 'cascade' }),
    /** The actor of the schedule's actions. */
    updatedById: uuid()
      .notNull()
      .references(() => users.id),
    startTime: text(),
    stopTime: text(),
    weekdays: integer().array().notNull(),
    timeZone: text().notNull(),
    /** Like `nextStopAt`, the earliest occurrence that has neither run nor been skipped. */
    nextStartAt: timestamptz(),
    nextStopAt: timestamptz(),
    /** The time that the team was given for the stop at `nextStopAt`. Null before the warning. */
    warnedStopAt: timestamptz(),
    isStopPostponed: boolean().notNull(),
    nextCheckAt: timestamptz().notNull(),
  },
  table => [index().on(table.nextCheckAt), index().on(table.updatedById)],
);
export type ScheduleRow = typeof schedules.$inferSelect;
