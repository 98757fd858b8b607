import { hash } from 'node:crypto';
import { revokeRefreshTokenEndpoint } from '@wardroom/contracts/auth';
import { getRestartOptions } from '../../../../test/app/restart';
import { createTestServices, TEST_TOKENS } from '../../../../test/app/test-services';

const REFRESH_TOKEN_HASH = hash('sha256', TEST_TOKENS.refreshToken);

/** Resolves to the hash in the next revocation request. */
function waitForRevocation(server, respond = () => {}) {
  return new Promise(resolve =>
    server.handleRequest(revokeRefreshTokenEndpoint, ({ body }) => {
      setImmediate(resolve, body.refreshTokenHash);
      return respond();
    }),
  );
}

async function signOutOffline() {
  const app = await createTestServices();
  app.capabilities.network.isOnline.setValue(false);
  await app.services.session.signOut();
  return app;
}

async function readUnrevokedHashes({ deviceStorage }) {
  return (await deviceStorage.readState()).unrevokedTokenHashes;
}

it('revokes the auth session after a sign-out', async () => {
  const { server, services } = await createTestServices();
  const revocation = waitForRevocation(server);

  await services.session.signOut();

  expect(await revocation).toBe(REFRESH_TOKEN_HASH);
});

it('removes a revocation that the server has confirmed', async () => {
  const { server, services } = await createTestServices();

  await Promise.all([waitForRevocation(server), services.session.signOut()]);

  expect(await readUnrevokedHashes(services)).toEqual([]);
});

it('keeps a revocation whose request fails', async () => {
  const { server, services } = await createTestServices();
  const revocation = waitForRevocation(server, () => Promise.reject(new Error('timeout')));

  await Promise.all([revocation, services.session.signOut()]);

  expect(await readUnrevokedHashes(services)).toEqual([REFRESH_TOKEN_HASH]);
});

describe('an offline sign-out', () => {
  it("leaves the refresh token's hash and no token", async () => {
    const { capabilities, services } = await signOutOffline();

    expect(await capabilities.keychain.readSecret()).toBeNull();
    expect(await readUnrevokedHashes(services)).toEqual([REFRESH_TOKEN_HASH]);
  });

  it('is sent when the phone reconnects', async () => {
    const { server, capabilities } = await signOutOffline();
    const revocation = waitForRevocation(server);

    capabilities.network.isOnline.setValue(true);

    expect(await revocation).toBe(REFRESH_TOKEN_HASH);
  });

  it('is sent after a restart', async () => {
    const { server, services } = await createTestServices(
      getRestartOptions(await signOutOffline()),
    );
    const revocation = waitForRevocation(server);

    await services.session.restoreSession();

    expect(await revocation).toBe(REFRESH_TOKEN_HASH);
  });

  it('is kept through the next sign-in', async () => {
    const { server, services } = await signOutOffline();

    await services.session.startSession({ ...TEST_TOKENS, account: server.account });

    expect(await readUnrevokedHashes(services)).toEqual([REFRESH_TOKEN_HASH]);
  });
});
