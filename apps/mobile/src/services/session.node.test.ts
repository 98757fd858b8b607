import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { TEST_ACCOUNT } from '../../../../test/app/fake-server';
import { createTestServices, TEST_TOKENS } from '../../../../test/app/test-services';

const OTHER_ACCOUNT = { ...TEST_ACCOUNT, id: '00000000-0000-4000-8000-000000000002' };
const NO_USER_DATA = { row: undefined, file: null, query: undefined };

/** Signs in, and leaves data in the database, the files and the query cache. */
async function createUsedDevice() {
  const { server, capabilities, services } = await createTestServices();
  await services.database.localStorage.set('note', 'private');
  await capabilities.files.writeTextFile('note', 'private');
  services.queryClient.setQueryData(['note'], 'private');
  const readUserData = async () => ({
    row: await services.database.localStorage.get('note'),
    file: await capabilities.files.getFileUri('note'),
    query: services.queryClient.getQueryData(['note']),
  });
  return { ...services, server, readUserData };
}

function waitForSignOut(session) {
  return new Promise(resolve =>
    session.state.subscribe(state => state.status === 'signedOut' && resolve(state)),
  );
}

describe('sign-out', () => {
  it("removes the user's data", async () => {
    const { session, readUserData } = await createUsedDevice();

    await session.signOut();

    expect(await readUserData()).toEqual(NO_USER_DATA);
  });

  it('removes both keychain items', async () => {
    const { session, capabilities } = await createUsedDevice();
    jest.clearAllMocks();

    await session.signOut();

    expect(await capabilities.keychain.readSecret()).toBeNull();
    expect(capabilities.deviceLock.disableLock).toHaveBeenCalled();
  });

  it('removes the notifications and the badge', async () => {
    const { session, capabilities } = await createUsedDevice();
    jest.clearAllMocks();

    await session.signOut();

    expect(capabilities.notifications.cancelAllNotifications).toHaveBeenCalled();
    expect(capabilities.notifications.setBadgeCount).toHaveBeenCalledWith(0);
  });

  it('finishes at the next restore after a keychain failure', async () => {
    const { session, capabilities, readUserData } = await createUsedDevice();
    capabilities.keychain.deleteSecret.mockRejectedValueOnce(new Error('keychain unavailable'));
    await session.signOut();

    await session.restoreSession();

    expect(session.state.getValue().status).toBe('signedOut');
    expect(await readUserData()).toEqual(NO_USER_DATA);
  });

  it('ignores an account that arrives afterwards', async () => {
    const { session } = await createUsedDevice();
    await session.signOut();

    await session.saveAccount(TEST_ACCOUNT);

    expect(session.state.getValue().status).toBe('signedOut');
  });

  it('runs two concurrent sign-outs without a storage error', async () => {
    const { session, capabilities } = await createUsedDevice();

    await Promise.all([session.endSession('invalid_refresh_token'), session.signOut()]);

    expect(capabilities.reportError).not.toHaveBeenCalled();
  });
});

it("removes the previous user's data when another user signs in", async () => {
  const { session, readUserData } = await createUsedDevice();

  await session.startSession({ ...TEST_TOKENS, account: OTHER_ACCOUNT });

  expect(await readUserData()).toEqual(NO_USER_DATA);
});

it("removes the user's data when the auth session is revoked", async () => {
  const { session, server, readUserData } = await createUsedDevice();
  server.rejectRequest(refreshTokensEndpoint, 'invalid_refresh_token');

  server.closeSockets(SOCKET_CLOSE_CODES.unauthenticated);

  expect(await waitForSignOut(session)).toMatchObject({ reason: 'invalid_refresh_token' });
  expect(await readUserData()).toEqual(NO_USER_DATA);
});

it('clears the tokens of an earlier install on first launch', async () => {
  const { services, capabilities } = await createTestServices({ isSignedIn: false });
  await capabilities.keychain.writeSecret(JSON.stringify(TEST_TOKENS));

  await services.session.restoreSession();

  expect(services.session.state.getValue().status).toBe('signedOut');
  expect(await capabilities.keychain.readSecret()).toBeNull();
});

it('keeps the session and its data when the keychain cannot be read', async () => {
  const { session, capabilities, readUserData } = await createUsedDevice();
  capabilities.keychain.readSecret.mockRejectedValueOnce(new Error('keychain unavailable'));
  await session.restoreSession();

  await session.restoreSession();

  expect(session.state.getValue()).toEqual({ status: 'signedIn', account: TEST_ACCOUNT });
  expect((await readUserData()).row).toBe('private');
});

it('reaches Sign-in at first launch although the badge cannot be set', async () => {
  const { services, capabilities } = await createTestServices({ isSignedIn: false });
  capabilities.notifications.setBadgeCount.mockRejectedValue(new Error('not allowed'));

  await services.session.restoreSession();

  expect(services.session.state.getValue().status).toBe('signedOut');
});

it.each([
  ['account_deleted', 'account_deleted'],
  ['account_suspended', 'account_suspended'],
  ['reason_of_a_newer_server', 'invalid_refresh_token'],
])('maps the revocation reason %s to %s', async (reason, expected) => {
  const { session, server } = await createUsedDevice();
  server.rejectRequest(refreshTokensEndpoint, 'invalid_refresh_token', { reason });

  server.closeSockets(SOCKET_CLOSE_CODES.unauthenticated);

  expect(await waitForSignOut(session)).toMatchObject({ reason: expected });
});
