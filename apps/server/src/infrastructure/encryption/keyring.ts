import { createSecretKey, type KeyObject } from 'node:crypto';

export const ENCRYPTION_KEY_BYTES = 32;
/** A key id is stored in one byte. */
export const MAX_KEY_ID = 255;

interface EncryptionKey {
  id: number;
  secret: Buffer;
}

export interface Keyring {
  /** The key that encrypts new data. */
  activeKeyId: number;
  getKey(keyId: number): KeyObject;
}

/** The first key is the active one. The others only decrypt. */
export function createKeyring(keys: EncryptionKey[]): Keyring {
  const [activeKey] = keys;
  if (!activeKey) throw new Error('keys must hold at least one key');
  const keysById = new Map(keys.map(({ id, secret }) => [id, createSecretKey(secret)]));
  return {
    activeKeyId: activeKey.id,
    getKey(keyId) {
      const key = keysById.get(keyId);
      if (!key) throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId}`);
      return key;
    },
  };
}
