import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './infrastructure/database/connection';
import { createJobLogger } from './infrastructure/jobs/jobs';
import type { Logger } from './infrastructure/logger';

// Resolved through the package, because this file's location differs between src/ and dist/.
const PACKAGE_FILE = createRequire(import.meta.url).resolve('@wardroom/server/package.json');
const MIGRATION_DIRECTORY = path.join(path.dirname(PACKAGE_FILE), 'migrations');

/** Holds an advisory lock, so that instances that start together migrate one at a time. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('wardroom_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATION_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
