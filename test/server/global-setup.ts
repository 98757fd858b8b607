import { connectDatabase } from '@wardroom/server/infrastructure/database/connection';
import { migrateDatabase } from '@wardroom/server/migrate';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { runProcess } from '@wardroom/server/infrastructure/process';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createDatabaseName } from './temporary-storage';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const templateName = createDatabaseName();
  await runProcess(async () => {
    const logger = createLogger('error');
    const database = connectDatabase(await ensureDatabase(templateName), logger);
    await migrateDatabase(database, logger);
    await database.$client.end();
  });
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
