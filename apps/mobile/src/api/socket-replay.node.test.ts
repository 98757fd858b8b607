import { randomUUID } from 'node:crypto';
import { conversationUpdatedEvent } from '@wardroom/contracts/chat';
import { SECOND_MS } from '@wardroom/contracts/common';
import { WebSocket } from 'ws';
import { startReplaySocketServer } from '../../../../test/fakes/replay-socket-server';
import { openWebSocket } from '../native/open-web-socket';
import { createStore } from '../state/store';
import { SocketClient } from './socket-client';

global.WebSocket = WebSocket;
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const REPLAY_INTERVAL_MS = 20 * SECOND_MS;
const UPDATE_EVENT = { type: 'conversation.updated', conversationId: randomUUID() };

/** Connects the app's client to the stand-in, until the stand-in has replayed `events`. */
async function replayEvents(events) {
  const server = await startReplaySocketServer(events, REPLAY_INTERVAL_MS);
  const reportError = jest.fn();
  const network = { isOnline: createStore(true), openSocket: openWebSocket };
  const client = new SocketClient(
    server.url,
    { getAccessToken: () => 'access-1' },
    { network, isForeground: createStore(true), reportError },
  );
  const receivedEvents = [];
  client.subscribeToEvent(conversationUpdatedEvent, event => receivedEvents.push(event));

  client.start();
  await new Promise(resolve => client.isReady.subscribe(resolve));
  for (let elapsedMs = 0; elapsedMs < events.length * REPLAY_INTERVAL_MS; elapsedMs += SECOND_MS) {
    jest.advanceTimersByTime(SECOND_MS);
    await server.waitForRoundTrip();
  }
  client.stop();
  await server.close();
  return { receivedEvents, reportError, connectionCount: server.getConnectionCount() };
}

it('keeps one connection for 3 minutes while it only receives', async () => {
  const events = Array(9).fill(UPDATE_EVENT);

  expect(await replayEvents(events)).toMatchObject({ receivedEvents: events, connectionCount: 1 });
});

it("ignores a newer server's unknown events and fields", async () => {
  const { receivedEvents, reportError } = await replayEvents([
    { type: 'call.started', callId: randomUUID() },
    { ...UPDATE_EVENT, reason: 'renamed' },
  ]);

  expect(receivedEvents).toEqual([UPDATE_EVENT]);
  expect(reportError).not.toHaveBeenCalled();
});
