import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

/** Every instance that listens for notifications, and briefly one that has stopped. */
export const listeners = pgTable('listeners', {
  instanceId: uuid().primaryKey(),
  /** The PostgreSQL process of the instance's LISTEN connection. */
  backendPid: integer().notNull(),
});

/** The instance of every authenticated socket, by which `send_messages` routes its notifications. */
export const socketRoutes = pgTable(
  'socket_routes',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    instanceId: uuid()
      .notNull()
      .references(() => listeners.instanceId, { onDelete: 'cascade' }),
  },
  table => [index().on(table.userId, table.instanceId)],
);

/** One row per user, or one for each of the latest changes if they were concurrent. */
export const dataVersions = pgTable(
  'data_versions',
  { userId: uuid().notNull(), version: uuid().notNull().defaultRandom() },
  table => [primaryKey({ columns: [table.userId, table.version] })],
);
