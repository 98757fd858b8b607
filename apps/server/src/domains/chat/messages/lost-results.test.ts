import { afterEach, expect, it, vi } from 'vitest';
import { buildSendEvent, createDirectConversation } from '../../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { createLogger } from '../../../infrastructure/logger';

const server = await setUpTestServer({ logger: createLogger('silent') });

afterEach(() => vi.restoreAllMocks());

/** Matching statements commit and then fail, as when the connection is lost at that moment. */
function dropQueryResults(statementPattern) {
  const pool = server.database.$client;
  const runQuery = pool.query.bind(pool);
  vi.spyOn(pool, 'query').mockImplementation(async (query, values) => {
    const result = await runQuery(query, values);
    if (statementPattern.test(query.text)) throw new Error('connection terminated');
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

it('closes sockets with 1012 when it cannot find out whether a message was committed', async () => {
  const { sendMessage, recipientSocket } = await connectPair();
  dropQueryResults(/send_messages|from "messages"/);

  sendMessage();

  expect(await recipientSocket.waitForClose()).toBe(1012);
});
