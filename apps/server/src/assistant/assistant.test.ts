import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  ASSISTANT_MESSAGES_PER_DAY,
  ASSISTANT_REPLY_MAX_LENGTH,
  clearAssistantHistoryEndpoint,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import { listConversationsEndpoint } from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDirectConversation,
  fetchBodies,
  storeMessage,
} from '../../../../test/factories/chat';
import { CANNED_REPLY_FRAGMENTS, createFakeAiClient } from '../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../test/server/test-server';
import { users } from '../account/tables';
import { messages } from '../chat/tables';
import { rateLimits } from '../rate-limits/tables';
import { getDailyLimit } from './status';

const CANNED_REPLY = CANNED_REPLY_FRAGMENTS.join('');

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

async function connectAsker(user) {
  user ??= await server.createUser({ aiConsentAt: server.clock.now() });
  const socket = await user.connectSocket();
  const sendQuestion = (body = 'Hi', clientId = randomUUID()) =>
    socket.sendEvent({ type: 'ai.ask', clientId, body });
  const waitForOutcome = async () => (await socket.waitForEvent('ai.done')).outcome;
  const askQuestion = (body, clientId) => {
    sendQuestion(body, clientId);
    return waitForOutcome();
  };
  return { user, socket, sendQuestion, waitForOutcome, askQuestion };
}

/** Asks "Hi", and resolves once the model has sent "Half" and is still writing. */
async function startReply() {
  const asker = await connectAsker();
  const response = aiClient.queueControlledResponse();
  response.sendText('Half');
  asker.sendQuestion('Hi', 'question');
  await asker.socket.waitForEvent('ai.delta');
  return { ...asker, response };
}

async function fetchConversationId(user) {
  const { conversations } = await user.request(listConversationsEndpoint);
  return conversations.find(conversation => conversation.kind === 'ai')?.id;
}

async function fetchAssistantBodies(user) {
  return fetchBodies(user, await fetchConversationId(user));
}

async function fetchUsedCount(user) {
  const { remainingCount } = await user.request(getAssistantStatusEndpoint);
  return ASSISTANT_MESSAGES_PER_DAY - remainingCount;
}

/** Returns the time at which the count resets. */
async function setUsedCount(user, usedCount) {
  const resetsAt = new Date((await user.request(getAssistantStatusEndpoint)).resetsAt);
  await server.database
    .insert(rateLimits)
    .values({ key: getDailyLimit(user.id).key, resetsAt, usedCount });
  return resetsAt;
}

function getLastPromptHistory() {
  return aiClient.requests.at(-1).messages.filter(message => message.role !== 'system');
}

describe('replies', () => {
  it('streams the reply in fragments', async () => {
    const { socket, askQuestion } = await connectAsker();

    expect(await askQuestion()).toBe('completed');

    expect(socket.events.flatMap(event => event.text ?? [])).toEqual(CANNED_REPLY_FRAGMENTS);
  });

  it("delivers the stored reply with the question's clientId", async () => {
    const { socket, sendQuestion } = await connectAsker();

    sendQuestion('Hi', 'question');

    const { message } = await socket.waitForEvent(
      'message.new',
      event => event.message.sequence === 2,
    );
    expect(message).toMatchObject({ senderType: 'ai', clientId: 'question', body: CANNED_REPLY });
  });

  it('finishes and stores the reply after the socket drops', async () => {
    const { user, socket, response } = await startReply();
    socket.webSocket.terminate();
    const otherDevice = await connectAsker(user);

    response.sendText(' and the rest');
    response.finish();

    await otherDevice.waitForOutcome();
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half and the rest']);
  });

  it('resumes the stream on a new socket that resends the question', async () => {
    const { user, socket, response } = await startReply();
    socket.webSocket.terminate();
    const { socket: newSocket, sendQuestion, waitForOutcome } = await connectAsker(user);

    sendQuestion('Hi', 'question');
    await newSocket.waitForEvent('message.ack');
    response.sendText(' and the rest');
    response.finish();

    await waitForOutcome();
    expect(newSocket.events.flatMap(event => event.text ?? [])).toEqual(['Half', ' and the rest']);
  });

  it('stops from another instance and keeps the text so far', async () => {
    const { user, waitForOutcome } = await startReply();
    const remoteSocket = await user.connectSocket((await server.startInstance()).url);

    remoteSocket.sendEvent({ type: 'ai.stop' });

    expect(await waitForOutcome()).toBe('stopped');
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half']);
  });

  it('stores the text so far when the server shuts down', async () => {
    const { user } = await startReply();

    await server.restartServer();

    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half']);
  });

  it('fails a reply that times out', async () => {
    const timeout = new AbortController();
    const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    onTestFinished(() => spy.mockRestore());
    const { waitForOutcome } = await startReply();

    timeout.abort();

    expect(await waitForOutcome()).toBe('failed');
  });

  it('cuts off a reply at its length limit', async () => {
    const { user, response, waitForOutcome } = await startReply();

    response.sendText('x'.repeat(ASSISTANT_REPLY_MAX_LENGTH));

    await waitForOutcome();
    expect((await fetchAssistantBodies(user))[1]).toHaveLength(ASSISTANT_REPLY_MAX_LENGTH);
  });

  it('answers a failed question on retry without repeating it', async () => {
    const { user, askQuestion } = await connectAsker();
    aiClient.queueFailure();
    await askQuestion('Hi', 'question');

    await askQuestion('Hi', 'question');

    expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
  });
});

