import { once } from 'node:events';
import { ne } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { buildSendEvent, createDirectConversation } from '../../../../../../test/factories/chat';
import { countBlockedQueries } from '../../../../../../test/server/blocked-queries';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { listeners } from '../../../infrastructure/realtime/tables';
import { createMessageSender } from './sending';

const server = await setUpTestServer();

beforeEach(async () => {
  await server.database
    .delete(listeners)
    .where(ne(listeners.instanceId, server.context.instanceId));
});

async function connectClient(statement) {
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(statement);
  return client;
}

async function sendMessage(context) {
  const { sender, conversationId } = await createDirectConversation(server);
  await createMessageSender(context)(sender.id, buildSendEvent(conversationId));
}

it('publishes no batch when no other instance listens', async () => {
  const client = await connectClient('LISTEN message_batches');
  const notification = once(client, 'notification');

  await sendMessage(server.context);

  // The instance ignores a payload that starts with its id.
  const marker = `${server.context.instanceId} marker`;
  await client.query(`NOTIFY message_batches, '${marker}'`);
  expect(await notification).toMatchObject([{ payload: marker }]);
});

it('starts an instance only after an unpublished batch has committed', async () => {
  const client = await connectClient('BEGIN');
  await sendMessage({ ...server.context, database: { $client: client } });
  const steps = [];

  const instanceStarted = server.startInstance().then(() => steps.push('start'));
  await expect.poll(() => countBlockedQueries(server.database)).toBeGreaterThan(0);
  steps.push('commit');
  await Promise.all([client.query('COMMIT'), instanceStarted]);

  expect(steps).toEqual(['commit', 'start']);
});

it('unregisters a stopped instance when another one starts', async () => {
  const stoppedListener = { instanceId: crypto.randomUUID(), backendPid: -1 };
  await server.database.insert(listeners).values(stoppedListener);

  await server.startInstance();

  expect(await server.database.select().from(listeners)).not.toContainEqual(stoppedListener);
});
