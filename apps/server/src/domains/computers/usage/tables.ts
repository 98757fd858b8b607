import { date, numeric, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../../infrastructure/database/columns';
import { computers } from '../tables';

/** The minutes of one UTC day in which a computer's state was observed. */
export const dailyUsage = pgTable(
  'daily_usage',
  {
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    runningMinutes: smallint().notNull(),
    idleMinutes: smallint().notNull(),
    stoppedMinutes: smallint().notNull(),
    /** The minutes that the provider bills. None follows the month's maximum cost. */
    billedMinutes: smallint().notNull().default(0),
    /** The provider's price on that day, so that a later change of size does not change the past. */
    hourlyAmount: numeric(),
    currency: text(),
    /** The start of the last minute that was counted. */
    recordedAt: timestamptz().notNull(),
    /** The start of the last idle period that was counted. */
    idleSince: timestamptz(),
  },
  table => [primaryKey({ columns: [table.computerId, table.day] })],
);

/** An admin's price. It replaces the provider's on every day, past ones included. */
export const customPrices = pgTable('custom_prices', {
  computerId: uuid()
    .primaryKey()
    .references(() => computers.id, { onDelete: 'cascade' }),
  amount: numeric().notNull(),
  currency: text().notNull(),
});
