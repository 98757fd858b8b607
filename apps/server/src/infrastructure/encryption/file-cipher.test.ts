import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHUNK_BYTES, decryptStream, encryptStream, HEADER_BYTES, TAG_BYTES } from './file-cipher';
import { createKeyring } from './keyring';

const keyring = createKeyring([{ id: 1, secret: randomBytes(32) }]);

const encryptChunks = chunks => buffer(encryptStream(keyring, chunks, 'file-1'));
const decryptChunks = (chunks, name = 'file-1') => buffer(decryptStream(keyring, chunks, name));

function* splitBytes(bytes, chunkSize) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield bytes.subarray(offset, offset + chunkSize);
  }
}

const encryptedFile = await encryptChunks([randomBytes(3 * CHUNK_BYTES)]);
const header = encryptedFile.subarray(0, HEADER_BYTES);
const chunks = [...splitBytes(encryptedFile.subarray(HEADER_BYTES), CHUNK_BYTES + TAG_BYTES)];

it.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
  'restores a file of %i bytes however its streams are split',
  async sizeBytes => {
    const plaintext = randomBytes(sizeBytes);
    const property = fc.asyncProperty(fc.integer({ min: 1000, max: 200_000 }), async chunkSize => {
      const encrypted = await encryptChunks(splitBytes(plaintext, chunkSize));
      return plaintext.equals(await decryptChunks(splitBytes(encrypted, chunkSize)));
    });

    await fc.assert(property, { seed: 1, numRuns: 10 });
  },
);

it('encrypts the same file differently each time', async () => {
  const first = await encryptChunks([Buffer.from('hello')]);
  const second = await encryptChunks([Buffer.from('hello')]);

  expect(first.subarray(HEADER_BYTES)).not.toEqual(second.subarray(HEADER_BYTES));
});

it.each([
  ['is empty', []],
  ['ends after its header', [header]],
  ['ends at a chunk boundary', [header, chunks[0], chunks[1]]],
  ['ends inside a tag', [header, chunks[0], chunks[1].subarray(0, 4)]],
  ['lacks a middle chunk', [header, chunks[0], chunks[2]]],
  ['has reordered chunks', [header, chunks[1], chunks[0], chunks[2]]],
  ['has an appended chunk', [header, ...chunks, chunks[2]]],
])('rejects a file that %s', async (_description, content) => {
  await expect(decryptChunks(content)).rejects.toThrow();
});

it('rejects a file with a flipped bit', async () => {
  const property = fc.asyncProperty(fc.nat(encryptedFile.length - 1), async offset => {
    const modified = Buffer.from(encryptedFile);
    modified[offset] ^= 1;
    await expect(decryptChunks([modified])).rejects.toThrow();
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('rejects a file that was copied to another name', async () => {
  await expect(decryptChunks([encryptedFile], 'file-2')).rejects.toThrow('unable to authenticate');
});
