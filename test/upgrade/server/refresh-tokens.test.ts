import { hash } from 'node:crypto';
import { revokeRefreshTokenEndpoint } from '@wardroom/contracts/auth';
import { expect, it } from 'vitest';
import { getAccessStatus } from '../../factories/auth';
import { setUpUpgradedServer } from './upgraded-server';

const { server, recording, maya } = await setUpUpgradedServer('1.0.0');

it('revokes an auth session of 1.0.0 by the hash of its refresh token', async () => {
  const body = { refreshTokenHash: hash('sha256', recording.refreshToken) };

  await server.anonymous.request(revokeRefreshTokenEndpoint, { body });

  expect(await getAccessStatus(server, maya)).toBe(401);
});
