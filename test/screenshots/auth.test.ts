import {
  listAuthSessionsEndpoint,
  revokeAuthSessionEndpoint,
  SIGN_IN_MAX_FAILURE_COUNT,
} from '@wardroom/contracts/auth';
import { expect, test } from '../e2e/support/fixtures';
import { requestCode, signInWithCode } from '../e2e/support/sign-in';
import { createUser } from '../e2e/support/stack';
import { getWrongCode } from '../factories/auth';
import { captureScreen, captureWithText } from './capture';

test('captures Sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.app.getByLabel('E-mail').fill('maya@example.com');
  await captureScreen(phone, 'auth-sign-in');

  await phone.setAirplaneMode(true);
  await phone.getButton('Send code').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'auth-sign-in-offline');

  await phone.getButton('How Wardroom handles your data').click();
  await captureScreen(phone, 'account-data-handling');
});

test('captures Sign-in after a revocation', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.getText('No conversations yet').waitFor();
  const [{ id: authSessionId }] = await user.request(listAuthSessionsEndpoint);
  await user.request(revokeAuthSessionEndpoint, { params: { authSessionId } });
  await phone.getText('Welcome to Wardroom').waitFor();
  await captureScreen(phone, 'auth-sign-in-revoked');
});

test('captures Sign-in from an invite link', async ({ openPhone }) => {
  const phone = await openPhone(null, { link: 'wardroom://invites/unknown' });
  await captureWithText(phone, 'Welcome to Wardroom', 'auth-sign-in-invite');
});

test('captures a locked long address', async ({ openPhone }) => {
  const phone = await openPhone();
  const code = await requestCode(phone, 'alexandra.papadopoulos@production.example.com');
  const codeField = phone.app.getByLabel('Six-digit code');
  for (let attemptIndex = 0; attemptIndex < SIGN_IN_MAX_FAILURE_COUNT; attemptIndex++) {
    await codeField.fill(getWrongCode(code));
    await expect(codeField).toBeEmpty();
  }
  await captureWithText(phone, /^Too many wrong codes/, 'auth-code-locked');
});

test('captures the code screen', async ({ openPhone }) => {
  const phone = await openPhone();
  const code = await requestCode(phone, 'oscar@example.com');
  const codeField = phone.app.getByLabel('Six-digit code');
  await codeField.fill('4829');
  await captureScreen(phone, 'auth-code');

  await codeField.fill(getWrongCode(code));
  await expect(phone.app.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'auth-code-wrong');

  await phone.getButton('Back').click();
  await captureWithText(phone, 'Enter code', 'auth-sign-in-code-sent');
});

test('captures Profile setup', async ({ openPhone }) => {
  const phone = await openPhone();
  await signInWithCode(phone, 'elin@example.com');
  await expect(phone.getText('Set up your profile')).toBeVisible();
  await captureScreen(phone, 'account-profile-setup');

  await phone.app.getByLabel('Display name').fill('E');
  await phone.getButton('Continue').click();
  await captureScreen(phone, 'account-profile-setup-invalid');
});

test('captures unavailable storage', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  await phone.page.addInitScript('localStorage.keychain = "corrupt"; reportError = () => {}');
  await phone.page.reload();
  await expect(phone.getText('Can’t open your data')).toBeVisible();
  await captureScreen(phone, 'auth-storage-unavailable');
});
