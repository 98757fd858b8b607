import type { Writable } from 'node:stream';
import type { SocketEvent } from '@wardroom/contracts/common';
import type { WebSocket } from 'ws';
import type { Caller } from '../http/transport-context';
import { encodeFrame } from './frames';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated socket. */
export interface Connection extends Caller {
  socket: WebSocket;
  /** The TCP stream under `socket`. */
  stream: Writable;
}

const pendingFrames = new Map<Connection, [Buffer, ...Buffer[]]>();

/** Disconnects a client that has stopped reading; it syncs when it reconnects. */
function writeFrames({ socket, stream }: Connection, frames: [Buffer, ...Buffer[]]): void {
  if (socket.readyState !== socket.OPEN) return;
  // Without compression ws queues nothing, so this write cannot split one of its control frames.
  stream.write(frames.length === 1 ? frames[0] : Buffer.concat(frames));
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
}

function writePendingFrames(): void {
  for (const [connection, frames] of pendingFrames) writeFrames(connection, frames);
  pendingFrames.clear();
}

/** The frames of one tick, such as a message and its ack, become one system call and one packet. */
export function sendFrame(connection: Connection, frame: Buffer): void {
  if (pendingFrames.size === 0) process.nextTick(writePendingFrames);
  const frames = pendingFrames.get(connection);
  if (frames) frames.push(frame);
  else pendingFrames.set(connection, [frame]);
}

export function sendEvent<Event extends SocketEvent>(connection: Connection, event: Event): void {
  sendFrame(connection, encodeFrame(event));
}
