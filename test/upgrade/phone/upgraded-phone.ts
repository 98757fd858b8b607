import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { createFakeServer } from '../../app/fake-server';
import { createSqliteCapabilities } from '../../app/sqlite-capabilities';
import { createTestServices } from '../../app/test-services';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wardroom-upgrade-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Launches today's services, offline, on the database, files and keychain that `release` stored. */
export async function launchUpgradedPhone(release) {
  const readRecordedFile = name =>
    readFileSync(path.join(__dirname, '../recordings', release, 'phone', name), 'utf8');
  const recording = JSON.parse(readRecordedFile('recording.json'));
  const databasePath = path.join(mkdtempSync(temporaryDirectory + path.sep), 'wardroom.db');
  new SqliteDatabase(databasePath).exec(readRecordedFile('database.sql')).close();

  const server = createFakeServer();
  const capabilities = createSqliteCapabilities(server, databasePath);
  capabilities.network.isOnline.setValue(false);
  await capabilities.keychain.writeSecret(recording.keychainSecret);
  for (const filePath of recording.filePaths) capabilities.files.contentsByPath.set(filePath, '');

  const { services } = await createTestServices({ server, capabilities, isSignedIn: false });
  await services.session.restoreSession();
  return { server, services, recording };
}
