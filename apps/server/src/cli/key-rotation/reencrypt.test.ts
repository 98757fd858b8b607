import { randomBytes } from 'node:crypto';
import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { eq, sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { PDF_BYTES } from '../../../../../test/factories/attachment-files';
import {
  downloadFile,
  uploadAttachedImage,
  uploadFile,
} from '../../../../../test/factories/attachments';
import {
  createDirectConversation,
  fetchHistory,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { createPendingRequest } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { deleteAttachments } from '../../domains/attachments/attachments';
import { getFileKey } from '../../domains/attachments/encrypted-files';
import { attachments } from '../../domains/attachments/tables';
import { createDiskFileStore } from '../../infrastructure/file-store/file-store';
import { createLogger } from '../../infrastructure/logger';
import { BATCH_SIZE } from './rotation-target';
import { reencryptAllData } from './reencrypt';

const server = await setUpTestServer({ logger: createLogger('silent') });

async function addActiveKey() {
  const keys = server.context.config.ENCRYPTION_KEYS;
  const newKey = { id: keys[0].id + 1, secret: randomBytes(32) };
  await server.restartServer({ ENCRYPTION_KEYS: [newKey, ...keys] });
}

function removeOldKeys() {
  const [activeKey] = server.context.config.ENCRYPTION_KEYS;
  return server.restartServer({ ENCRYPTION_KEYS: [activeKey] });
}

/** Resolves to the results by name. */
async function runReencryption(contextOverrides) {
  const context = { ...server.context, ...contextOverrides };
  const results = {};
  for await (const result of reencryptAllData(context, server.modules))
    results[result.name] = result;
  return results;
}

/** Writes messages, a request note and files. Resolves to a function that reads them all back. */
async function writeEncryptedData() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const document = await uploadFile(server, sender);
  const avatar = await uploadAttachedImage(server, sender, 'avatar');
  await storeMessage(server, sender, conversationId, { attachmentId: document.id });
  const request = await createPendingRequest(server, 'Hello');
  return async () => ({
    requests: await request.recipient.request(listChatRequestsEndpoint),
    messages: (await fetchHistory(recipient, conversationId)).messages,
    document: (await downloadFile(server, recipient, document.id)).content,
    thumbnail: (await downloadFile(server, recipient, avatar.id, 'thumbnail')).content,
  });
}

async function uploadTemporaryFile() {
  const { id } = await uploadFile(server, await server.createUser());
  onTestFinished(() => deleteAttachments(server.database, [id]));
  return { id, filePath: path.join(server.fileDirectory, getFileKey(id, 'original')) };
}

it('reads data of the old key after a key is added', async () => {
  const readData = await writeEncryptedData();
  const expectedData = await readData();

  await addActiveKey();

  expect(await readData()).toEqual(expectedData);
});

it('reads re-encrypted data after the old key is removed', async () => {
  const readData = await writeEncryptedData();
  const expectedData = await readData();

  await addActiveKey();
  await runReencryption();
  await removeOldKeys();

  expect(await readData()).toEqual(expectedData);
});

it('covers every bytea column of the schema', async () => {
  const { rows } = await server.database.execute(sql`
    SELECT table_name || '.' || column_name AS name
    FROM information_schema.columns
    WHERE table_schema = 'public' AND data_type = 'bytea'`);

  const coveredNames = Object.keys(await runReencryption());

  expect(coveredNames.sort()).toEqual([...rows.map(row => row.name), 'files'].sort());
});

it('re-encrypts more rows than one batch holds', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, BATCH_SIZE + 1);
  await addActiveKey();

  const results = await runReencryption();

  expect(results['messages.encrypted_body'].staleCount).toBe(0);
});

it('resumes an interrupted run without repeating its work', async () => {
  await writeEncryptedData();
  await addActiveKey();
  const { value: finishedResult } = await reencryptAllData(server.context, server.modules).next();

  const results = await runReencryption();

  expect(results[finishedResult.name].reencryptedCount).toBe(0);
  expect(results.files.reencryptedCount).toBeGreaterThan(0);
});

it('reports a row that the server has locked, without waiting for it', async () => {
  const { id } = await uploadTemporaryFile();
  await addActiveKey();

  const results = await server.database.transaction(async transaction => {
    await transaction.select().from(attachments).where(eq(attachments.id, id)).for('no key update');
    return runReencryption();
  });

  expect(results['attachments.encrypted_name'].staleCount).toBe(1);
});

it('reports a value that no configured key decrypts', async () => {
  const { id } = await uploadTemporaryFile();
  await server.database
    .update(attachments)
    .set({ encryptedName: Buffer.alloc(40, 255) })
    .where(eq(attachments.id, id));

  expect((await runReencryption())['attachments.encrypted_name'].staleCount).toBe(1);
});

it('reports a damaged file, and re-encrypts the others', async () => {
  await writeEncryptedData();
  const { filePath } = await uploadTemporaryFile();
  await truncate(filePath, PDF_BYTES.length);
  await addActiveKey();

  expect((await runReencryption()).files.staleCount).toBe(1);
});

it('finishes although one file is missing', async () => {
  await writeEncryptedData();
  const { filePath } = await uploadTemporaryFile();
  await rm(filePath);
  await addActiveKey();

  expect((await runReencryption()).files.staleCount).toBe(0);
});

it('does not finish on another file directory than the server uses', async () => {
  await writeEncryptedData();
  const fileStore = await createDiskFileStore(path.join(server.fileDirectory, 'other'));

  const results = await runReencryption({ fileStore });

  expect(results.files.staleCount).toBe(await server.database.$count(attachments));
});
