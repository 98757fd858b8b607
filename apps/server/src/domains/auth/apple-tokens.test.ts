import { hash } from 'node:crypto';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { platformSignInEndpoint } from '@wardroom/contracts/auth';
import { DAY_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { TEST_DEVICE } from '../../../../../test/factories/auth';
import { setUpAppleServer } from '../../../../../test/fakes/apple-server';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { createAppleClient } from '../../infrastructure/apple-client';
import { systemClock } from '../../infrastructure/clock';
import { createLogger } from '../../infrastructure/logger';
import { revokeAppleTokens } from './apple-tokens';
import { appleTokens } from './tables';
import { deleteExpiredAuthData } from './user-data';

const apple = await setUpAppleServer();
const server = await setUpTestServer({
  config: apple.config,
  appleClient: createAppleClient(apple.config, systemClock, apple.url),
  logger: createLogger('silent'),
});
beforeEach(() => void Object.assign(apple.state, { isDown: false }));

async function signInWithApple(user, authorizationCode = `valid-${user.id}`) {
  const identityToken = await server.identityIssuer.signIdentityToken({
    iss: 'https://appleid.apple.com',
    aud: apple.config.APPLE_CLIENT_ID,
    exp: server.clock.now().getTime() / 1000 + 600,
    sub: user.id,
    email: user.email,
    email_verified: true,
    nonce: hash('sha256', 'nonce'),
  });
  const body = {
    provider: 'apple',
    identityToken,
    nonce: 'nonce',
    authorizationCode,
    device: TEST_DEVICE,
  };
  return server.anonymous.request(platformSignInEndpoint, { body });
}

function listTokens(user) {
  return server.database.select().from(appleTokens).where(eq(appleTokens.userId, user.id));
}

async function deleteAccountDuringOutage() {
  const user = await server.createUser();
  await signInWithApple(user);
  apple.state.isDown = true;
  await user.request(deleteAccountEndpoint);
  return user;
}

it("revokes Apple's token when the account is deleted", async () => {
  const user = await server.createUser();
  await signInWithApple(user);

  await user.request(deleteAccountEndpoint);

  await expect.poll(() => apple.state.revokedTokens).toContain(`token-${user.id}`);
  await expect.poll(() => listTokens(user)).toEqual([]);
});

it('stores the token encrypted', async () => {
  const user = await server.createUser();

  await signInWithApple(user);

  const [{ encryptedToken }] = await listTokens(user);
  expect(encryptedToken.includes(`token-${user.id}`)).toBe(false);
});

it('signs in although Apple rejects the authorization code', async () => {
  const user = await server.createUser();

  await expect(signInWithApple(user, 'expired')).resolves.toHaveProperty('accessToken');
});

it('keeps the token for a retry while Apple is down', async () => {
  const user = await deleteAccountDuringOutage();

  await expect(revokeAppleTokens(server.context, user.id)).rejects.toMatchObject({
    code: 'HTTP_503',
  });

  expect(await listTokens(user)).toHaveLength(1);
});

it('deletes a token that could not be revoked within a week', async () => {
  const user = await deleteAccountDuringOutage();
  server.clock.advanceTime(7 * DAY_MS);

  await deleteExpiredAuthData(server.context);

  expect(await listTokens(user)).toEqual([]);
});
