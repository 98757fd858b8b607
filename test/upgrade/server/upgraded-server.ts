import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { parseConfig } from '@wardroom/server/infrastructure/config/config';
import { createConnectionOptions } from '@wardroom/server/infrastructure/database/connection';
import { createEndpointPolicy } from '@wardroom/server/infrastructure/http/endpoint-policy';
import pg from 'pg';
import { createApiClient } from '../../../dev/api-client';
import { createFrozenClock } from '../../fakes/test-clock';
import { createTemporaryStorage } from '../../server/temporary-storage';
import { createTestEnvironment } from '../../server/test-config';
import { setUpTestServer } from '../../server/test-server';

async function restoreStorage(recordingDirectory, extraSql) {
  const storage = await createTemporaryStorage();
  await cp(path.join(recordingDirectory, 'files'), storage.directory, { recursive: true });
  const client = new pg.Client(createConnectionOptions(storage.databaseUrl));
  await client.connect();
  await client.query(await readFile(path.join(recordingDirectory, 'database.sql'), 'utf8'));
  await client.query(`RESET search_path; ${extraSql}`);
  await client.end();
  return storage;
}

/**
 * Starts today's server on the data that `release` stored, at the time of the recording. `maya` uses
 * her recorded auth session, and `recording.responses` holds what `release` returned to her, by path.
 * `extraSql` adds rows in the format of `release`, before the migrations run.
 */
export async function setUpUpgradedServer(release, extraSql = '') {
  const directory = path.join(import.meta.dirname, '../recordings', release, 'server');
  const recording = JSON.parse(await readFile(path.join(directory, 'recording.json'), 'utf8'));
  const { TOKEN_SECRET, ENCRYPTION_KEYS } = parseConfig({
    ...createTestEnvironment(),
    ...recording.environment,
  });
  const clock = createFrozenClock();
  clock.setTime(recording.recordedAt);
  // The recorded link names a loopback port that no test owns, so the policy rejects loopback.
  const endpointPolicy = createEndpointPolicy([]);
  const server = await setUpTestServer(
    { clock, endpointPolicy, config: { TOKEN_SECRET, ENCRYPTION_KEYS } },
    await restoreStorage(directory, extraSql),
  );

  const { accessToken } = await server.anonymous.request(refreshTokensEndpoint, {
    body: { refreshToken: recording.refreshToken },
  });
  const maya = { accessToken, ...createApiClient(server.url, () => accessToken) };
  return { server, recording, maya };
}
