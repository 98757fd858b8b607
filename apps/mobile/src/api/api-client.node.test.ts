import { getAccountEndpoint, updateAccountEndpoint } from '@wardroom/contracts/account';
import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { lookUpInviteEndpoint } from '@wardroom/contracts/teams';
import { createServerError, TEST_ACCOUNT } from '../../../../test/app/fake-server';
import { createTestServices } from '../../../../test/app/test-services';
import { getErrorMessage } from '../i18n/error-message';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function setUpExpiredAccessToken() {
  const { server, services, capabilities } = await createTestServices();
  server.handleRequest(getAccountEndpoint, ({ headers }) => {
    if (headers.Authorization !== 'Bearer access-2') throw createServerError('unauthenticated');
    return TEST_ACCOUNT;
  });
  const refreshHandler = server.handleRequest(refreshTokensEndpoint, NEW_TOKENS);
  const getAccount = () => services.api.request(getAccountEndpoint);
  return { server, services, capabilities, refreshHandler, getAccount };
}

it('refreshes once when five requests and the socket are rejected together', async () => {
  const { server, refreshHandler, getAccount } = await setUpExpiredAccessToken();

  const requests = Array.from({ length: 5 }, getAccount);
  server.closeSockets(SOCKET_CLOSE_CODES.unauthenticated);

  expect(await Promise.all(requests)).toEqual(Array(5).fill(TEST_ACCOUNT));
  expect(refreshHandler).toHaveBeenCalledTimes(1);
});

it.each([
  ['a write', updateAccountEndpoint, true, /whether that went through/],
  ['an offline write', updateAccountEndpoint, false, /Check your connection/],
  ['a read', getAccountEndpoint, true, /Check your connection/],
  ['a read-only POST', lookUpInviteEndpoint, true, /Check your connection/],
])('selects the message for %s without a response', async (_name, endpoint, isOnline, expected) => {
  const { server, services, capabilities } = await createTestServices();
  server.handleRequest(endpoint).mockRejectedValue(new Error('connection reset'));
  capabilities.network.isOnline.setValue(isOnline);

  const message = await services.api.request(endpoint).catch(getErrorMessage);

  expect(message).toMatch(expected);
});

it('stays signed in when the refresh gets no response', async () => {
  const { services, refreshHandler, getAccount } = await setUpExpiredAccessToken();
  refreshHandler.mockRejectedValue(new Error('timeout'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });

  expect(services.session.state.getValue().status).toBe('signedIn');
});

it('stays signed in when the keychain cannot save the new tokens', async () => {
  const { services, capabilities, getAccount } = await setUpExpiredAccessToken();
  capabilities.keychain.writeSecret.mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(getAccount()).rejects.toThrow('keychain is locked');

  expect(services.session.state.getValue().status).toBe('signedIn');
});

it('keeps the previous refresh token when the keychain cannot save the new one', async () => {
  const { capabilities, refreshHandler, getAccount } = await setUpExpiredAccessToken();
  capabilities.keychain.writeSecret.mockRejectedValueOnce(new Error('keychain is locked'));
  await Promise.allSettled([getAccount()]);

  await getAccount();

  expect(refreshHandler.mock.lastCall[0].body).toEqual({ refreshToken: 'refresh-1' });
});

it('discards a response that arrives after sign-out', async () => {
  const { server, services } = await createTestServices();
  server.handleRequest(getAccountEndpoint, async () => {
    await services.session.endSession();
    return TEST_ACCOUNT;
  });

  await expect(services.api.request(getAccountEndpoint)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('repeats a request that the request limit rejected', async () => {
  const { server, services } = await createTestServices();
  server
    .handleRequest(getAccountEndpoint, TEST_ACCOUNT)
    .mockRejectedValueOnce(createServerError('rate_limited', { retryAfterSeconds: 0 }));

  expect(await services.api.request(getAccountEndpoint)).toEqual(TEST_ACCOUNT);
});

it('does not repeat a throttled request after sign-out', async () => {
  const { server, services } = await createTestServices();
  const getAccount = server.handleRequest(getAccountEndpoint, async () => {
    await services.session.endSession();
    throw createServerError('rate_limited', { retryAfterSeconds: 0 });
  });

  await Promise.allSettled([services.api.request(getAccountEndpoint)]);

  expect(getAccount).toHaveBeenCalledTimes(1);
});

it('does not repeat a request that exceeded a quota', async () => {
  const { server, services } = await createTestServices();
  server
    .handleRequest(getAccountEndpoint, TEST_ACCOUNT)
    .mockRejectedValueOnce(createServerError('rate_limited'));

  await expect(services.api.request(getAccountEndpoint)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
