import { expect, it } from 'vitest';
import {
  createDirectConversation,
  fetchConversation,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { markConversationRead } from './read-state';

const server = await setUpTestServer();

it("does not count the user's own messages", async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  await storeMessage(server, sender, conversationId);

  expect((await fetchConversation(sender, conversationId)).unreadCount).toBe(0);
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
