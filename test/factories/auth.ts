import { randomUUID } from 'node:crypto';
import { getAccountEndpoint } from '@wardroom/contracts/account';
import {
  refreshTokensEndpoint,
  sendCodeEndpoint,
  verifyCodeEndpoint,
} from '@wardroom/contracts/auth';
import { fetchEndpoint } from '../../dev/api-client';

export const TEST_DEVICE = { name: 'Pixel 9', platform: 'android' };

export function createEmailAddress(domain = 'example.com') {
  return `new-${randomUUID().slice(0, 8)}@${domain}`;
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** Resolves to the e-mailed code. */
export async function sendCode(server, email) {
  await server.anonymous.request(sendCodeEndpoint, { body: { email } });
  return server.mailbox.getLastCode(email);
}

export function verifyCode(server, email, code, idempotencyKey) {
  return server.anonymous.request(verifyCodeEndpoint, {
    body: { email, code, idempotencyKey, device: TEST_DEVICE },
  });
}

export async function signInByEmail(server, email = createEmailAddress()) {
  return verifyCode(server, email, await sendCode(server, email));
}

/** Submits a wrong code `attemptCount` times at once, and resolves to the errors. */
export async function failSignIn(server, email, attemptCount) {
  const wrongCode = getWrongCode(server.mailbox.getLastCode(email));
  const submitCode = () => verifyCode(server, email, wrongCode).catch(error => error);
  return Promise.all(Array.from({ length: attemptCount }, submitCode));
}

export function exchangeToken(server, { refreshToken }) {
  return server.anonymous.request(refreshTokensEndpoint, { body: { refreshToken } });
}

export async function getAccessStatus(server, { accessToken }) {
  return (await fetchEndpoint(server.url, getAccountEndpoint, {}, accessToken)).status;
}
