import {
  ASSISTANT_REPLY_MAX_LENGTH,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  CANNED_REPLY,
  connectAssistantClient,
  fetchAssistantBodies,
  fetchAssistantConversationId,
  fetchLastAssistantMessage,
  startReply,
} from '../../../../../test/factories/assistant';
import { storeMessage } from '../../../../../test/factories/chat';
import { CANNED_REPLY_FRAGMENTS, createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });

describe('replies', () => {
  it('streams the reply in fragments', async () => {
    const { socket, askQuestion } = await connectAssistantClient(server);

    expect(await askQuestion()).toBe('completed');

    expect(socket.events.flatMap(event => event.text ?? [])).toEqual(CANNED_REPLY_FRAGMENTS);
  });

  it("delivers the stored reply with the question's clientId", async () => {
    const { socket, sendQuestion } = await connectAssistantClient(server);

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
    const otherDevice = await connectAssistantClient(server, user);

    response.sendText(' and the rest');
    response.finish();

    await otherDevice.waitForOutcome();
    expect(await fetchAssistantBodies(user)).toEqual(['Hi', 'Half and the rest']);
  });

  it('resumes the stream on a new socket that resends the question', async () => {
    const { user, socket, response } = await startReply(server);
    socket.webSocket.terminate();
    const {
      socket: newSocket,
      sendQuestion,
      waitForOutcome,
    } = await connectAssistantClient(server, user);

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

    expect(await fetchLastAssistantMessage(user)).toMatchObject({
      body: 'Half',
      replyOutcome: 'failed',
    });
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

  it('replies to a retried question without storing it twice', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    aiClient.queueFailure();
    await askQuestion('Hi', 'question');

    await askQuestion('Hi', 'question');

    expect(await fetchAssistantBodies(user)).toEqual(['Hi', CANNED_REPLY]);
  });
});

describe('outcomes', () => {
  it.each([
    ['completed', ({ response }) => response.finish()],
    ['failed', ({ response }) => response.fail()],
    ['stopped', ({ socket }) => socket.sendEvent({ type: 'ai.stop', clientId: 'question' })],
  ])('stores %s with the reply', async (replyOutcome, endReply) => {
    const client = await startReply(server);

    endReply(client);

    await client.waitForOutcome();
    expect(await fetchLastAssistantMessage(client.user)).toMatchObject({
      body: 'Half',
      replyOutcome,
    });
  });

  it('repeats the stored outcome for a resent question', async () => {
    const { response, waitForOutcome, askQuestion } = await startReply(server);
    response.fail();
    await waitForOutcome();

    expect(await askQuestion('Hi', 'question')).toBe('failed');
  });

  it('lists a reply in progress in the status', async () => {
    const { user } = await startReply(server);

    expect((await user.request(getAssistantStatusEndpoint)).activeClientIds).toEqual(['question']);
  });
});

describe('rejections', () => {
  it('rejects a question without consent, and stores nothing', async () => {
    const { user, socket, sendQuestion } = await connectAssistantClient(
      server,
      await server.createUser(),
    );

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_consent_required');
    expect(await fetchAssistantConversationId(user)).toBeUndefined();
  });

  it('is unavailable without a model', async () => {
    const { user, socket, sendQuestion } = await connectAssistantClient(server);
    server.context.aiClient = null;
    onTestFinished(() => void (server.context.aiClient = aiClient));

    sendQuestion();

    expect((await socket.waitForEvent('error')).code).toBe('ai_unavailable');
    expect((await user.request(getAssistantStatusEndpoint)).isAvailable).toBe(false);
  });

  it('rejects message.send in the assistant conversation', async () => {
    const { user, askQuestion } = await connectAssistantClient(server);
    await askQuestion();

    const sendAttempt = storeMessage(server, user, await fetchAssistantConversationId(user));

    await expect(sendAttempt).rejects.toMatchObject({ code: 'message_not_allowed' });
  });
});
