import type { Writable } from 'node:stream';
import type { SocketEvent } from '@wardroom/contracts/common';
import type { WebSocket } from 'ws';
import type { Caller } from '../http/transport-context';
import { encodeFrame, FRAME_ENCODING } from './frames';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated socket. */
export interface Connection extends Caller {
  socket: WebSocket;
  /** The TCP stream under `socket`. */
  stream: Writable;
  /** The frames that the end of this tick writes. */
  pendingFrames: string;
}

const pendingConnections: Connection[] = [];

/** Disconnects a client that has stopped reading; it syncs when it reconnects. */
function writeFrames(connection: Connection): void {
  const { socket, stream, pendingFrames } = connection;
  connection.pendingFrames = '';
  if (socket.readyState !== socket.OPEN) return;
  // Without compression ws queues nothing, so this write cannot split one of its control frames.
  stream.write(pendingFrames, FRAME_ENCODING);
  if (stream.writableLength > MAX_BUFFERED_BYTES) socket.terminate();
}

function writePendingFrames(): void {
  for (const connection of pendingConnections.splice(0)) writeFrames(connection);
}

/** The frames of one tick, such as a message and its ack, become one system call and one packet. */
export function sendFrame(connection: Connection, frame: string): void {
  if (pendingConnections.length === 0) process.nextTick(writePendingFrames);
  if (connection.pendingFrames === '') pendingConnections.push(connection);
  connection.pendingFrames += frame;
}

export function sendEvent<Event extends SocketEvent>(connection: Connection, event: Event): void {
  sendFrame(connection, encodeFrame(event));
}
