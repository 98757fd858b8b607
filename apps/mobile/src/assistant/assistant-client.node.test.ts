import { createFakeAssistant } from '../../../../test/app/fake-assistant';
import { createFakeCapabilities } from '../../../../test/app/fake-capabilities';
import { ACK_TIMEOUT_MS, SocketClient } from '../api/socket-client';
import { AssistantClient } from './assistant-client';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const QUESTION = 'Hi';

async function startClient() {
  const assistant = createFakeAssistant();
  const capabilities = createFakeCapabilities(assistant.server);
  const socket = new SocketClient('', { getAccessToken: () => 'token' }, capabilities);
  const client = new AssistantClient(socket, capabilities.clock);

  async function setOnline(isOnline) {
    capabilities.network.isOnline.setValue(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  client.start();
  socket.start();
  await setOnline(true);
  return { ...assistant, client, setOnline };
}

/** Asks `QUESTION`, and resolves once "Half" of the reply has arrived. */
async function startReply() {
  const fixture = await startClient();
  await fixture.client.askQuestion(QUESTION);
  fixture.sendReplyEvent({ type: 'ai.delta', text: 'Half' });
  return fixture;
}

it('appends each delta to the reply', async () => {
  const { client, sendReplyEvent } = await startReply();

  sendReplyEvent({ type: 'ai.delta', text: ' and the rest' });

  expect(client.replyText.getValue()).toBe('Half and the rest');
});

it("ignores the end of another device's reply", async () => {
  const { client, server } = await startReply();

  server.sendEvent({ type: 'ai.done', clientId: 'other', outcome: 'failed' });

  expect(client.exchange.getValue().status).toBe('streaming');
});

it('rejects a question while offline', async () => {
  const { client, setOnline } = await startClient();
  await setOnline(false);

  await expect(client.askQuestion(QUESTION)).rejects.toMatchObject({ code: 'network_error' });
});

it('rejects a question whose ack times out', async () => {
  const { client, server } = await startClient();
  server.handleEvent('ai.ask', jest.fn());
  const errorCode = client.askQuestion(QUESTION).catch(error => error.code);

  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(await errorCode).toBe('network_error');
});

describe('the clientId of a second question', () => {
  /** The socket drops before the ack of every question. */
  async function askWithoutAck() {
    const fixture = await startClient();
    fixture.server.handleEvent('ai.ask', () => fixture.setOnline(false));
    await expect(fixture.client.askQuestion(QUESTION)).rejects.toThrow();
    await fixture.setOnline(true);
    return { ...fixture, clientId: fixture.listQuestions()[0].clientId };
  }

  it('is reused when it repeats an unacked question', async () => {
    const { client, clientId, listQuestions } = await askWithoutAck();

    await expect(client.askQuestion(QUESTION)).rejects.toThrow();

    expect(listQuestions()[1].clientId).toBe(clientId);
  });

  it('is new when it differs from an unacked question', async () => {
    const { client, clientId, listQuestions } = await askWithoutAck();

    await expect(client.askQuestion('Bye')).rejects.toThrow();

    expect(listQuestions()[1].clientId).not.toBe(clientId);
  });

  it('is new when the unacked question has been cleared from the history', async () => {
    const { client, clientId, listQuestions } = await askWithoutAck();
    client.discardClearedQuestions([{ clientId, state: 'hidden' }]);

    await expect(client.askQuestion(QUESTION)).rejects.toThrow();

    expect(listQuestions()[1].clientId).not.toBe(clientId);
  });

  it('is new when it repeats an acked question', async () => {
    const { client, finishReply, listQuestions } = await startReply();
    finishReply('Half');

    await client.askQuestion(QUESTION);

    expect(listQuestions()[1].clientId).not.toBe(listQuestions()[0].clientId);
  });
});

it('resumes a reply after reconnecting, without repeating its text', async () => {
  const { client, sendReplyEvent, setOnline } = await startReply();
  await setOnline(false);
  await setOnline(true);

  sendReplyEvent({ type: 'ai.delta', text: 'Half and more' });

  expect(client.replyText.getValue()).toBe('Half and more');
});

it('sends a Stop from during a reconnection once it is connected', async () => {
  const { client, server, setOnline, listQuestions } = await startReply();
  const [{ clientId }] = listQuestions();
  await setOnline(false);
  client.stopReply(clientId);

  await setOnline(true);

  expect(server.receivedEvents.at(-1)).toEqual({ type: 'ai.stop', clientId });
});

it('completes a reply that finished while the socket was down', async () => {
  const { client, finishReply, setOnline } = await startReply();
  await setOnline(false);
  finishReply('Half and the rest');

  await setOnline(true);

  expect(client.exchange.getValue().status).toBe('completed');
});

it('discards the exchange when another device clears the history', async () => {
  const { client, listQuestions } = await startReply();
  const [{ clientId }] = listQuestions();

  client.discardClearedQuestions([{ clientId, state: 'hidden' }]);

  expect(client.exchange.getValue()).toBeNull();
});
