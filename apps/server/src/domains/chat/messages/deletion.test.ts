import {
  MESSAGE_CHANGE_WINDOW_MS,
  deleteMessageEndpoint,
  hideMessageEndpoint,
} from '@wardroom/contracts/chat';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createDirectConversation,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  storeDocument,
  storeMessage,
} from '../../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { loadAttachments } from '../../attachments/attachments';
import { canSeeAttachmentMessage } from '../message-visibility';
import { messages } from '../tables';

const server = await setUpTestServer();

async function createSentMessage() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id: attachmentId } = await storeDocument(server, sender);
  const { id: messageId } = await storeMessage(server, sender, conversationId, { attachmentId });
  return { sender, recipient, conversationId, attachmentId, params: { messageId } };
}

describe('Delete for everyone', () => {
  const TOMBSTONE = { state: 'deleted', body: '', attachment: null, sequence: 2 };

  it('sends the tombstone to a connected peer', async () => {
    const { sender, recipient, params } = await createSentMessage();
    const socket = await recipient.connectSocket();

    await sender.request(deleteMessageEndpoint, { params });

    expect((await socket.waitForEvent('message.deleted')).message).toMatchObject(TOMBSTONE);
  });

  it('reaches a peer who was offline', async () => {
    const { sender, recipient, conversationId, params } = await createSentMessage();

    await sender.request(deleteMessageEndpoint, { params });

    expect((await fetchChanges(recipient, conversationId, 1)).messages).toMatchObject([TOMBSTONE]);
  });

  it('leaves no preview and nothing unread', async () => {
    const { sender, recipient, conversationId, params } = await createSentMessage();

    await sender.request(deleteMessageEndpoint, { params });

    const conversation = await fetchConversation(recipient, conversationId);
    expect(conversation).toMatchObject({ lastMessage: TOMBSTONE, unreadCount: 0 });
  });

  it('erases the stored body and attachment', async () => {
    const { sender, attachmentId, params } = await createSentMessage();

    await sender.request(deleteMessageEndpoint, { params });

    const rows = await server.database
      .select()
      .from(messages)
      .where(eq(messages.id, params.messageId));
    expect(rows).toMatchObject([{ encryptedBody: null }]);
    expect(await loadAttachments(server.context, [attachmentId])).toEqual(new Map());
  });

  it('returns the same tombstone when it is repeated', async () => {
    const { sender, params } = await createSentMessage();
    const tombstone = await sender.request(deleteMessageEndpoint, { params });

    expect(await sender.request(deleteMessageEndpoint, { params })).toEqual(tombstone);
  });

  it('is allowed after 14 minutes', async () => {
    const { sender, params } = await createSentMessage();
    server.clock.advanceTime(14 * MINUTE_MS);

    expect(await sender.request(deleteMessageEndpoint, { params })).toMatchObject(TOMBSTONE);
  });

  it('is rejected after 15 minutes', async () => {
    const { sender, params } = await createSentMessage();
    server.clock.advanceTime(MESSAGE_CHANGE_WINDOW_MS + 1);

    const deletion = sender.request(deleteMessageEndpoint, { params });

    await expect(deletion).rejects.toMatchObject({ code: 'deletion_window_expired' });
  });

  it('is rejected for the recipient', async () => {
    const { recipient, params } = await createSentMessage();

    const deletion = recipient.request(deleteMessageEndpoint, { params });

    await expect(deletion).rejects.toMatchObject({ status: 403 });
  });
});

describe('Delete for me', () => {
  it("removes the message from the caller's history only", async () => {
    const { sender, recipient, conversationId, params } = await createSentMessage();

    await recipient.request(hideMessageEndpoint, { params });

    expect(await fetchBodies(recipient, conversationId)).toEqual([]);
    expect(await fetchBodies(sender, conversationId)).toEqual(['hello']);
  });

  it('leaves no preview and nothing unread', async () => {
    const { recipient, conversationId, params } = await createSentMessage();

    await recipient.request(hideMessageEndpoint, { params });

    const conversation = await fetchConversation(recipient, conversationId);
    expect(conversation).toMatchObject({ lastMessage: null, unreadCount: 0 });
  });

  it("reaches the caller's other devices", async () => {
    const { recipient, params } = await createSentMessage();
    const socket = await recipient.connectSocket();

    await recipient.request(hideMessageEndpoint, { params });

    const { message } = await socket.waitForEvent('message.deleted');
    expect(message).toMatchObject({ state: 'hidden', body: '', attachment: null, sequence: 2 });
  });

  it.each([
    ["ends the caller's", 'recipient', false],
    ["keeps the peer's", 'sender', true],
  ])('%s access to the attachment', async (_title, role, expected) => {
    const { attachmentId, params, ...users } = await createSentMessage();

    await users.recipient.request(hideMessageEndpoint, { params });

    const { database, clock } = server;
    const canSee = canSeeAttachmentMessage(database, users[role].id, attachmentId, clock.now());
    await expect(canSee).resolves.toBe(expected);
  });
});

it.each([deleteMessageEndpoint, hideMessageEndpoint])(
  'returns 404 for a non-member at $path',
  async endpoint => {
    const { params } = await createSentMessage();
    const nonMember = await server.createUser();

    await expect(nonMember.request(endpoint, { params })).rejects.toMatchObject({ status: 404 });
  },
);
