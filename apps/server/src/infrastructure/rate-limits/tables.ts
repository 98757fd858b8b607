import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().notNull(),
    resetsAt: timestamptz().notNull(),
    usedCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.key, table.resetsAt] })],
);
