import { expect, it } from 'vitest';
import { CANNED_REPLY, connectAssistantClient } from '../../../../../test/factories/assistant';
import { createDirectConversation, storeMessage } from '../../../../../test/factories/chat';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

function getLastPromptHistory() {
  return aiClient.requests.at(-1).messages.filter(message => message.role !== 'system');
}

it("sends the assistant conversation and none of the user's other chats", async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await server.database.update(users).set({ aiConsentAt: server.clock.now() });
  await storeMessage(server, sender, conversationId, { body: 'private' });
  const { askQuestion } = await connectAssistantClient(server, sender);

  await askQuestion('First');
  await askQuestion('Second');

  expect(getLastPromptHistory()).toEqual([
    { role: 'user', content: 'First' },
    { role: 'assistant', content: CANNED_REPLY },
    { role: 'user', content: 'Second' },
  ]);
});

it('merges a question without a reply into the next, so that roles alternate', async () => {
  const { askQuestion } = await connectAssistantClient(server);
  aiClient.queueFailure();
  await askQuestion('First');

  await askQuestion('Second');

  expect(getLastPromptHistory()).toEqual([{ role: 'user', content: 'First\n\nSecond' }]);
});

it.each([
  ['count', 'Hi', 19],
  ['length', 'x'.repeat(4000), 9],
])('bounds the history by %s', async (_limit, body, expectedCount) => {
  const { askQuestion } = await connectAssistantClient(server);

  for (let index = 0; index < 11; index++) await askQuestion(body);

  expect(getLastPromptHistory()).toHaveLength(expectedCount);
});
