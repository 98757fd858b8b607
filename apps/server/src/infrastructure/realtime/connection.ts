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

const corkedStreams: Writable[] = [];

function uncorkStreams(): void {
  for (const stream of corkedStreams.splice(0)) stream.uncork();
}

/** Makes the writes of this tick, such as a message and its ack, one system call and one packet. */
function corkUntilNextTick(stream: Writable): void {
  if (stream.writableCorked) return;
  stream.cork();
  if (corkedStreams.length === 0) process.nextTick(uncorkStreams);
  corkedStreams.push(stream);
}

/** Disconnects a client that has stopped reading; it syncs when it reconnects. */
export function sendFrame({ socket, stream }: Connection, frame: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
  corkUntilNextTick(stream);
  // Without compression ws queues nothing, so this write cannot split one of its control frames.
  stream.write(frame);
}

export function sendEvent<Event extends SocketEvent>(connection: Connection, event: Event): void {
  sendFrame(connection, encodeFrame(event));
}