describe('what reaches the model', () => {
  it('refuses and stores nothing without consent', async () => {
    const { user, socket, sendQuestion } = await connectAsker(await server.createUser());

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_consent_required');
    expect(await fetchConversationId(user)).toBeUndefined();
  });

  it('is unavailable without a model', async () => {
    const { user, socket, sendQuestion } = await connectAsker();
    server.context.aiClient = null;
    onTestFinished(() => void (server.context.aiClient = aiClient));

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_unavailable');
    expect((await user.request(getAssistantStatusEndpoint)).isAvailable).toBe(false);
  });

  it("sends the assistant conversation and none of the user's other chats", async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    await server.database.update(users).set({ aiConsentAt: server.clock.now() });
    await storeMessage(server, sender, conversationId, { body: 'private' });
    const { askQuestion } = await connectAsker(sender);

    await askQuestion('First');
    await askQuestion('Second');

    expect(getLastPromptHistory()).toEqual([
      { role: 'user', content: 'First' },
      { role: 'assistant', content: CANNED_REPLY },
      { role: 'user', content: 'Second' },
    ]);
  });

  it('merges a question without a reply into the next, so that roles alternate', async () => {
    const { askQuestion } = await connectAsker();
    aiClient.queueFailure();
    await askQuestion('First');

    await askQuestion('Second');

    expect(getLastPromptHistory()).toEqual([{ role: 'user', content: 'First\n\nSecond' }]);
  });

  it.each([
    ['count', 'Hi', 19],
    ['length', 'x'.repeat(4000), 9],
  ])('bounds the history by %s', async (_limit, body, expectedCount) => {
    const { askQuestion } = await connectAsker();

    for (let index = 0; index < 11; index++) await askQuestion(body);

    expect(getLastPromptHistory()).toHaveLength(expectedCount);
  });

  it('refuses message.send in the assistant conversation', async () => {
    const { user, askQuestion } = await connectAsker();
    await askQuestion();

    const sending = storeMessage(server, user, await fetchConversationId(user));

    await expect(sending).rejects.toMatchObject({ code: 'message_not_allowed' });
  });
});

describe('the daily limit', () => {
  it('answers only one of two concurrent questions when one is left', async () => {
    const { user, socket, sendQuestion, askQuestion } = await connectAsker();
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
    const { user, askQuestion } = await connectAsker();
    aiClient.queueFailure();

    expect(await askQuestion()).toBe('failed');

    expect(await fetchUsedCount(user)).toBe(0);
  });

  it('counts a failure after the first token', async () => {
    const { user, response, waitForOutcome } = await startReply();

    response.fail();

    expect(await waitForOutcome()).toBe('failed');
    expect(await fetchUsedCount(user)).toBe(1);
  });

  it('counts a question once when it is resent during and after its reply', async () => {
    const { user, response, sendQuestion, askQuestion, waitForOutcome } = await startReply();

    sendQuestion('Hi', 'question');
    response.finish();
    await waitForOutcome();
    await askQuestion('Hi', 'question');

    expect(await fetchUsedCount(user)).toBe(1);
  });

  it('counts a question once when it is resent to another instance during its reply', async () => {
    const { user, response, waitForOutcome } = await startReply();
    const remoteSocket = await user.connectSocket((await server.startInstance()).url);
    remoteSocket.sendEvent({ type: 'ai.ask', clientId: 'question', body: 'Hi' });
    await waitForOutcome();

    response.finish();

    await expect.poll(() => fetchUsedCount(user)).toBe(1);
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
  });
});

it("deletes the questions and the replies with the user's account", async () => {
  const { user, askQuestion } = await connectAsker();
  await askQuestion();
  const conversationId = await fetchConversationId(user);

  await user.request(deleteAccountEndpoint);

  expect(await server.database.$count(messages, eq(messages.conversationId, conversationId))).toBe(
    0,
  );
});

describe('Clear history', () => {
  it('erases the messages and keeps the count', async () => {
    const { user, askQuestion } = await connectAsker();
    await askQuestion();

    await user.request(clearAssistantHistoryEndpoint);

    expect(await fetchAssistantBodies(user)).toEqual([]);
    expect(await fetchUsedCount(user)).toBe(1);
  });

  it('discards a reply in progress', async () => {
    const { user, waitForOutcome } = await startReply();

    await user.request(clearAssistantHistoryEndpoint);

    expect(await waitForOutcome()).toBe('stopped');
    expect(await fetchAssistantBodies(user)).toEqual([]);
  });
});
