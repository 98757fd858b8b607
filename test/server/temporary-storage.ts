import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

export interface TemporaryStorage {
  databaseUrl: string;
  directory: string;
  deleteStorage: () => Promise<void>;
}

export function createDatabaseName(): string {
  return `wardroom_test_${randomBytes(6).toString('hex')}`;
}

/** Creates an empty directory, and a database that is empty or a copy of `templateName`. */
export async function createTemporaryStorage(templateName?: string): Promise<TemporaryStorage> {
  const databaseName = createDatabaseName();
  const databaseUrl = await ensureDatabase(databaseName, templateName);
  const directory = await mkdtemp(path.join(tmpdir(), 'wardroom-test-'));
  return {
    databaseUrl,
    directory,
    async deleteStorage() {
      await dropDatabase(databaseName);
      await rm(directory, { recursive: true });
    },
  };
}
