import { randomUUID } from 'node:crypto';
import { getAccountEndpoint } from '@wardroom/contracts/account';
import { sendCodeEndpoint, SIGN_IN_CODE_LIFETIME_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient, fetchEndpoint } from '../../../../../dev/api-client';
import {
  createEmailAddress,
  getAccessStatus,
  getWrongCode,
  sendCode,
  signInByEmail,
  verifyCode,
} from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { createLogger } from '../../infrastructure/logger';
import { signInChallenges } from './tables';

const server = await setUpTestServer({ logger: createLogger('silent') });
const INVALID_CODE = { status: 401, code: 'invalid_code' };

async function sendCodeToNewAddress() {
  const email = createEmailAddress();
  return { email, code: await sendCode(server, email) };
}

it('creates an undiscoverable account without a name for a new address', async () => {
  const { email, code } = await sendCodeToNewAddress();

  const { accessToken } = await verifyCode(server, email, code);

  const account = await createApiClient(server.url, () => accessToken).request(getAccountEndpoint);
  expect(account).toMatchObject({ email, displayName: '', discoverable: false });
});

it('finds the existing account whatever the case and padding of the address', async () => {
  const user = await server.createUser();
  const code = await sendCode(server, user.email);

  const { account } = await verifyCode(server, ` ${user.email.toUpperCase()} `, code);

  expect(account.id).toBe(user.id);
});

it('puts the code in the subject', async () => {
  const { email, code } = await sendCodeToNewAddress();

  expect(server.mailbox.getLastMail(email).subject).toBe(`${code} is your Wardroom code`);
});

it('returns the same status for known and unknown addresses', async () => {
  const emails = [(await server.createUser()).email, createEmailAddress()];

  const responses = await Promise.all(
    emails.map(email => fetchEndpoint(server.url, sendCodeEndpoint, { body: { email } })),
  );

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});

it('accepts a pasted code with a space', async () => {
  const { email, code } = await sendCodeToNewAddress();

  const { account } = await verifyCode(server, email, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(account.email).toBe(email);
});

it('rejects a wrong code and reports the remaining attempts', async () => {
  const { email, code } = await sendCodeToNewAddress();

  await expect(verifyCode(server, email, getWrongCode(code))).rejects.toMatchObject({
    ...INVALID_CODE,
    details: { remainingAttemptCount: 4 },
  });
});

it('rejects the code of another address', async () => {
  const { code } = await sendCodeToNewAddress();

  await expect(verifyCode(server, createEmailAddress(), code)).rejects.toMatchObject(INVALID_CODE);
});

it('accepts a code shortly before it expires', async () => {
  const { email, code } = await sendCodeToNewAddress();
  server.clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS - 10 * SECOND_MS);

  await expect(verifyCode(server, email, code)).resolves.toHaveProperty('accessToken');
});

it('rejects an expired code', async () => {
  const { email, code } = await sendCodeToNewAddress();
  server.clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS);

  await expect(verifyCode(server, email, code)).rejects.toMatchObject(INVALID_CODE);
});

it('rejects a code that a newer one replaced', async () => {
  const { email, code } = await sendCodeToNewAddress();
  await sendCode(server, email);

  await expect(verifyCode(server, email, code)).rejects.toMatchObject(INVALID_CODE);
});

it('accepts one of two concurrent uses of a code', async () => {
  const { email, code } = await sendCodeToNewAddress();

  const results = await Promise.allSettled([
    verifyCode(server, email, code),
    verifyCode(server, email, code),
  ]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('stores neither the code nor the address', async () => {
  const { email, code } = await sendCodeToNewAddress();

  const storedText = JSON.stringify(await server.database.select().from(signInChallenges));

  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(email);
});

it('keeps the previous code valid after a mail failure', async () => {
  const { email, code } = await sendCodeToNewAddress();
  vi.spyOn(server.mailbox, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
  await Promise.allSettled([sendCode(server, email)]);

  await expect(verifyCode(server, email, code)).resolves.toHaveProperty('accessToken');
});

it('reports a mail failure', async () => {
  vi.spyOn(server.mailbox, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

  await expect(sendCodeToNewAddress()).rejects.toMatchObject({ code: 'mail_unavailable' });
});

it('records a sign-in in the audit log', async () => {
  const { account } = await signInByEmail(server);

  const { rows } = await server.database.$client.query(
    'SELECT action FROM audit_events WHERE actor_id = $1',
    [account.id],
  );
  expect(rows).toEqual([{ action: 'auth_session.created' }]);
});

it('signs in to one account with both spellings of an address', async () => {
  const user = await server.createUser({ email: "o'brien@xn--mller-kva.de" });
  await sendCode(server, 'O’Brien@müller.de');

  const { account } = await verifyCode(
    server,
    'o’brien@müller.de',
    server.mailbox.getLastCode(user.email),
  );

  expect(account.id).toBe(user.id);
});

describe('after a lost response', () => {
  async function signInOnce() {
    const request = { ...(await sendCodeToNewAddress()), idempotencyKey: randomUUID() };
    return {
      ...request,
      lostTokens: await verifyCode(server, request.email, request.code, request.idempotencyKey),
    };
  }

  it('accepts the code again with the same idempotency key', async () => {
    const { email, code, idempotencyKey } = await signInOnce();

    const tokens = await verifyCode(server, email, code, idempotencyKey);

    expect(await getAccessStatus(server, tokens)).toBe(200);
  });

  it('revokes the auth session of the lost response', async () => {
    const { email, code, idempotencyKey, lostTokens } = await signInOnce();

    await verifyCode(server, email, code, idempotencyKey);

    expect(await getAccessStatus(server, lostTokens)).toBe(401);
  });

  it.each([
    ['another', randomUUID()],
    ['no', undefined],
  ])('rejects the code with %s idempotency key', async (_title, otherKey) => {
    const { email, code } = await signInOnce();

    await expect(verifyCode(server, email, code, otherKey)).rejects.toMatchObject(INVALID_CODE);
  });
});
