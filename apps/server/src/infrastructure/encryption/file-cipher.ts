import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { ENCRYPTION_KEY_BYTES, type Keyring } from './keyring';

// The STREAM construction, as in Tink and age. A file is `key id (1 byte) | salt | chunks`, and a
// chunk is `ciphertext | tag`. Each nonce holds the chunk's index and marks the last chunk, so a
// reordered, truncated or extended file fails to decrypt.

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const SALT_BYTES = 32;
export const TAG_BYTES = 16;
export const HEADER_BYTES = 1 + SALT_BYTES;
export const CHUNK_BYTES = 64 * 1024;

export type ByteStream = AsyncIterable<Buffer> | Iterable<Buffer>;

/** Splits `source` into chunks of `getSize(index)` bytes. The last may be shorter, or empty. */
async function* splitStream(
  source: ByteStream,
  getSize: (index: number) => number,
): AsyncGenerator<{ bytes: Buffer; index: number; isLast: boolean }> {
  let pendingBytes = Buffer.alloc(0);
  let index = 0;
  for await (const data of source) {
    pendingBytes = Buffer.concat([pendingBytes, data]);
    while (pendingBytes.length > getSize(index)) {
      yield { bytes: pendingBytes.subarray(0, getSize(index)), index, isLast: false };
      pendingBytes = pendingBytes.subarray(getSize(index));
      index += 1;
    }
  }
  yield { bytes: pendingBytes, index, isLast: true };
}

/** Each file has a key of its own, so that counter nonces never repeat under one key. */
function deriveKey(keyring: Keyring, header: Buffer, associatedData: string): Buffer {
  const masterKey = keyring.getKey(header.readUInt8(0));
  const salt = header.subarray(1);
  return Buffer.from(hkdfSync('sha256', masterKey, salt, associatedData, ENCRYPTION_KEY_BYTES));
}

function createNonce(chunkIndex: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(chunkIndex, 0);
  nonce.writeUInt8(isLast ? 1 : 0, NONCE_BYTES - 1);
  return nonce;
}

/** `associatedData` identifies the file, so that a copy under another name fails to decrypt. */
export async function* encryptStream(
  keyring: Keyring,
  plaintext: ByteStream,
  associatedData: string,
): AsyncGenerator<Buffer> {
  const header = Buffer.concat([Buffer.of(keyring.activeKeyId), randomBytes(SALT_BYTES)]);
  const key = deriveKey(keyring, header, associatedData);
  yield header;
  for await (const { bytes, index, isLast } of splitStream(plaintext, () => CHUNK_BYTES)) {
    const cipher = createCipheriv(ALGORITHM, key, createNonce(index, isLast));
    yield Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }
}

/** Yields a chunk only after authenticating it. */
export async function* decryptStream(
  keyring: Keyring,
  encrypted: ByteStream,
  associatedData: string,
): AsyncGenerator<Buffer> {
  const chunks = splitStream(encrypted, index =>
    index === 0 ? HEADER_BYTES : CHUNK_BYTES + TAG_BYTES,
  );
  let key: Buffer | undefined;
  for await (const { bytes, index, isLast } of chunks) {
    if (!key) {
      if (isLast) throw new Error('encrypted file ends before its first chunk');
      key = deriveKey(keyring, bytes, associatedData);
      continue;
    }
    const nonce = createNonce(index - 1, isLast);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    yield Buffer.concat([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]);
  }
}
