import { randomBytes, randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { PART_BYTES } from '@wardroom/server/infrastructure/file-store/s3-file-store';
import { expect, it } from 'vitest';

const CHUNK_BYTES = 65_552;

async function* streamChunks(content) {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES)
    yield content.subarray(offset, offset + CHUNK_BYTES);
}

/** Streams `byteCount` bytes, and then runs `onEnd` before the stream ends. */
async function* streamWithCallback(byteCount, onEnd) {
  yield* streamChunks(Buffer.alloc(byteCount));
  await onEnd();
}

/** Declares the tests that every `FileStore` passes. */
export function testFileStoreContract(fileStore) {
  async function writeText(content, key = randomUUID()) {
    await fileStore.writeFile(key, streamChunks(Buffer.from(content)));
    return key;
  }

  it.each([0, 1, PART_BYTES, PART_BYTES + 1, 2 * PART_BYTES])('reads back %i bytes', async size => {
    const key = randomUUID();
    const content = randomBytes(size);

    await fileStore.writeFile(key, streamChunks(content));

    expect(content.equals(await buffer(fileStore.readFile(key)))).toBe(true);
  });

  it('replaces a file', async () => {
    const key = await writeText('old');

    await writeText('new', key);

    expect(await text(fileStore.readFile(key))).toBe('new');
  });

  it.each([1, PART_BYTES + 1])(
    'keeps a file when its replacement fails at %i bytes',
    async size => {
      const key = await writeText('old');
      const content = streamWithCallback(size, () => Promise.reject(new Error('source failed')));

      await expect(fileStore.writeFile(key, content)).rejects.toThrow('source failed');

      expect(await text(fileStore.readFile(key))).toBe('old');
    },
  );

  it('fails with ENOENT for a deleted file', async () => {
    const key = await writeText('old');

    await fileStore.deleteFile(key);

    await expect(text(fileStore.readFile(key))).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('succeeds in deleting a missing file', async () => {
    await expect(fileStore.deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  it('keeps a write in progress when it deletes partial files', async () => {
    const key = randomUUID();

    await fileStore.writeFile(
      key,
      streamWithCallback(PART_BYTES + 1, fileStore.deletePartialFiles),
    );

    expect((await buffer(fileStore.readFile(key))).length).toBe(PART_BYTES + 1);
  });
}
