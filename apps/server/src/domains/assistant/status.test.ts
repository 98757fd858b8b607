import {
  ASSISTANT_MESSAGES_PER_DAY,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import { describe, expect, it } from 'vitest';
import {
  CANNED_REPLY,
  connectAssistantClient,
  fetchAssistantBodies,
  fetchUsedCount,
  startReply,
} from '../../../../../test/factories/assistant';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { rateLimits } from '../../infrastructure/rate-limits/tables';
import { getDailyLimit } from './status';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

/** Returns the time at which the count resets. */
async function setUsedCount(user, usedCount) {
  const resetsAt = new Date((await user.request(getAssistantStatusEndpoint)).resetsAt);
  await server.database
    .insert(rateLimits)
    .values({ key: getDailyLimit(user.id).key, resetsAt, usedCount });
  return resetsAt;
}

describe('the daily limit', () => {
  it('accepts only one of two concurrent questions when one is left', async () => {
    const { user, socket, sendQuestion, askQuestion } = await connectAssistantClient(server);
    await setUsedCount(user, ASSISTANT_MESSAGES_PER_DAY - 1);

    sendQuestion();
    await askQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('assistant_limit_reached');
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
  });

  it('resets at midnight UTC', async () => {
    const user = await server.createUser();
    const resetsAt = await setUsedCount(user, ASSISTANT_MESSAGES_PER_DAY);

    server.clock.setTime(resetsAt);

    expect(resetsAt.toISOString()).toContain('T00:00:00.000Z');
    expect(await fetchUsedCount(user)).toBe(0);
  });

  it('does not count a failure before the first token', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    aiClient.queueFailure();

    expect(await askQuestion()).toBe('failed');

    expect(await fetchUsedCount(user)).toBe(0);
  });

  it('does not count a reply of whitespace', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    aiClient.queueResponse('\n', ' ');

    await askQuestion();

    expect(await fetchUsedCount(user)).toBe(0);
  });

  it('does not count a reply that is stopped before the first token', async () => {
    const { user, socket, sendQuestion, waitForOutcome } = await connectAssistantClient(server);
    const response = aiClient.queueControlledResponse();
    sendQuestion();
    await response.waitForRequest();

    socket.sendEvent({ type: 'ai.stop' });

    await waitForOutcome();
    expect(await fetchUsedCount(user)).toBe(0);
  });

  it('counts a failure after the first token', async () => {
    const { user, response, waitForOutcome } = await startReply(server);

    response.fail();

    expect(await waitForOutcome()).toBe('failed');
    expect(await fetchUsedCount(user)).toBe(1);
  });

  it('counts a question once when it is resent during and after its reply', async () => {
    const { user, response, sendQuestion, askQuestion, waitForOutcome } = await startReply(server);

    sendQuestion('Hi', 'question');
    response.finish();
    await waitForOutcome();
    await askQuestion('Hi', 'question');

    expect(await fetchUsedCount(user)).toBe(1);
  });
});
