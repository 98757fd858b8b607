import { DATA_EXPORTS_PER_HOUR, exportDataEndpoint } from '@wardroom/contracts/account';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { fetchEndpoint } from '../../../../../dev/api-client';
import {
  createDirectConversation,
  storeDocument,
  storeMessage,
} from '../../../../../test/factories/chat';
import { createReceipt } from '../../../../../test/factories/receipts';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { getFileKey } from '../attachments/encrypted-files';

const server = await setUpTestServer();

async function requestExport(user) {
  return fetchEndpoint(server.url, exportDataEndpoint, {}, await user.getAccessToken());
}

/** Resolves to the text of each file in the archive, by path. */
async function downloadArchive(user) {
  const response = await requestExport(user);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

async function sendDocument() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id: attachmentId } = await storeDocument(server, sender);
  await storeMessage(server, sender, conversationId, { body: 'See the notes', attachmentId });
  return { sender, recipient, documentPath: `files/${attachmentId}/notes.txt` };
}

it('exports the profile', async () => {
  const user = await server.createUser({ displayName: 'Léa Fontaine' });

  const archive = await downloadArchive(user);

  expect(JSON.parse(archive['profile.json'])).toMatchObject({
    email: user.email,
    displayName: 'Léa Fontaine',
  });
});

it('exports a sent message and its file, decrypted', async () => {
  const { sender, documentPath } = await sendDocument();

  const archive = await downloadArchive(sender);

  expect(JSON.parse(archive['messages.jsonl']).body).toBe('See the notes');
  expect(archive[documentPath]).toBe('notes');
});

it('omits a received message and its file', async () => {
  const { recipient, documentPath } = await sendDocument();

  const archive = await downloadArchive(recipient);

  expect(archive['messages.jsonl']).toBe('');
  expect(Object.keys(archive)).not.toContain(documentPath);
});

it('exports a receipt and its image', async () => {
  const user = await server.createUser();
  const { id, imageId } = await createReceipt(server, user);

  const archive = await downloadArchive(user);

  expect(JSON.parse(archive['receipts.json'])).toMatchObject([{ id, imageId }]);
  expect(Object.keys(archive)).toContainEqual(expect.stringContaining(`files/${imageId}/`));
});

describe('when a stored file is missing', () => {
  async function downloadIncompleteArchive() {
    const user = await server.createUser();
    const { imageId } = await createReceipt(server, user);
    await server.context.fileStore.deleteFile(getFileKey(imageId, 'original'));
    return (await requestExport(user)).arrayBuffer();
  }

  it('fails the transfer', async () => {
    await expect(downloadIncompleteArchive()).rejects.toThrow(TypeError);
  });

  it("does not print the error's message", async () => {
    const printError = vi.spyOn(console, 'error');

    await Promise.allSettled([downloadIncompleteArchive()]);

    expect(printError).not.toHaveBeenCalled();
  });
});

it('limits the exports of one user per hour', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: DATA_EXPORTS_PER_HOUR }, () => downloadArchive(user)));

  const response = await requestExport(user);

  expect(response.status).toBe(429);
});
