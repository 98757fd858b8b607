import { once } from 'node:events';
import { expect, it } from 'vitest';
import {
  buildSendEvent,
  createDirectConversation,
  createGroup,
  createRemoteSender,
  storeMessage,
} from '../../../../../../test/factories/chat';
import { countBlockedQueries } from '../../../../../../test/server/blocked-queries';
import { connectClient } from '../../../../../../test/server/database-client';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { openTestSocket } from '../../../../../../test/server/test-socket';
import { createMessageSender } from './sending';

const server = await setUpTestServer();

/** Resolves to the payload of the first batch that `operation` sends to the server's instance. */
async function captureFirstBatch(operation) {
  const client = await connectClient(
    server.database,
    `LISTEN "message_batches_${server.context.instanceId}"`,
  );
  const [[{ payload }]] = await Promise.all([once(client, 'notification'), operation()]);
  return payload;
}

function listClientIds(payload) {
  return JSON.parse(payload.split('\t')[2]).map(({ send }) => send.clientId);
}

async function createConnectedConversation() {
  const conversation = await createDirectConversation(server);
  await conversation.recipient.connectSocket();
  return conversation;
}

it('sends an instance only the part of a batch for which it holds a socket', async () => {
  const connected = await createConnectedConversation();
  const direct = await createDirectConversation(server);
  const group = await createGroup(server);
  const sendAsUser = createRemoteSender(server);
  const sendMessage = (sender, { conversationId }, clientId) =>
    sendAsUser(sender.id, buildSendEvent(conversationId, { clientId }));

  // The first message is a batch by itself.
  const payload = await captureFirstBatch(() =>
    Promise.all([
      sendMessage(direct.sender, direct, 'first'),
      sendMessage(direct.sender, direct, 'direct'),
      sendMessage(connected.sender, connected, 'connected'),
      sendMessage(group.admin, group, 'group'),
    ]),
  );

  expect(listClientIds(payload)).toEqual(['connected']);
});

it('sends an instance one copy of a message for several sockets', async () => {
  const { sender, recipient, conversationId } = await createConnectedConversation();
  await Promise.all([sender.connectSocket(), recipient.connectSocket()]);

  const payload = await captureFirstBatch(() =>
    storeMessage(server, sender, conversationId, { clientId: 'only' }),
  );

  expect(listClientIds(payload)).toEqual(['only']);
});

it('sends an instance none of its own batches', async () => {
  const { sender, conversationId } = await createConnectedConversation();
  // A single instance would skip the route lookup.
  await server.startInstance();

  const payload = await captureFirstBatch(async () => {
    await createMessageSender(server.context)(sender.id, buildSendEvent(conversationId));
    await storeMessage(server, sender, conversationId, { clientId: 'remote' });
  });

  expect(listClientIds(payload)).toEqual(['remote']);
});

it('sends an instance no rejected message', async () => {
  const { sender, conversationId } = await createConnectedConversation();
  const nonMember = await server.createUser();

  const payload = await captureFirstBatch(async () => {
    await Promise.allSettled([storeMessage(server, nonMember, conversationId)]);
    await storeMessage(server, sender, conversationId, { clientId: 'accepted' });
  });

  expect(listClientIds(payload)).toEqual(['accepted']);
});

it("sends a batch without its messages' text", async () => {
  const { sender, conversationId } = await createConnectedConversation();

  const payload = await captureFirstBatch(() =>
    storeMessage(server, sender, conversationId, { body: 'private words' }),
  );

  expect(payload).toContain(conversationId);
  expect(payload).not.toContain('private words');
});

it("delays `ready` while a batch that preceded the socket's route is uncommitted", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const client = await connectClient(server.database, 'BEGIN');
  const sendMessage = createRemoteSender(server, { database: { $client: client } });
  await sendMessage(sender.id, buildSendEvent(conversationId));
  const socket = await openTestSocket(server.url);

  socket.sendEvent({ type: 'auth', accessToken: await recipient.getAccessToken() });
  await expect.poll(() => countBlockedQueries(server.database)).toBeGreaterThan(0);
  socket.sendEvent({ type: 'ping' });

  await socket.waitForEvent('pong');
  expect(socket.events).toEqual([{ type: 'pong' }]);
});
