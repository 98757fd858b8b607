import {
  sendCodeEndpoint,
  SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_MAX_FAILURE_COUNT,
  refreshTokensEndpoint,
} from '@wardroom/contracts/auth';
import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEmailAddress,
  failSignIn,
  sendCode,
  signInByEmail,
  verifyCode,
} from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';

const CODES_PER_CLIENT = SIGN_IN_CODES_PER_EMAIL_PER_HOUR + 2;
const LOCKED = { status: 429, code: 'sign_in_locked' };

const server = await setUpTestServer({
  config: { SIGN_IN_CODES_PER_IP_PER_HOUR: CODES_PER_CLIENT, TRUSTED_PROXY_CIDRS: ['127.0.0.0/8'] },
});

// Each test starts at the beginning of a new rate limit window.
beforeEach(() => server.clock.advanceTime(HOUR_MS - (server.clock.now().getTime() % HOUR_MS)));

describe('the lock', () => {
  it('accepts the right code after four failures', async () => {
    const email = createEmailAddress();
    const code = await sendCode(server, email);
    await failSignIn(server, email, 4);

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('accessToken');
  });

  it('rejects the right code after five failures', async () => {
    const email = createEmailAddress();
    const code = await sendCode(server, email);
    await failSignIn(server, email, 5);

    await expect(verifyCode(server, email, code)).rejects.toMatchObject(LOCKED);
  });

  it('checks only five of twenty concurrent guesses', async () => {
    const errors = await failSignIn(server, createEmailAddress(), 20);

    expect(errors.filter(error => error.code === 'invalid_code')).toHaveLength(5);
  });

  it('keeps the failure count when a new code is sent', async () => {
    const email = createEmailAddress();
    await failSignIn(server, email, 4);
    const code = await sendCode(server, email);
    await failSignIn(server, email, 1);

    await expect(verifyCode(server, email, code)).rejects.toMatchObject(LOCKED);
  });

  it('resets the failure count at sign-in', async () => {
    const email = createEmailAddress();
    await failSignIn(server, email, 4);
    await signInByEmail(server, email);

    const [error] = await failSignIn(server, email, 1);

    expect(error.details).toEqual({ remainingAttemptCount: 4 });
  });

  it('sends no code and reports the remaining minutes', async () => {
    const email = createEmailAddress();
    await failSignIn(server, email, 5);
    server.clock.advanceTime(10 * MINUTE_MS);

    await expect(sendCode(server, email)).rejects.toMatchObject({
      ...LOCKED,
      details: { retryAfterMinutes: 5 },
    });
  });

  it('ends after 15 minutes despite attempts in between', async () => {
    const email = createEmailAddress();
    await failSignIn(server, email, 5);
    server.clock.advanceTime(SIGN_IN_LOCK_DURATION_MS - MINUTE_MS);
    await failSignIn(server, email, 5);
    server.clock.advanceTime(MINUTE_MS);

    await expect(signInByEmail(server, email)).resolves.toHaveProperty('accessToken');
  });

  it('leaves signed-in devices working', async () => {
    const { account, refreshToken } = await signInByEmail(server);
    await failSignIn(server, account.email, 5);

    const refresh = server.anonymous.request(refreshTokensEndpoint, { body: { refreshToken } });

    await expect(refresh).resolves.toHaveProperty('accessToken');
  });
});

describe('rate limits', () => {
  /** Requests a code for a new address as a trusted proxy would, and resolves to the status. */
  async function sendCodeFrom(clientAddress) {
    const response = await fetch(server.url + sendCodeEndpoint.path, {
      method: 'POST',
      headers: { 'X-Forwarded-For': clientAddress },
      body: JSON.stringify({ email: createEmailAddress() }),
    });
    return response.status;
  }

  it('limits the codes sent to one address', async () => {
    const email = createEmailAddress();
    for (let count = 0; count < SIGN_IN_CODES_PER_EMAIL_PER_HOUR; count++)
      await sendCode(server, email);

    await expect(sendCode(server, email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it.each([
    ['203.0.113.1', '203.0.113.1', 429],
    ['203.0.113.1', '203.0.113.2', 204],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ])(
    'after %s reaches its limit, responds to %s with %i',
    async (limitedAddress, address, expected) => {
      await Promise.all(
        Array.from({ length: CODES_PER_CLIENT }, () => sendCodeFrom(limitedAddress)),
      );

      expect(await sendCodeFrom(address)).toBe(expected);
    },
  );

  it("limits one client's guesses across addresses", async () => {
    for (let count = 0; count < CODES_PER_CLIENT; count++)
      await failSignIn(server, createEmailAddress(), SIGN_IN_MAX_FAILURE_COUNT);

    const [error] = await failSignIn(server, createEmailAddress(), 1);

    expect(error.code).toBe('rate_limited');
  });
});
