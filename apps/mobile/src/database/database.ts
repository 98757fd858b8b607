import { appSchema, Database } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Capabilities } from '../native/capabilities';
import { chatModels, chatTables } from './chat';
import { receiptModels, receiptTables } from './receipts';

// WatermelonDB erases the database when the version rises without a migration to that version.
const schema = appSchema({ version: 1, tables: [...chatTables, ...receiptTables] });
const migrations = schemaMigrations({ migrations: [] });

export function openDatabase(createAdapter: Capabilities['createDatabaseAdapter']): Database {
  return new Database({
    adapter: createAdapter({ schema, migrations }),
    modelClasses: [...chatModels, ...receiptModels],
  });
}
