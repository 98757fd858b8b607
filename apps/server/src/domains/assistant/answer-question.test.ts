import {
  ASSISTANT_REPLY_MAX_LENGTH,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  CANNED_REPLY,
  connectAsker,
  fetchAssistantBodies,
  fetchAssistantConversationId,
  startReply,
} from '../../../../../test/factories/assistant';
import { storeMessage } from '../../../../../test/factories/chat';
import { CANNED_REPLY_FRAGMENTS, createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

describe('replies', () => {
  it('streams the reply in fragments', async () => {
    const { socket, askQuestion } = await connectAsker(server);

    expect(await askQuestion()).toBe('completed');

    expect(socket.events.flatMap(event => event.text ?? [])).toEqual(CANNED_REPLY_FRAGMENTS);
  });

  it("delivers the stored reply with the question's clientId", async () => {
    const { socket, sendQuestion } = await connectAsker(server);

    sendQuestion('Hi', 'question');

    const { message } = await socket.waitForEvent(
      'message.new',
      event => event.message.sequence === 2,
    );
    expect(message).toMatchObject({ senderType: 'ai', clientId: 'question', body: CANNED_REPLY });
  });

  it('finishes and stores the reply after the socket drops', async () => {
    const { user, socket, response } = await startReply(server);
    socket.webSocket.terminate();
    const otherDevice = await connectAsker(server, user);

    response.sendText(' and the rest');
    response.finish();

    await otherDevice.waitForOutcome();
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half and the rest']);
  });

  it('resumes the stream on a new socket that resends the question', async () => {
    const { user, socket, response } = await startReply(server);
    socket.webSocket.terminate();
    const { socket: newSocket, sendQuestion, waitForOutcome } = await connectAsker(server, user);

    sendQuestion('Hi', 'question');
    await newSocket.waitForEvent('message.ack');
    response.sendText(' and the rest');
    response.finish();

    await waitForOutcome();
    expect(newSocket.events.flatMap(event => event.text ?? [])).toEqual(['Half', ' and the rest']);
  });

  it('stops from another instance and keeps the text so far', async () => {
    const { user, waitForOutcome } = await startReply(server);
    const remoteSocket = await user.connectSocket((await server.startInstance()).url);

    remoteSocket.sendEvent({ type: 'ai.stop' });

    expect(await waitForOutcome()).toBe('stopped');
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half']);
  });

  it('stores the text so far when the server shuts down', async () => {
    const { user } = await startReply(server);

    await server.restartServer();

    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half']);
  });

  it('fails a reply that times out', async () => {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    const { waitForOutcome } = await startReply(server);

    timeout.abort();

    expect(await waitForOutcome()).toBe('failed');
  });

  it('truncates a reply at its length limit', async () => {
    const { user, response, waitForOutcome } = await startReply(server);

    response.sendText('x'.repeat(ASSISTANT_REPLY_MAX_LENGTH));

    await waitForOutcome();
    expect((await fetchAssistantBodies(user))[1]).toHaveLength(ASSISTANT_REPLY_MAX_LENGTH);
  });

  it('answers a failed question on retry without repeating it', async () => {
    const { user, askQuestion } = await connectAsker(server);
    aiClient.queueFailure();
    await askQuestion('Hi', 'question');

    await askQuestion('Hi', 'question');

    expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
  });
});

describe('refusals', () => {
  it('refuses and stores nothing without consent', async () => {
    const { user, socket, sendQuestion } = await connectAsker(server, await server.createUser());

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_consent_required');
    expect(await fetchAssistantConversationId(user)).toBeUndefined();
  });

  it('is unavailable without a model', async () => {
    const { user, socket, sendQuestion } = await connectAsker(server);
    server.context.aiClient = null;
    onTestFinished(() => void (server.context.aiClient = aiClient));

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_unavailable');
    expect((await user.request(getAssistantStatusEndpoint)).isAvailable).toBe(false);
  });

  it('refuses message.send in the assistant conversation', async () => {
    const { user, askQuestion } = await connectAsker(server);
    await askQuestion();

    const sendAttempt = storeMessage(server, user, await fetchAssistantConversationId(user));

    await expect(sendAttempt).rejects.toMatchObject({ code: 'message_not_allowed' });
  });
});
