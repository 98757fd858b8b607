import { buffer } from 'node:stream/consumers';
import { getFileKey } from '@wardroom/server/domains/attachments/encrypted-files';
import { systemClock } from '@wardroom/server/infrastructure/clock';
import { checkFileStore } from '@wardroom/server/infrastructure/file-store/file-store';
import { createS3FileStore } from '@wardroom/server/infrastructure/file-store/s3-file-store';
import { expect, it } from 'vitest';
import { downloadFile, uploadFile } from '../factories/attachments';
import { testFileStoreContract } from '../server/file-store-contract';
import { setUpTestServer } from '../server/test-server';
import { setUpSeaweedFs } from './support/seaweedfs';

const CONTENT = Buffer.from('Confidential shot list');

const config = await setUpSeaweedFs();
const fileStore = createS3FileStore(config, systemClock);
const server = await setUpTestServer();

async function uploadThroughNewInstance() {
  const user = await server.createUser();
  const instance = await server.startInstance({ fileStore });
  const { id } = await uploadFile(instance, user, { content: CONTENT });
  return { user, id };
}

testFileStoreContract(fileStore);

it.each([
  ['SignatureDoesNotMatch', { S3_SECRET_ACCESS_KEY: 'wrong' }],
  ['InvalidAccessKeyId', { S3_ACCESS_KEY_ID: 'unknown' }],
])('names %s in the start-up check', async (errorCode, overrides) => {
  const misconfiguredStore = createS3FileStore({ ...config, ...overrides }, systemClock);

  await expect(checkFileStore(misconfiguredStore)).rejects.toThrow(errorCode);
});

it('serves from one instance a file that another received', async () => {
  const { user, id } = await uploadThroughNewInstance();

  const { content } = await downloadFile(await server.startInstance({ fileStore }), user, id);

  expect(content).toEqual(CONTENT);
});

it('puts no plaintext in the bucket', async () => {
  const { id } = await uploadThroughNewInstance();

  const storedBytes = await buffer(fileStore.readFile(getFileKey(id, 'original')));

  expect(storedBytes.includes(CONTENT)).toBe(false);
});
