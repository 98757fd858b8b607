import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

/** Every instance that listens for notifications, and briefly one that has stopped. */
export const listeners = pgTable('listeners', {
  instanceId: uuid().primaryKey(),
  /** The PostgreSQL process of the instance's LISTEN connection. */
  backendPid: integer().notNull(),
});
