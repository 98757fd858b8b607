import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import { DEV_TOKEN_SECRET } from '../../../dev/dev-config';

/** What a reload would find, as text. The preview saves its database to IndexedDB on a timer. */
export async function dumpSavedDatabase({ page }) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Replaces the keychain's access token with a copy that has expired. It applies after a reload. */
export async function expireAccessToken({ page }) {
  const tokens = JSON.parse(await page.evaluate(() => localStorage.getItem('keychain')));
  const accessToken = await new SignJWT(decodeJwt(tokens.accessToken))
    .setProtectedHeader(decodeProtectedHeader(tokens.accessToken))
    .setExpirationTime('1 hour ago')
    .sign(Buffer.from(DEV_TOKEN_SECRET));
  await page.evaluate(
    secret => localStorage.setItem('keychain', secret),
    JSON.stringify({ ...tokens, accessToken }),
  );
}
