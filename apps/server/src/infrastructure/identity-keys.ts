import type { IdentityProvider } from '@wardroom/contracts/auth';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

/** The public keys that verify each platform's identity tokens. */
export type IdentityKeys = Record<IdentityProvider, JWTVerifyGetKey>;

/** jose fetches each key set on first use, and again when a token names an unknown key. */
export function createPublishedIdentityKeys(): IdentityKeys {
  return {
    apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}
