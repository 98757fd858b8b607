import { GROUP_MAX_MEMBER_COUNT, MESSAGE_MAX_LENGTH } from '@wardroom/contracts/chat';
import { afterEach, expect, it, vi } from 'vitest';
import {
  buildSendEvent,
  createDirectConversation,
  createGroup,
  storeDocument,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { createLogger } from '../../../infrastructure/logger';
import { users } from '../../account/tables';
import { insertMemberships } from '../membership';
import { publishMessageChange } from './delivery';
import { createMessageSender } from './sending';

const server = await setUpTestServer({ logger: createLogger('silent') });

afterEach(() => vi.restoreAllMocks());

/** Matching statements commit and then fail, as when the connection is lost at that moment. */
function dropQueryResults(statementPattern, maxCount = Infinity) {
  let droppedCount = 0;
  const pool = server.database.$client;
  const runQuery = pool.query.bind(pool);
  vi.spyOn(pool, 'query').mockImplementation(async (query, values) => {
    const result = await runQuery(query, values);
    if (statementPattern.test(`${query.text} ${query.values}`) && droppedCount++ < maxCount)
      throw new Error('connection terminated');
    return result;
  });
}

async function connectPair() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const senderSocket = await sender.connectSocket();
  return {
    sendMessage: () => senderSocket.sendEvent(buildSendEvent(conversationId)),
    recipientSocket: await recipient.connectSocket(),
  };
}

it('delivers a committed message whose result was lost', async () => {
  const { sendMessage, recipientSocket } = await connectPair();
  dropQueryResults(/send_messages/);

  sendMessage();

  expect((await recipientSocket.waitForEvent('message.new')).message.body).toBe('hello');
});

it('delivers the stored sequence numbers of a batch whose result was lost', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const sequences = [];
  const connections = {
    hasAnyUser: () => true,
    sendToUsers: (_userIds, { message }) => sequences.push(message.sequence),
  };
  const sendMessage = createMessageSender({ ...server.context, connections });
  // The first message is a batch by itself, which the subscription delivers.
  dropQueryResults(/send_messages/, 2);

  await Promise.allSettled(
    [1, 2, 3].map(() => sendMessage(sender.id, buildSendEvent(conversationId))),
  );

  expect(sequences).toEqual([2, 3]);
});

it("delivers another instance's batch once when its result was lost", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const socket = await recipient.connectSocket();
  // Matches only the batch of the second and third messages.
  dropQueryResults(/ciphertext.*ciphertext/);

  await storeNumberedMessages(server, sender, conversationId, 3);
  await storeMessage(server, sender, conversationId, { body: 'last' });

  await socket.waitForEvent('message.new', ({ message }) => message.body === 'last');
  expect(socket.events.flatMap(({ message }) => message?.body ?? [])).toEqual([
    '1',
    '2',
    '3',
    'last',
  ]);
});

it('closes sockets with 1012 when it cannot find out whether a message was committed', async () => {
  const { sendMessage, recipientSocket } = await connectPair();
  dropQueryResults(/send_messages|from "messages"/);

  sendMessage();

  expect(await recipientSocket.waitForClose()).toBe(1012);
});

const MESSAGE_LOOKUP = /from "messages" where "messages"\."id" = ANY/;
const ATTACHMENT_LOOKUP = /from "attachments" where "attachments"\."id" = ANY/;

const publishUpdate = id => publishMessageChange(server.database, id, { isUpdate: true });

async function createConversationWithMessage() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id } = await storeMessage(server, sender, conversationId);
  return { recipient, messageId: id };
}

it('retries a failed lookup instead of closing sockets', async () => {
  const { recipient, messageId } = await createConversationWithMessage();
  const socket = await recipient.connectSocket();
  dropQueryResults(MESSAGE_LOOKUP, 1);

  await publishUpdate(messageId);

  expect((await socket.waitForEvent('message.updated')).message.body).toBe('hello');
});

it("delivers an update before another instance's later message when its lookup is retried", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id } = await storeMessage(server, sender, conversationId);
  const socket = await recipient.connectSocket();
  dropQueryResults(MESSAGE_LOOKUP, 2);

  await publishUpdate(id);
  await storeMessage(server, sender, conversationId, { body: 'later' });

  await socket.waitForEvent('message.new');
  expect(socket.events.flatMap(({ message }) => message?.body ?? [])).toEqual(['hello', 'later']);
});

it('loads only the changes whose recipients have a socket on the instance', async () => {
  const unconnected = await createConversationWithMessage();
  const { recipient, messageId } = await createConversationWithMessage();
  const socket = await recipient.connectSocket();
  const runQuery = vi.spyOn(server.database.$client, 'query');

  await publishUpdate(unconnected.messageId);
  await publishUpdate(messageId);

  await socket.waitForEvent('message.updated');
  const lookups = runQuery.mock.calls.filter(([query]) => MESSAGE_LOOKUP.test(query.text));
  expect(lookups.map(([, [ids]]) => ids)).toEqual([[messageId]]);
});

it('loads no attachment of a message without a recipient on the instance', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const { id: attachmentId } = await storeDocument(server, sender);
  const runQuery = vi.spyOn(server.database.$client, 'query');

  await createMessageSender(server.context)(
    sender.id,
    buildSendEvent(conversationId, { attachmentId }),
  );

  expect(runQuery.mock.calls.filter(([query]) => ATTACHMENT_LOOKUP.test(query.text))).toEqual([]);
});

it("delivers another instance's longest message whole", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const socket = await recipient.connectSocket();
  const body = '🎬'.repeat(MESSAGE_MAX_LENGTH);

  await storeMessage(server, sender, conversationId, { body });

  expect((await socket.waitForEvent('message.new')).message.body).toBe(body);
});

it("delivers another instance's batch once and in order to a member of a full group", async () => {
  const { admin, member, conversationId } = await createGroup(server);
  const createdAt = server.clock.now();
  const otherUsers = await server.database
    .insert(users)
    .values(Array(GROUP_MAX_MEMBER_COUNT - 2).fill({ createdAt }))
    .returning();
  await insertMemberships(
    server.database,
    conversationId,
    otherUsers.map(({ id }) => id),
    createdAt,
  );
  const socket = await member.connectSocket();

  const acks = await storeNumberedMessages(server, admin, conversationId, 70);

  await socket.waitForEvent('message.new', ({ message }) => message.body === '70');
  expect(socket.events.flatMap(({ message }) => message?.id ?? [])).toEqual(
    acks.map(({ id }) => id),
  );
});
