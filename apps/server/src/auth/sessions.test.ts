import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { getAccountEndpoint, updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  listAuthSessionsEndpoint,
  REFRESH_TOKEN_LIFETIME_MS,
  refreshTokensEndpoint,
  revokeAuthSessionEndpoint,
  signOutEndpoint,
} from '@wardroom/contracts/auth';
import { DAY_MS, SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { describe, expect, it } from 'vitest';
import { fetchEndpoint } from '../../../../dev/api-client';
import {
  createEmailAddress,
  failSignIn,
  sendCode,
  signInByEmail,
  TEST_DEVICE,
} from '../../../../test/factories/auth';
import { setUpTestServer } from '../../../../test/server/test-server';
import { connectTestSocket } from '../../../../test/server/test-socket';
import { authSessions, refreshTokens, signInChallenges } from './tables';
import { deleteExpiredAuthData } from './user-data';

const server = await setUpTestServer();
const INVALID_TOKEN = { status: 401, code: 'invalid_refresh_token' };

function exchangeToken({ refreshToken }) {
  return server.anonymous.request(refreshTokensEndpoint, { body: { refreshToken } });
}

async function getAccessStatus({ accessToken }) {
  return (await fetchEndpoint(server.url, getAccountEndpoint, {}, accessToken)).status;
}

describe('token rotation', () => {
  it('expires an access token after 15 minutes', async () => {
    const tokens = await signInByEmail(server);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect(await getAccessStatus(tokens)).toBe(401);
  });

  it('expires a refresh token after 30 days', async () => {
    const tokens = await signInByEmail(server);
    server.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

    await expect(exchangeToken(tokens)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it.each([0, 1, 2])(
    'accepts successor %i of a token that was exchanged three times',
    async index => {
      const first = await signInByEmail(server);
      const successors = await Promise.all([first, first, first].map(exchangeToken));

      expect(await getAccessStatus(await exchangeToken(successors[index]))).toBe(200);
    },
  );

  it('revokes the auth session when a token is reused after its successor', async () => {
    const first = await signInByEmail(server);
    const latest = await exchangeToken(await exchangeToken(first));

    await expect(exchangeToken(first)).rejects.toMatchObject(INVALID_TOKEN);

    expect(await getAccessStatus(latest)).toBe(401);
  });

  it('accepts only one of two successors that are used concurrently', async () => {
    const first = await signInByEmail(server);
    const successors = [await exchangeToken(first), await exchangeToken(first)];

    const results = await Promise.allSettled(successors.map(exchangeToken));

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it("leaves the user's other devices signed in after a reuse", async () => {
    const first = await signInByEmail(server);
    const otherDevice = await signInByEmail(server, first.account.email);
    await exchangeToken(await exchangeToken(first));

    await expect(exchangeToken(first)).rejects.toMatchObject(INVALID_TOKEN);

    expect(await getAccessStatus(otherDevice)).toBe(200);
  });

  it('does not store a refresh token', async () => {
    const { refreshToken } = await signInByEmail(server);

    const rows = await server.database.select().from(refreshTokens);

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });
});

describe('devices', () => {
  it('invalidates both tokens at sign-out', async () => {
    const user = await server.createUser();

    await user.request(signOutEndpoint);

    expect(await getAccessStatus(user.signInResult)).toBe(401);
    await expect(exchangeToken(user.signInResult)).rejects.toMatchObject(INVALID_TOKEN);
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
    const socket = await connectTestSocket(server.url, accessToken);
    const [{ id: authSessionId }] = await user.request(listAuthSessionsEndpoint);

    await user.request(revokeAuthSessionEndpoint, { params: { authSessionId } });

    expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });

  it("answers 404 for another user's device", async () => {
    const { authSessionId } = await server.createUser();
    const outsider = await server.createUser();

    const revocation = outsider.request(revokeAuthSessionEndpoint, { params: { authSessionId } });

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
    const first = await signInByEmail(server);
    server.clock.advanceTime(20 * DAY_MS);
    const second = await exchangeToken(first);
    server.clock.advanceTime(20 * DAY_MS);

    await deleteExpiredAuthData(server.context);

    expect(await getAccessStatus(await exchangeToken(second))).toBe(200);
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
