import { createApiClient } from '../../../dev/api-client';
import { createEmailAddress } from '../../factories/auth';

/** Returns `{ serverUrl, providerUrl, controlUrl, previewUrl }`. */
export function getStackUrls() {
  return JSON.parse(process.env.WARDROOM_STACK_URLS);
}

export async function callControlApi(path, body) {
  const response = await fetch(getStackUrls().controlUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`control API returned ${response.status} for ${path}`);
  return response.json();
}

/** Resolves to an account with a REST client. The user is new unless `fields.email` exists. */
export async function createUser(fields = {}) {
  const { account, accessToken } = await callControlApi('/logins', {
    email: createEmailAddress(),
    displayName: 'Test User',
    ...fields,
  });
  return {
    ...account,
    accessToken,
    ...createApiClient(getStackUrls().serverUrl, () => accessToken),
  };
}

export function getLastMail(recipient) {
  return callControlApi(`/mails/${encodeURIComponent(recipient)}`);
}
