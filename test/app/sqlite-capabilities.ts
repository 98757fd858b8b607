import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createFakeCapabilities } from './fake-capabilities';

/** Fake capabilities whose database is the SQLite file or URI `dbName`. */
export function createSqliteCapabilities(server, dbName) {
  return {
    ...createFakeCapabilities(server),
    createDatabaseAdapter: definition => new SQLiteAdapter({ ...definition, dbName }),
  };
}
