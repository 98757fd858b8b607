import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { clearAssistantHistoryEndpoint } from '@wardroom/contracts/assistant';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  connectAssistantClient,
  fetchAssistantBodies,
  fetchAssistantConversationId,
  fetchUsedCount,
  startReply,
} from '../../../../../test/factories/assistant';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { messages } from '../chat/tables';

const server = await setUpTestServer({ aiClient: createFakeAiClient() });

it("deletes the questions and the replies with the user's account", async () => {
  const { user, askQuestion } = await connectAssistantClient(server);
  await askQuestion();
  const conversationId = await fetchAssistantConversationId(user);

  await user.request(deleteAccountEndpoint);

  expect(await server.database.$count(messages, eq(messages.conversationId, conversationId))).toBe(
    0,
  );
});

describe('Clear history', () => {
  it('erases the messages', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    await askQuestion();

    await user.request(clearAssistantHistoryEndpoint);

    expect(await fetchAssistantBodies(user)).toEqual([]);
  });

  it('keeps the daily count', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    await askQuestion();

    await user.request(clearAssistantHistoryEndpoint);

    expect(await fetchUsedCount(user)).toBe(1);
  });

  it('discards a reply in progress', async () => {
    const { user, waitForOutcome } = await startReply(server);

    await user.request(clearAssistantHistoryEndpoint);

    expect(await waitForOutcome()).toBe('stopped');
    expect(await fetchAssistantBodies(user)).toEqual([]);
  });
});
