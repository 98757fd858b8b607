import { createFakeCapabilities } from '../../../../../test/app/fake-capabilities';
import { createFakeServer } from '../../../../../test/app/fake-server';
import { ACK_TIMEOUT_MS, SocketClient } from '../../api/socket-client';
import { startAiTask } from './use-ai-task';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startTask() {
  const server = createFakeServer();
  const capabilities = createFakeCapabilities(server);
  const socket = new SocketClient('', { getAccessToken: () => 'token' }, capabilities);
  socket.start();
  await jest.advanceTimersByTimeAsync(0);
  const states = [];
  const task = { kind: 'improve_draft', draft: 'hi' };
  const stopTask = startAiTask({ socket, capabilities }, task, state => states.push(state));
  const { clientId } = server.receivedEvents.at(-1);
  return { server, states, stopTask, clientId };
}

it("sends the phone's language", async () => {
  const { server } = await startTask();

  expect(server.receivedEvents.at(-1).language).toBe('de-DE');
});

it("ignores the deltas of the assistant's reply", async () => {
  const { server, states, clientId } = await startTask();

  server.sendEvent({ type: 'ai.delta', clientId, text: 'Hi' });
  server.sendEvent({ type: 'ai.delta', clientId: 'question', text: 'Other' });

  expect(states).toEqual([{ text: 'Hi' }]);
});

it.each([
  ['the socket closes', server => server.closeSockets()],
  ['the ack times out', () => jest.advanceTimersByTime(ACK_TIMEOUT_MS)],
])('fails with network_error when %s', async (_description, breakNetwork) => {
  const { server, states } = await startTask();

  breakNetwork(server);

  expect(states).toMatchObject([{ outcome: 'failed', errorCode: 'network_error' }]);
});

it('stops the model when it is stopped', async () => {
  const { server, stopTask, clientId } = await startTask();

  stopTask();

  expect(server.receivedEvents.at(-1)).toEqual({ type: 'ai.stop', clientId });
});
