import { ACCESS_TOKEN_LIFETIME_MS } from '@wardroom/contracts/auth';
import { expect, it } from 'vitest';
import { getAccessStatus } from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

it('rejects an expired token that it has accepted before', async () => {
  const { signInResult } = await server.createUser();
  const firstStatus = await getAccessStatus(server, signInResult);

  server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

  expect([firstStatus, await getAccessStatus(server, signInResult)]).toEqual([200, 401]);
});
