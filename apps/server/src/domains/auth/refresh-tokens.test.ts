import { hash } from 'node:crypto';
import { REFRESH_TOKEN_LIFETIME_MS, revokeRefreshTokenEndpoint } from '@wardroom/contracts/auth';
import { describe, expect, it } from 'vitest';
import { exchangeToken, getAccessStatus, signInByEmail } from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { refreshTokens } from './tables';

const server = await setUpTestServer();
const INVALID_TOKEN = { status: 401, code: 'invalid_refresh_token' };

it('expires a refresh token after 30 days', async () => {
  const tokens = await signInByEmail(server);
  server.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

  await expect(exchangeToken(server, tokens)).rejects.toMatchObject(INVALID_TOKEN);
});

it.each([0, 1, 2])(
  'accepts successor %i of a token that was exchanged three times',
  async index => {
    const firstTokens = await signInByEmail(server);
    const successors = await Promise.all(
      [firstTokens, firstTokens, firstTokens].map(tokens => exchangeToken(server, tokens)),
    );

    expect(await getAccessStatus(server, await exchangeToken(server, successors[index]))).toBe(200);
  },
);

it('revokes the auth session when a token is reused after its successor', async () => {
  const firstTokens = await signInByEmail(server);
  const latestTokens = await exchangeToken(server, await exchangeToken(server, firstTokens));

  await expect(exchangeToken(server, firstTokens)).rejects.toMatchObject(INVALID_TOKEN);

  expect(await getAccessStatus(server, latestTokens)).toBe(401);
});

it('accepts only one of two successors that are used concurrently', async () => {
  const firstTokens = await signInByEmail(server);
  const successors = [
    await exchangeToken(server, firstTokens),
    await exchangeToken(server, firstTokens),
  ];

  const results = await Promise.allSettled(successors.map(tokens => exchangeToken(server, tokens)));

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it("leaves the user's other devices signed in after a reuse", async () => {
  const firstTokens = await signInByEmail(server);
  const otherDevice = await signInByEmail(server, firstTokens.account.email);
  await exchangeToken(server, await exchangeToken(server, firstTokens));

  await Promise.allSettled([exchangeToken(server, firstTokens)]);

  expect(await getAccessStatus(server, otherDevice)).toBe(200);
});

it('does not store a refresh token', async () => {
  const { refreshToken } = await signInByEmail(server);

  const rows = await server.database.select().from(refreshTokens);

  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

describe('revocation by hash', () => {
  function revokeToken({ refreshToken }) {
    const body = { refreshTokenHash: hash('sha256', refreshToken) };
    return server.anonymous.request(revokeRefreshTokenEndpoint, { body });
  }

  it("revokes the token's auth session", async () => {
    const tokens = await signInByEmail(server);

    await revokeToken(tokens);

    expect(await getAccessStatus(server, tokens)).toBe(401);
  });

  it('accepts a token that has been replaced', async () => {
    const firstTokens = await signInByEmail(server);
    const latestTokens = await exchangeToken(server, firstTokens);

    await revokeToken(firstTokens);

    expect(await getAccessStatus(server, latestTokens)).toBe(401);
  });

  it("leaves the user's other devices signed in", async () => {
    const tokens = await signInByEmail(server);
    const otherDevice = await signInByEmail(server, tokens.account.email);

    await revokeToken(tokens);

    expect(await getAccessStatus(server, otherDevice)).toBe(200);
  });

  it('accepts no value that the database holds', async () => {
    const tokens = await signInByEmail(server);

    for (const { tokenHash } of await server.database.select().from(refreshTokens)) {
      const body = { refreshTokenHash: Buffer.from(tokenHash, 'base64url').toString('hex') };
      await server.anonymous.request(revokeRefreshTokenEndpoint, { body });
    }

    expect(await getAccessStatus(server, tokens)).toBe(200);
  });

  it('succeeds for an unknown token', async () => {
    await expect(revokeToken({ refreshToken: 'unknown' })).resolves.toBeUndefined();
  });
});
