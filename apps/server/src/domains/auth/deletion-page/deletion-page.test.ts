import { JSON_BODY_MAX_BYTES } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import {
  getAccessStatus,
  getWrongCode,
  sendCode,
  verifyCode,
} from '../../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { suspendUser } from '../suspension';

const server = await setUpTestServer();

async function submitForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

/** Resolves to a new user, and to the fields of the second form with the e-mailed code. */
async function requestDeletion() {
  const user = await server.createUser();
  const { email } = user;
  const { html } = await submitForm({ email });
  const [, idempotencyKey] = html.match(/name="idempotencyKey" value="(.+?)"/);
  return { user, fields: { email, idempotencyKey, code: server.mailbox.getLastCode(email) } };
}

it('deletes the account with the e-mailed code', async () => {
  const { user, fields } = await requestDeletion();

  const { html } = await submitForm(fields);

  expect(html).toContain('Your account is deleted');
  expect(await getAccessStatus(server, user.signInResult)).toBe(401);
});

it('keeps the account after a wrong code', async () => {
  const { user, fields } = await requestDeletion();

  const { html } = await submitForm({ ...fields, code: getWrongCode(fields.code) });

  expect(html).toContain('That code is wrong or has expired.');
  expect(await getAccessStatus(server, user.signInResult)).toBe(200);
});

it('shows no error for either request of a double click', async () => {
  const { fields } = await requestDeletion();

  const pages = await Promise.all([submitForm(fields), submitForm(fields)]);

  expect(pages.map(page => page.status)).toEqual([200, 200]);
});

it('rejects a sign-in code', async () => {
  const { email } = await server.createUser();

  const { status } = await submitForm({ email, code: await sendCode(server, email) });

  expect(status).toBe(401);
});

it('sends a code that cannot sign in', async () => {
  const { email, code } = (await requestDeletion()).fields;

  await expect(verifyCode(server, email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

it('rejects the deletion of a suspended account', async () => {
  const { user, fields } = await requestDeletion();
  await suspendUser(server.context, user.id);

  expect((await submitForm(fields)).html).toContain('This account is suspended.');
});

it('returns an invalid address as text in the form', async () => {
  const { html } = await submitForm({ email: '"><b>kai' });

  expect(html).toContain('value="&quot;&gt;&lt;b&gt;kai"');
});

it('returns 413 for an oversized form', async () => {
  expect((await submitForm({ email: 'a'.repeat(JSON_BODY_MAX_BYTES) })).status).toBe(413);
});
