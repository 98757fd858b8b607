import type { Server } from 'node:http';
import type { Writable } from 'node:stream';
import {
  pingEvent,
  SOCKET_CLOSE_CODES,
  SOCKET_FRAME_MAX_BYTES,
  SOCKET_PATH,
} from '@wardroom/contracts/common';
import { WebSocketServer, type WebSocket } from 'ws';
import { sendEvent } from './connection';
import { createEventHandler, type EventHandler } from './event-handler';
import { SocketSession, type SocketContext } from './socket-session';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;

export interface SocketServer {
  /** Closes every socket with `serviceRestart`, which makes clients reconnect and sync. */
  closeSockets: () => void;
  /** Destroys the sockets whose clients have not acknowledged the close frame. */
  terminateSockets: () => void;
}

const pingHandler = createEventHandler(pingEvent, (_event, connection) =>
  sendEvent(connection, { type: 'pong' }),
);

export function attachSocketServer(
  httpServer: Server,
  context: SocketContext,
  eventHandlers: EventHandler[],
): SocketServer {
  const handlersByType = new Map(
    [pingHandler, ...eventHandlers].map(handler => [handler.eventType, handler]),
  );
  const sessions = new Set<SocketSession>();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: SOCKET_FRAME_MAX_BYTES,
    clientTracking: false,
  });

  function startSession(socket: WebSocket, stream: Writable): void {
    const session = new SocketSession(context, handlersByType, socket, stream);
    sessions.add(session);
    socket.on('message', (frame: Buffer) => session.handleFrame(frame.toString()));
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', error => context.logger.debug({ error }, 'socket protocol error'));
    socket.on('close', () => {
      sessions.delete(session);
      session.handleClose();
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    webSocketServer.handleUpgrade(request, stream, head, socket => startSession(socket, stream));
  });

  const timeoutTimer = setInterval(
    () => sessions.forEach(session => session.enforceTimeouts()),
    TIMEOUT_CHECK_INTERVAL_MS,
  );
  httpServer.once('close', () => clearInterval(timeoutTimer));

  return {
    closeSockets: () =>
      sessions.forEach(({ socket }) => socket.close(SOCKET_CLOSE_CODES.serviceRestart)),
    terminateSockets: () => sessions.forEach(({ socket }) => socket.terminate()),
  };
}
