import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { appSchema, Database, Model, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import logger from '@nozbe/watermelondb/utils/common/logger';
import Sqlite from 'better-sqlite3';
import { SecureDeleteAdapter } from './database-adapter';

const MARKER = 'marker-text';

class Note extends Model {
  static table = 'notes';
}

let directory;
const reportError = jest.fn();

logger.silence();
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wardroom-'));
});
afterEach(() => {
  rmSync(directory, { recursive: true });
  expect(reportError).not.toHaveBeenCalled();
});

async function createNote(journalMode) {
  const databasePath = path.join(directory, 'notes.db');
  const connection = new Sqlite(databasePath);
  connection.pragma(`journal_mode = ${journalMode}`);
  connection.close();

  const tables = [tableSchema({ name: 'notes', columns: [{ name: 'body', type: 'string' }] })];
  const definition = {
    schema: appSchema({ version: 1, tables }),
    migrations: schemaMigrations({ migrations: [] }),
  };
  const adapter = new SecureDeleteAdapter(databasePath, definition, reportError);
  const database = new Database({ adapter, modelClasses: [Note] });
  const note = database.get('notes').prepareCreateFromDirtyRaw({ body: MARKER.repeat(20) });
  await database.write(() => database.batch(note));
  return { database, note };
}

function isMarkerOnDisk() {
  return readdirSync(directory).some(name =>
    readFileSync(path.join(directory, name)).includes(MARKER),
  );
}

describe.each([
  ['iOS', 'delete'],
  ['Android', 'wal'],
])('in the journal mode of %s', (_platform, journalMode) => {
  it('writes a stored text to disk', async () => {
    await createNote(journalMode);

    expect(isMarkerOnDisk()).toBe(true);
  });

  it('leaves no text of a destroyed record on disk', async () => {
    const { database, note } = await createNote(journalMode);

    await database.write(() => note.destroyPermanently());

    expect(isMarkerOnDisk()).toBe(false);
  });

  it('leaves no text of a cleared column on disk', async () => {
    const { database, note } = await createNote(journalMode);

    await database.write(() => note.update(() => note._setRaw('body', '')));

    expect(isMarkerOnDisk()).toBe(false);
  });

  it('leaves no text on disk after a reset', async () => {
    const { database } = await createNote(journalMode);

    await database.write(() => database.unsafeResetDatabase());

    expect(isMarkerOnDisk()).toBe(false);
  });
});
