import type { IdentityKeys } from '@wardroom/server/infrastructure/identity-keys';
import { generateKeyPair, SignJWT, type GenerateKeyPairResult, type JWTPayload } from 'jose';

const ALGORITHM = 'RS256';

/** Signs identity tokens with a local key, in place of Apple and Google. */
export interface IdentityIssuer {
  identityKeys: IdentityKeys;
  signIdentityToken(claims: JWTPayload): Promise<string>;
}

export function createIdentityIssuer(): IdentityIssuer {
  // Generated on first use, because RSA key generation is slow and most runs never need it.
  let keyPair: Promise<GenerateKeyPairResult> | undefined;
  const getKeyPair = (): Promise<GenerateKeyPairResult> => (keyPair ??= generateKeyPair(ALGORITHM));
  const getPublicKey: IdentityKeys['apple'] = async () => (await getKeyPair()).publicKey;
  return {
    identityKeys: { apple: getPublicKey, google: getPublicKey },
    async signIdentityToken(claims) {
      const { privateKey } = await getKeyPair();
      return new SignJWT(claims).setProtectedHeader({ alg: ALGORITHM }).sign(privateKey);
    },
  };
}
