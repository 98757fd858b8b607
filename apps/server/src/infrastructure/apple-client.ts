import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { addMilliseconds, type Clock } from './clock';
import type { Config } from './config/config';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** The Sign in with Apple REST API. An error response rejects with Apple's error as `code`. */
export interface AppleClient {
  /** Resolves to the user's refresh token. */
  exchangeCode(authorizationCode: string): Promise<string>;
  /** Also succeeds for a token that is already invalid. */
  revokeToken(refreshToken: string): Promise<void>;
}

/** Returns null unless the operator has configured a Sign in with Apple key. */
export function createAppleClient(
  config: Config,
  clock: Clock,
  origin: string,
): AppleClient | null {
  const { APPLE_CLIENT_ID: clientId, APPLE_PRIVATE_KEY: privateKey } = config;
  if (!clientId || !privateKey) return null;

  const signClientSecret = (): Promise<string> =>
    new SignJWT({ iss: config.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ID_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuedAt(clock.now())
      .setExpirationTime(addMilliseconds(clock.now(), CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);

  const postForm = async (path: string, fields: Record<string, string>): Promise<string> => {
    const credentials = { client_id: clientId, client_secret: await signClientSecret() };
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const { status } = response;
    const body = await response.text();
    if (status === 200) return body;
    const code =
      status === 400 ? errorResponseSchema.parse(JSON.parse(body)).error : `HTTP_${status}`;
    throw Object.assign(new Error(`POST ${path} to Apple failed with ${code}`), { code });
  };

  return {
    async exchangeCode(code) {
      const body = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
