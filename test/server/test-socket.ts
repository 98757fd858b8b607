import { once } from 'node:events';
import { SOCKET_PATH } from '@wardroom/contracts/common';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

/** Opens an unauthenticated socket that records every event it receives in `events`. */
export async function openTestSocket(serverUrl) {
  const webSocket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  const events = [];
  const returnedEvents = new Set();
  const closeCode = new Promise(resolve => webSocket.once('close', resolve));
  webSocket.on('message', frame => events.push(JSON.parse(frame.toString())));
  await once(webSocket, 'open');

  return {
    webSocket,
    events,
    sendEvent: event => webSocket.send(JSON.stringify(event)),
    waitForClose: () => closeCode,
    /** Resolves to the oldest matching event that no earlier call returned. */
    waitForEvent: (type, isMatch = () => true) =>
      vi.waitFor(() => {
        const match = events.find(
          event => event.type === type && !returnedEvents.has(event) && isMatch(event),
        );
        if (!match) throw new Error(`no ${type} event in ${JSON.stringify(events.slice(-5))}`);
        returnedEvents.add(match);
        return match;
      }, WAIT_OPTIONS),
  };
}

/** Resolves to the `dataVersion` that `user` gets on a new socket. */
export async function fetchDataVersion(user) {
  const { events } = await user.connectSocket();
  return events.find(event => event.type === 'ready').dataVersion;
}
