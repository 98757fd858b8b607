import { randomUUID } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { SIGNED_URL_LIFETIME_MS } from '@wardroom/contracts/attachments';
import { deleteMessageEndpoint } from '@wardroom/contracts/chat';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createJpeg, PDF_BYTES } from '../../../../../test/factories/attachment-files';
import {
  downloadFile,
  requestLink,
  requestUpload,
  uploadAttachedImage,
  uploadFile,
} from '../../../../../test/factories/attachments';
import {
  addGroupMember,
  createGroup,
  removeGroupMember,
  storeMessage,
} from '../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { auditEvents } from '../../infrastructure/audit/tables';
import { createLogger } from '../../infrastructure/logger';
import { getFileKey } from './encrypted-files';

const server = await setUpTestServer({ logger: createLogger('silent') });
const owner = await server.createUser();
const otherUser = await server.createUser();

const fetchStatus = async url => (await fetch(server.url + url)).status;

async function sendFileToGroup() {
  const group = await createGroup(server);
  const { id: attachmentId } = await uploadFile(server, group.admin);
  const message = await storeMessage(server, group.admin, group.conversationId, { attachmentId });
  return { ...group, attachmentId, messageId: message.id };
}

async function createOwnLink() {
  const { id } = await uploadFile(server, owner);
  return { id, ...(await requestLink(owner, id)) };
}

describe('access', () => {
  it('serves a file to a member of the conversation', async () => {
    const { member, attachmentId } = await sendFileToGroup();

    expect((await downloadFile(server, member, attachmentId)).content).toEqual(PDF_BYTES);
  });

  it('rejects a non-member', async () => {
    const { contact, attachmentId } = await sendFileToGroup();

    await expect(requestLink(contact, attachmentId)).rejects.toMatchObject({ status: 404 });
  });

  it('rejects a removed member', async () => {
    const { admin, member, conversationId, attachmentId } = await sendFileToGroup();
    await removeGroupMember(admin, conversationId, member);

    await expect(requestLink(member, attachmentId)).rejects.toMatchObject({ status: 404 });
  });

  it('rejects a member who joined after the message', async () => {
    const { admin, contact, conversationId, attachmentId } = await sendFileToGroup();
    await addGroupMember(admin, conversationId, contact);

    await expect(requestLink(contact, attachmentId)).rejects.toMatchObject({ status: 404 });
  });

  it('serves an avatar to any signed-in user', async () => {
    const { id } = await uploadAttachedImage(server, owner, 'avatar');

    await expect(requestLink(otherUser, id)).resolves.toHaveProperty('url');
  });

  it('rejects an avatar that its owner has not saved', async () => {
    const content = await createJpeg();
    const { id } = await uploadFile(server, owner, { purpose: 'avatar', kind: 'image', content });

    await expect(requestLink(otherUser, id)).rejects.toMatchObject({ status: 404 });
  });

  it('rejects the receipt image of another user', async () => {
    const { id } = await uploadAttachedImage(server, owner, 'receipt');

    await expect(requestLink(otherUser, id)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 before the upload is complete', async () => {
    const { id } = await requestUpload(owner);

    await expect(requestLink(owner, id)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 for the thumbnail of a document', async () => {
    const { id } = await uploadFile(server, owner);

    await expect(requestLink(owner, id, 'thumbnail')).rejects.toMatchObject({ status: 404 });
  });

  it('records an issued link in the audit log', async () => {
    const { id } = await createOwnLink();

    const events = await server.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.subjectId, id));
    expect(events).toMatchObject([{ action: 'attachment_link.issued', actorId: owner.id }]);
  });
});

describe('signed link', () => {
  it.each([
    [200, 14 * MINUTE_MS],
    [403, SIGNED_URL_LIFETIME_MS],
  ])('returns %i after %i ms', async (expectedStatus, elapsedMs) => {
    const { url } = await createOwnLink();
    server.clock.advanceTime(elapsedMs);

    expect(await fetchStatus(url)).toBe(expectedStatus);
  });

  it.each([
    ['attachment id', ({ url, id }) => url.replace(id, randomUUID())],
    ['user id', ({ url }) => url.replace(owner.id, otherUser.id)],
    ['variant', ({ url }) => url.replace('original', 'thumbnail')],
    ['expiry', ({ url }) => url.replace('expires=', 'expires=9')],
    ['signature', ({ url }) => url.replace(/signature=..../, 'signature=AAAA')],
    ['signature length', ({ url }) => url.slice(0, -1)],
  ])('is rejected with an altered %s', async (_part, alterLink) => {
    expect(await fetchStatus(alterLink(await createOwnLink()))).toBe(403);
  });

  it('stops working when its user is removed from the group', async () => {
    const { admin, member, conversationId, attachmentId } = await sendFileToGroup();
    const { url } = await requestLink(member, attachmentId);

    await removeGroupMember(admin, conversationId, member);

    expect(await fetchStatus(url)).toBe(404);
  });

  it('stops working when the message is deleted for everyone', async () => {
    const { admin, member, attachmentId, messageId } = await sendFileToGroup();
    const { url } = await requestLink(member, attachmentId);

    await admin.request(deleteMessageEndpoint, { params: { messageId } });

    expect(await fetchStatus(url)).toBe(404);
  });
});

describe('response', () => {
  async function fetchHeaders(file) {
    const { id } = await uploadFile(server, owner, file);
    return Object.fromEntries((await downloadFile(server, owner, id)).headers);
  }

  it.each([
    ['page.html', '<!doctype html><p>Hello</p>'],
    ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ])('serves %s as a download with nosniff', async (name, text) => {
    expect(await fetchHeaders({ name, content: Buffer.from(text) })).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves an image inline', async () => {
    expect(await fetchHeaders({ kind: 'image', content: await createJpeg() })).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': expect.stringMatching(/^inline;/),
    });
  });

  it('forbids caching', async () => {
    expect(await fetchHeaders()).toMatchObject({ 'cache-control': 'no-store' });
  });

  it('encodes the file name for Content-Disposition', async () => {
    const headers = await fetchHeaders({ name: "Léa's\r\n東;.pdf" });

    expect(headers['content-disposition']).toBe(
      `attachment; filename="L_a_s __.pdf"; filename*=UTF-8''L%C3%A9a%27s%20%E6%9D%B1%3B.pdf`,
    );
  });

  it('fails the transfer when the stored file is truncated', async () => {
    const { id } = await uploadFile(server, owner, { content: Buffer.alloc(1_000_000) });
    await truncate(path.join(server.fileDirectory, getFileKey(id, 'original')), 500_000);

    await expect(downloadFile(server, owner, id)).rejects.toThrow('terminated');
  });
});
