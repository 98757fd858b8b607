import { MINUTE_MS } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import {
  CANNED_REPLY,
  connectAssistantClient,
  fetchAssistantBodies,
  fetchUsedCount,
  startReply,
} from '../../../../../test/factories/assistant';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { storeQuestion } from './history';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

/** Starts a reply on the first instance, and resends its question to a second one. */
async function resendToSecondInstance() {
  const instance = await server.startInstance();
  const { user, socket, response } = await startReply(server);
  socket.webSocket.terminate();
  const client = await connectAssistantClient(server, user, instance.url);
  client.sendQuestion('Hi', 'question');
  await client.socket.waitForEvent('message.ack');
  return { ...client, response };
}

it("keeps the first instance's reply when the question is resent to a second", async () => {
  const { user, response, waitForOutcome } = await resendToSecondInstance();

  response.sendText(' and the rest');
  response.finish();

  await waitForOutcome();
  expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half and the rest']);
});

it('calls the model once for a question that is resent to a second instance', async () => {
  aiClient.requests.length = 0;
  const { response, waitForOutcome } = await resendToSecondInstance();

  response.finish();

  await waitForOutcome();
  expect(aiClient.requests).toHaveLength(1);
});

it('does not count a question that is resent to a second instance', async () => {
  const { user } = await resendToSecondInstance();

  expect(await fetchUsedCount(user)).toBe(1);
});

it('replies to a resent question once the lease of a crashed instance expires', async () => {
  const { user, socket, sendQuestion, waitForOutcome } = await connectAssistantClient(server);
  const event = { clientId: 'question', body: 'Hi' };
  await storeQuestion(server.context, user.id, event, server.clock.now());
  sendQuestion('Hi', 'question');
  await socket.waitForEvent('message.ack');

  server.clock.advanceTime(MINUTE_MS);

  await waitForOutcome();
  expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
});
