import { readdir } from 'node:fs/promises';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { expect, it } from 'vitest';
import { createMarkedUser } from './support/marked-user';
import { setUpFullServer } from './support/scenario';
import { dumpDatabase, dumpFileDirectory, findMarkers } from './support/storage-dump';

let log = '';
const server = await setUpFullServer({
  logger: createLogger('debug', { write: line => (log += line) }),
});

it('stores no message, note, code or token as plaintext in the database', async () => {
  const { secret, personal } = (await createMarkedUser(server)).markers;

  const dump = await dumpDatabase(server);

  expect(findMarkers(dump, { ...secret, ...personal })).toEqual(Object.keys(personal));
});

it('stores no marker in the file directory', async () => {
  const { secret, personal } = (await createMarkedUser(server)).markers;

  const dump = await dumpFileDirectory(server);

  expect(await readdir(server.fileDirectory)).not.toEqual([]);
  expect(findMarkers(dump, { ...secret, ...personal })).toEqual([]);
});

it('logs no marker at the debug level', async () => {
  const { secret, personal } = (await createMarkedUser(server)).markers;

  expect(log).toContain('stackFrames');
  expect(findMarkers(log, { ...secret, ...personal })).toEqual([]);
});
