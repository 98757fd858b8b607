import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { uploadFile } from '../../../test/factories/attachments';
import { setUpTestServer } from '../../../test/server/test-server';
import { attachments } from './domains/attachments/tables';
import { createDiskFileStore } from './infrastructure/file-store/file-store';
import { checkInstanceKeys, openInstance } from './instance';

const server = await setUpTestServer();

it.each([
  ['another secret under the same id', 1],
  ['no key with the id that the data uses', 2],
])('rejects ENCRYPTION_KEYS with %s', async (_title, id) => {
  await uploadFile(server, await server.createUser());
  const config = { ...server.context.config, ENCRYPTION_KEYS: [{ id, secret: randomBytes(32) }] };

  await expect(openInstance({ ...server.context, config })).rejects.toThrow(
    'ENCRYPTION_KEYS lacks the key 1',
  );
});

it('accepts the right key although one value is corrupt', async () => {
  const user = await server.createUser();
  await uploadFile(server, user);
  const { id } = await uploadFile(server, user);
  await server.database
    .update(attachments)
    .set({ encryptedName: Buffer.alloc(40, server.context.keyring.activeKeyId) })
    .where(eq(attachments.id, id));

  await expect(checkInstanceKeys(server)).resolves.toBeUndefined();
});

it('rejects a database that does not exist, and names the variable', async () => {
  const { config } = server.context;
  const DATABASE_URL = `${config.DATABASE_URL}_missing`;

  await expect(
    openInstance({ ...server.context, config: { ...config, DATABASE_URL } }),
  ).rejects.toThrow(/Cannot connect to DATABASE_URL: database .* does not exist/);
});

it('rejects a file directory that cannot be written', async () => {
  const directory = path.join(server.fileDirectory, 'removed');
  const fileStore = await createDiskFileStore(directory);
  await rm(directory, { recursive: true });

  await expect(openInstance({ ...server.context, fileStore })).rejects.toThrow(
    'Cannot store files in FILE_DIRECTORY',
  );
});
