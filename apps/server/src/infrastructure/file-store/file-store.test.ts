import { chown, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { testFileStoreContract } from '../../../../../test/server/file-store-contract';
import { createDiskFileStore } from './file-store';

const directory = await mkdtemp(path.join(tmpdir(), 'wardroom-test-'));
const fileStore = await createDiskFileStore(directory);
afterAll(() => rm(directory, { recursive: true }));

testFileStoreContract(fileStore);

it.runIf(process.getuid?.() === 0)('keeps the owner of a file that root replaces', async () => {
  const filePath = path.join(directory, 'key');
  await writeFile(filePath, 'old');
  await chown(filePath, 1234, 1234);

  await fileStore.writeFile('key', [Buffer.from('new')]);

  expect((await stat(filePath)).uid).toBe(1234);
});
