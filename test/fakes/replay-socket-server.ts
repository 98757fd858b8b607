import { once } from 'node:events';
import { SOCKET_IDLE_TIMEOUT_MS, SOCKET_PATH } from '@wardroom/contracts/common';
import { WebSocketServer } from 'ws';

/**
 * A loopback stand-in for the chat socket. After `auth` it replays `events`, one every
 * `intervalMs`. Like the server, it responds to `ping` and terminates a client that sends nothing.
 */
export async function startReplaySocketServer(events, intervalMs) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: SOCKET_PATH });
  let connectionCount = 0;

  server.on('connection', socket => {
    connectionCount += 1;
    const sendEvent = event => socket.send(JSON.stringify(event));
    let replayTimers = [];
    let idleTimer;
    socket.on('message', frame => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => socket.terminate(), SOCKET_IDLE_TIMEOUT_MS);
      const { type } = JSON.parse(frame.toString());
      if (type === 'ping') sendEvent({ type: 'pong' });
      if (type !== 'auth') return;
      sendEvent({ type: 'ready', dataVersion: '' });
      replayTimers = events.map((event, index) =>
        setTimeout(() => sendEvent(event), (index + 1) * intervalMs),
      );
    });
    socket.on('close', () => [idleTimer, ...replayTimers].forEach(timer => clearTimeout(timer)));
  });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    getConnectionCount: () => connectionCount,
    /** Resolves after a round trip to each client, by when earlier frames have been handled. */
    async waitForRoundTrip() {
      for (const socket of server.clients) {
        await new Promise(resolve => {
          socket.once('pong', resolve);
          socket.ping(error => error && resolve());
        });
      }
    },
    async close() {
      server.clients.forEach(socket => socket.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
