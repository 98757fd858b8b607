import type { SocketEvent } from '@wardroom/contracts/common';
import type { WebSocket } from 'ws';
import type { Caller } from '../auth/caller';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated socket. */
export interface Connection extends Caller {
  socket: WebSocket;
}

/** Disconnects a client that has stopped reading; it syncs when it reconnects. */
export function sendFrame({ socket }: Connection, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

export function sendEvent<Event extends SocketEvent>(connection: Connection, event: Event): void {
  sendFrame(connection, JSON.stringify(event));
}
