import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createDependencies } from '@wardroom/server/dependencies';
import { parseConfig } from '@wardroom/server/infrastructure/config/config';
import { connectDatabase } from '@wardroom/server/infrastructure/database/connection';
import { migrateDatabase } from '@wardroom/server/migrate';
import { discoverProfiles } from '@wardroom/server/domains/discovery/discover';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { openInstance } from '@wardroom/server/instance';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryStorage } from './temporary-storage';
import { createTestEnvironment } from './test-config';

const logger = createLogger('error');

/** Returns a new database that has the migrations before `tag`, and the variables that select it. */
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
  return { database, variables: { DATABASE_URL: databaseUrl, FILE_DIRECTORY: directory } };
}

it('indexes the names of the users who are already discoverable', async () => {
  const { database } = await createDatabaseBefore('0005_name_suffixes');
  await database.execute(`INSERT INTO users (display_name, discoverable, created_at)
    VALUES ('Léa Fontaine', true, now()), ('Hugo Fontaine', false, now())`);

  await migrateDatabase(database, logger);

  const { profiles } = await discoverProfiles({ database }, crypto.randomUUID(), {
    search: 'taine',
  });
  expect(profiles.map(profile => profile.displayName)).toEqual(['Léa Fontaine']);
});

it('applies no migration when ENCRYPTION_KEYS lacks a key that the data uses', async () => {
  const { database, variables } = await createDatabaseBefore('0005_name_suffixes');
  await database.execute(`INSERT INTO users (created_at) VALUES (now());
    INSERT INTO chat_requests (from_id, to_id, encrypted_note, created_at)
    SELECT id, id, '\\x09', now() FROM users`);
  const config = parseConfig({ ...createTestEnvironment(), ...variables });

  await expect(openInstance(await createDependencies(config))).rejects.toThrow('lacks the key 9');

  const { rows } = await database.execute("SELECT to_regclass('name_suffixes') AS name");
  expect(rows).toEqual([{ name: null }]);
});
