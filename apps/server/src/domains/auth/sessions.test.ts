import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  listAuthSessionsEndpoint,
  REFRESH_TOKEN_LIFETIME_MS,
  revokeAuthSessionEndpoint,
  signOutEndpoint,
} from '@wardroom/contracts/auth';
import { DAY_MS, SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { describe, expect, it } from 'vitest';
import {
  createEmailAddress,
  exchangeToken,
  failSignIn,
  getAccessStatus,
  sendCode,
  signInByEmail,
  TEST_DEVICE,
} from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { authSessions, signInChallenges } from './tables';
import { deleteExpiredAuthData } from './user-data';

const server = await setUpTestServer();
const INVALID_TOKEN = { status: 401, code: 'invalid_refresh_token' };

describe('devices', () => {
  it('invalidates both tokens at sign-out', async () => {
    const user = await server.createUser();

    await user.request(signOutEndpoint);

    expect(await getAccessStatus(server, user.signInResult)).toBe(401);
    await expect(exchangeToken(server, user.signInResult)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('rejects a request whose body arrives after sign-out', async () => {
    const user = await server.createUser();
    const body = JSON.stringify({ displayName: 'Late Update' });
    const request = httpRequest(server.url + updateAccountEndpoint.path, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${await user.getAccessToken()}`,
        'Content-Length': body.length,
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');
    await user.request(signOutEndpoint);

    const [response] = await once(request.end(body), 'response');

    expect(response.resume().statusCode).toBe(401);
  });

  it("lists the caller's devices and marks the current one", async () => {
    const user = await server.createUser();
    await signInByEmail(server, user.email);

    expect(await user.request(listAuthSessionsEndpoint)).toMatchObject([
      { device: TEST_DEVICE, isCurrent: false },
      { id: user.authSessionId, isCurrent: true },
    ]);
  });

  it('closes the socket of a device that is signed out remotely', async () => {
    const user = await server.createUser();
    const { accessToken } = await signInByEmail(server, user.email);
    const socket = await server.connectSocket(accessToken);
    const [{ id: authSessionId }] = await user.request(listAuthSessionsEndpoint);

    await user.request(revokeAuthSessionEndpoint, { params: { authSessionId } });

    expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });

  it("returns 404 for another user's device", async () => {
    const { authSessionId } = await server.createUser();
    const otherUser = await server.createUser();

    const revocation = otherUser.request(revokeAuthSessionEndpoint, { params: { authSessionId } });

    await expect(revocation).rejects.toMatchObject({ status: 404 });
  });
});

describe('retention', () => {
  it('deletes an auth session after 30 days without a refresh', async () => {
    await signInByEmail(server);
    server.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

    await deleteExpiredAuthData(server.context);

    expect(await server.database.$count(authSessions)).toBe(0);
  });

  it('keeps an old auth session that has been refreshed', async () => {
    const firstTokens = await signInByEmail(server);
    server.clock.advanceTime(20 * DAY_MS);
    const latestTokens = await exchangeToken(server, firstTokens);
    server.clock.advanceTime(20 * DAY_MS);

    await deleteExpiredAuthData(server.context);

    expect(await getAccessStatus(server, await exchangeToken(server, latestTokens))).toBe(200);
  });

  it('deletes an unused code after a day', async () => {
    await sendCode(server, createEmailAddress());
    server.clock.advanceTime(DAY_MS);

    await deleteExpiredAuthData(server.context);

    expect(await server.database.$count(signInChallenges)).toBe(0);
  });

  it('keeps an active lock', async () => {
    const email = createEmailAddress();
    await failSignIn(server, email, 5);

    await deleteExpiredAuthData(server.context);

    await expect(sendCode(server, email)).rejects.toMatchObject({ code: 'sign_in_locked' });
  });
});
