import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connectDatabase } from '@wardroom/server/infrastructure/database/connection';
import { migrateDatabase } from '@wardroom/server/infrastructure/migrate';
import { discoverProfiles } from '@wardroom/server/domains/discovery/discover';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryStorage } from './temporary-storage';

const logger = createLogger('error');

/** Returns a new database that has the migrations before `tag`. */
async function createDatabaseBefore(tag) {
  const { databaseUrl, directory, deleteStorage } = await createTemporaryStorage();
  const database = connectDatabase(databaseUrl, logger);
  onTestFinished(() => database.$client.end().then(deleteStorage));

  await cp('apps/server/migrations', directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.filter(entry => entry.tag < tag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder: directory });
  return database;
}

it('indexes the names of the users who are already discoverable', async () => {
  const database = await createDatabaseBefore('0005_name_suffixes');
  await database.execute(`INSERT INTO users (display_name, discoverable, created_at)
    VALUES ('Léa Fontaine', true, now()), ('Hugo Fontaine', false, now())`);

  await migrateDatabase(database, logger);

  const { profiles } = await discoverProfiles({ database }, crypto.randomUUID(), {
    search: 'taine',
  });
  expect(profiles.map(profile => profile.displayName)).toEqual(['Léa Fontaine']);
});
