import { getLastMail } from './stack';

/** Goes from Sign-in to the code screen, and resolves to the e-mailed code. */
export async function requestCode(phone, email) {
  await phone.app.getByLabel('E-mail', { exact: true }).fill(email);
  await phone.getButton('Send code').click();
  await phone.app.getByLabel('Six-digit code').waitFor();
  const { subject } = await getLastMail(email);
  return subject.match(/\d{6}/)[0];
}

/** Starts on Sign-in. A new address then shows Profile setup. */
export async function signInWithCode(phone, email) {
  const code = await requestCode(phone, email);
  await phone.app.getByLabel('Six-digit code').fill(code);
}

export async function completeProfileSetup(phone, displayName) {
  await phone.app.getByLabel('Display name').fill(displayName);
  await phone.getButton('Continue').click();
}
