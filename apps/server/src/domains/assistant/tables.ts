import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { messages } from '../chat/tables';
import { timestamptz } from '../../infrastructure/database/columns';

/** A question whose reply an instance is generating. The lease expires only if that instance crashes. */
export const replyLeases = pgTable('reply_leases', {
  questionId: uuid()
    .primaryKey()
    .references(() => messages.id, { onDelete: 'cascade' }),
  expiresAt: timestamptz().notNull(),
});
