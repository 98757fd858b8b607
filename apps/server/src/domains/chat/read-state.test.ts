import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { describe, expect, it } from 'vitest';
import {
  addGroupMember,
  createDirectConversation,
  createGroup,
  fetchConversation,
  leaveGroup,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { createBlock } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { markConversationRead, sendTypingIndicator } from './read-state';

const server = await setUpTestServer();

it("does not count the user's own messages", async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  await storeMessage(server, sender, conversationId);

  expect((await fetchConversation(sender, conversationId)).unreadCount).toBe(0);
});

it("does not count a blocked member's group messages", async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, member, conversationId);

  await createBlock(server, admin, member);

  expect((await fetchConversation(admin, conversationId)).unreadCount).toBe(0);
});

it('keeps a blocked user who has left the group in blockedUserIds', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await createBlock(server, admin, member);

  await leaveGroup(member, conversationId);

  expect((await fetchConversation(admin, conversationId)).blockedUserIds).toEqual([member.id]);
});

it("sends conversation.read to the reader's other devices", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { createdAt } = await storeMessage(server, sender, conversationId);
  const [socket, otherDevice] = [await recipient.connectSocket(), await recipient.connectSocket()];

  socket.sendEvent({ type: 'read', conversationId });

  expect((await otherDevice.waitForEvent('conversation.read')).lastReadAt).toBe(createdAt);
});

it('keeps the messages after the named one unread', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const [firstAck] = await storeNumberedMessages(server, sender, conversationId, 3);

  await markConversationRead(server.context, recipient.id, {
    conversationId,
    messageId: firstAck.id,
  });

  expect((await fetchConversation(recipient, conversationId)).unreadCount).toBe(2);
});

it('never moves lastReadAt back', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const [firstAck] = await storeNumberedMessages(server, sender, conversationId, 3);
  await markConversationRead(server.context, recipient.id, { conversationId });

  await markConversationRead(server.context, recipient.id, {
    conversationId,
    messageId: firstAck.id,
  });

  expect((await fetchConversation(recipient, conversationId)).unreadCount).toBe(0);
});

/** A group of three, with one message from its admin. */
async function createGroupMessage() {
  const group = await createGroup(server);
  const { admin, contact, conversationId } = group;
  await addGroupMember(admin, conversationId, contact);
  const { createdAt } = await storeMessage(server, admin, conversationId);
  return {
    ...group,
    createdAt,
    markAsRead: (...readers) =>
      Promise.all(
        readers.map(({ id }) => markConversationRead(server.context, id, { conversationId })),
      ),
    isReadByAll: async () =>
      (await fetchConversation(admin, conversationId)).readByAllAt === createdAt,
  };
}

function setReadReceipts(user, readReceiptsEnabled) {
  return user.request(updateAccountEndpoint, { body: { readReceiptsEnabled } });
}

describe('read receipts', () => {
  it('sends conversation.read_by_all when the last member has read', async () => {
    const { admin, member, contact, createdAt, markAsRead } = await createGroupMessage();
    await markAsRead(member);
    const socket = await admin.connectSocket();

    await markAsRead(contact);

    expect((await socket.waitForEvent('conversation.read_by_all')).readByAllAt).toBe(createdAt);
  });

  it('shows no receipt while one member has not read', async () => {
    const { member, markAsRead, isReadByAll } = await createGroupMessage();

    await markAsRead(member);

    expect(await isReadByAll()).toBe(false);
  });

  it.each(['admin', 'member'])('shows no receipt when the %s has them off', async role => {
    const group = await createGroupMessage();
    await setReadReceipts(group[role], false);

    await group.markAsRead(group.member, group.contact);

    expect(await group.isReadByAll()).toBe(false);
  });

  it('does not reveal an earlier read when receipts are turned on', async () => {
    const { member, contact, markAsRead, isReadByAll } = await createGroupMessage();
    await setReadReceipts(member, false);
    await markAsRead(member, contact);

    await setReadReceipts(member, true);

    expect(await isReadByAll()).toBe(false);
  });

  it('shows the receipt of a reader who has blocked the sender', async () => {
    const { admin, member, contact, markAsRead, isReadByAll } = await createGroupMessage();
    await createBlock(server, member, admin);

    await markAsRead(member, contact);

    expect(await isReadByAll()).toBe(true);
  });
});

describe('typing indicators', () => {
  /** Resolves to whether the sender's indicator reached the member before a later message. */
  async function isIndicatorDelivered({ admin, member, conversationId }, sender = admin) {
    const socket = await member.connectSocket();
    await sendTypingIndicator(server.context, sender.id, conversationId);
    await storeMessage(server, admin, conversationId);
    await socket.waitForEvent('message.new');
    return socket.events.some(
      ({ type, userId }) => type === 'conversation.typing' && userId === sender.id,
    );
  }

  it('reach the other members', async () => {
    expect(await isIndicatorDelivered(await createGroup(server))).toBe(true);
  });

  it.each(['admin', 'member'])('are dropped when the %s has receipts off', async role => {
    const group = await createGroup(server);
    await setReadReceipts(group[role], false);

    expect(await isIndicatorDelivered(group)).toBe(false);
  });

  it('are dropped when the sender is not a member', async () => {
    const group = await createGroup(server);

    expect(await isIndicatorDelivered(group, group.contact)).toBe(false);
  });

  it('are dropped without an error for a member who has blocked the sender', async () => {
    const group = await createGroup(server);
    await createBlock(server, group.member, group.admin);

    expect(await isIndicatorDelivered(group)).toBe(false);
  });
});
