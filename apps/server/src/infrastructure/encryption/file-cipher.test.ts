import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHUNK_BYTES, decryptStream, encryptStream, HEADER_BYTES, TAG_BYTES } from './file-cipher';
import { createKeyring } from './keyring';

const keyring = createKeyring([{ id: 1, secret: randomBytes(32) }]);

const encryptPieces = pieces => buffer(encryptStream(keyring, pieces, 'file-1'));
const decryptPieces = (pieces, name = 'file-1') => buffer(decryptStream(keyring, pieces, name));

function* splitBytes(bytes, pieceSize) {
  for (let offset = 0; offset < bytes.length; offset += pieceSize) {
    yield bytes.subarray(offset, offset + pieceSize);
  }
}

const encryptedFile = await encryptPieces([randomBytes(3 * CHUNK_BYTES)]);
const header = encryptedFile.subarray(0, HEADER_BYTES);
const chunks = [...splitBytes(encryptedFile.subarray(HEADER_BYTES), CHUNK_BYTES + TAG_BYTES)];

it.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
  'restores a file of %i bytes however its streams are split',
  async sizeBytes => {
    const plaintext = randomBytes(sizeBytes);
    const property = fc.asyncProperty(fc.integer({ min: 1000, max: 200_000 }), async pieceSize => {
      const encrypted = await encryptPieces(splitBytes(plaintext, pieceSize));
      return plaintext.equals(await decryptPieces(splitBytes(encrypted, pieceSize)));
    });

    await fc.assert(property, { seed: 1, numRuns: 10 });
  },
);

it('encrypts the same file differently each time', async () => {
  const first = await encryptPieces([Buffer.from('hello')]);
  const second = await encryptPieces([Buffer.from('hello')]);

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
])('rejects a file that %s', async (_description, pieces) => {
  await expect(decryptPieces(pieces)).rejects.toThrow();
});

it('rejects a file with a flipped bit', async () => {
  const property = fc.asyncProperty(fc.nat(encryptedFile.length - 1), async offset => {
    const modified = Buffer.from(encryptedFile);
    modified[offset] ^= 1;
    await expect(decryptPieces([modified])).rejects.toThrow();
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('rejects a file that was copied to another name', async () => {
  await expect(decryptPieces([encryptedFile], 'file-2')).rejects.toThrow('unable to authenticate');
});
