import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Keyring } from './keyring';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES;
const NONCES_PER_BATCH = 256;

let unusedRandomBytes: Buffer = Buffer.alloc(0);

/** Draws in batches, because a call of `randomBytes` costs a third of a short text's encryption. */
function generateNonce(): Buffer {
  if (unusedRandomBytes.length === 0)
    unusedRandomBytes = randomBytes(NONCES_PER_BATCH * NONCE_BYTES);
  const nonce = unusedRandomBytes.subarray(0, NONCE_BYTES);
  unusedRandomBytes = unusedRandomBytes.subarray(NONCE_BYTES);
  return nonce;
}

/**
 * Returns `key id (1 byte) | nonce | ciphertext | tag`. `associatedData` is the id of the owning
 * record, so that a value copied into another record fails to decrypt.
 */
export function encryptText(keyring: Keyring, plaintext: string, associatedData: string): Buffer {
  const nonce = generateNonce();
  const cipher = createCipheriv(ALGORITHM, keyring.getKey(keyring.activeKeyId), nonce);
  cipher.setAAD(Buffer.from(associatedData));
  return Buffer.concat([
    Buffer.of(keyring.activeKeyId),
    nonce,
    cipher.update(plaintext, 'utf8'),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptText(keyring: Keyring, encrypted: Buffer, associatedData: string): string {
  const key = keyring.getKey(encrypted.readUInt8(0));
  const nonce = encrypted.subarray(1, HEADER_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  const ciphertext = encrypted.subarray(HEADER_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
}
