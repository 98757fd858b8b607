import { randomBytes } from 'node:crypto';
import { connectDatabase } from '@wardroom/server/database/connection';
import { migrateDatabase } from '@wardroom/server/database/migrate';
import { createLogger } from '@wardroom/server/logger';
import { runProcess } from '@wardroom/server/process';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const templateName = `wardroom_test_${randomBytes(6).toString('hex')}`;
  await runProcess(async () => {
    const logger = createLogger('error');
    const database = connectDatabase(await ensureDatabase(templateName), logger);
    await migrateDatabase(database, logger);
    await database.$client.end();
  });
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
