import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For tokens from `generateToken`, which have enough entropy for an unkeyed hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For signatures and guessable values. `purpose` keeps a hash from being valid in another use. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
}
