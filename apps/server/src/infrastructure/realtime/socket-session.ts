import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import {
  authenticateEvent,
  clientIdSchema,
  MAX_SOCKETS_PER_USER,
  SECOND_MS,
  SOCKET_AUTH_TIMEOUT_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
  type ReadyEvent,
  type SocketErrorEvent,
} from '@wardroom/contracts/common';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { AppError } from '../app-error';
import type { TransportContext } from '../http/transport-context';
import { parseJson, validateInput } from '../http/validation';
import { sendEvent, type Connection } from './connection';
import type { ConnectionRegistry } from './connection-registry';
import type { EventHandler } from './event-handler';
import type { SocketRouteStore } from './socket-routes';

/** A client that exceeds the rate limit by this factor is closed instead of receiving errors. */
const RATE_LIMIT_CLOSE_FACTOR = 5;

const envelopeSchema = z.compile(
  z.object({ type: z.string(), clientId: clientIdSchema.optional() }),
);

export interface SocketContext extends TransportContext {
  connections: ConnectionRegistry;
  routeStore: SocketRouteStore;
  readDataVersion: (userId: string) => Promise<string>;
}

/** One socket's lifecycle: authentication in the first frame, then rate-limited event dispatch. */
export class SocketSession {
  readonly #routeId = randomUUID();
  #connection: Connection | undefined;
  #routeAdded: Promise<unknown> | undefined;
  #hasReceivedAuthFrame = false;
  #lastFrameAtMs = performance.now();
  #windowStartMs = 0;
  #windowFrameCount = 0;

  constructor(
    private readonly context: SocketContext,
    private readonly handlersByType: Map<string, EventHandler>,
    readonly socket: WebSocket,
    private readonly stream: Writable,
  ) {}

  handleFrame(text: string): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.#lastFrameAtMs = performance.now();
    if (this.#connection) void this.#dispatchFrame(this.#connection, text);
    else if (this.#hasReceivedAuthFrame) this.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
    else void this.#authenticateSocket(text);
  }

  handleClose(): void {
    if (!this.#connection) return;
    this.context.connections.removeConnection(this.#connection);
    // A route that remains causes only unused notifications, and is deleted with its listener.
    Promise.allSettled([this.#routeAdded])
      .then(() => this.context.routeStore.deleteRoute(this.#routeId))
      .catch((error: unknown) => this.context.logger.debug({ error }, 'route deletion failed'));
  }

  enforceTimeouts(): void {
    const idleMs = performance.now() - this.#lastFrameAtMs;
    const isUnauthenticated = this.#connection
      ? this.#isExpired(this.#connection)
      : idleMs > SOCKET_AUTH_TIMEOUT_MS;
    if (idleMs > SOCKET_IDLE_TIMEOUT_MS) this.socket.terminate();
    else if (isUnauthenticated) this.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
  }

  #isExpired(connection: Connection): boolean {
    return connection.expiresAtMs <= this.context.clock.now().getTime();
  }

  async #authenticateSocket(text: string): Promise<void> {
    const { authenticator, connections, routeStore, readDataVersion, logger } = this.context;
    this.#hasReceivedAuthFrame = true;
    try {
      const { accessToken } = validateInput(authenticateEvent, parseJson(text, 'frame'), 'frame');
      const caller = await authenticator.verifyAccessToken(accessToken);
      await authenticator.requireActiveAuthSession(caller);
      if (this.socket.readyState !== this.socket.OPEN) return;
      if (connections.getConnections(caller.userId).length >= MAX_SOCKETS_PER_USER) {
        const reason = `more than ${MAX_SOCKETS_PER_USER} sockets for one user`;
        return this.socket.close(SOCKET_CLOSE_CODES.rateLimited, reason);
      }
      this.#connection = { socket: this.socket, stream: this.stream, pendingFrames: '', ...caller };
      connections.addConnection(this.#connection);
      this.#routeAdded = routeStore.addRoute({ id: this.#routeId, userId: caller.userId });
      const [dataVersion] = await Promise.all([
        readDataVersion(caller.userId),
        // A revocation that was broadcast during the first check found no connection to close.
        authenticator.requireActiveAuthSession(caller),
        this.#routeAdded,
      ]);
      sendEvent<ReadyEvent>(this.#connection, { type: 'ready', dataVersion });
    } catch (error) {
      if (error instanceof AppError) return this.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
      logger.error({ error }, 'socket authentication failed');
      this.socket.close(SOCKET_CLOSE_CODES.serviceRestart);
    }
  }

  async #dispatchFrame(connection: Connection, text: string): Promise<void> {
    if (this.#isExpired(connection)) return this.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
    const maxFrameCount = this.context.config.SOCKET_EVENTS_PER_SECOND;
    const frameCount = this.#countFrame();
    if (frameCount > maxFrameCount * RATE_LIMIT_CLOSE_FACTOR)
      return this.socket.close(SOCKET_CLOSE_CODES.rateLimited);

    let clientId: string | undefined;
    try {
      const frame = parseJson(text, 'frame');
      const envelope = validateInput(envelopeSchema, frame, 'frame');
      clientId = envelope.clientId;
      if (frameCount > maxFrameCount)
        throw new AppError('rate_limited', `more than ${maxFrameCount} events per second`);
      const handler = this.handlersByType.get(envelope.type);
      if (!handler) throw new AppError('invalid_request', 'frame.type is not a client event');
      await handler.handleFrame(frame, connection);
    } catch (error) {
      if (!(error instanceof AppError))
        this.context.logger.error({ error }, 'event handler failed');
      const code = error instanceof AppError ? error.code : 'internal_error';
      sendEvent<SocketErrorEvent>(connection, { type: 'error', code, clientId });
    }
  }

  /** Returns the number of frames in the current one-second window, this one included. */
  #countFrame(): number {
    if (this.#lastFrameAtMs - this.#windowStartMs >= SECOND_MS) {
      this.#windowStartMs = this.#lastFrameAtMs;
      this.#windowFrameCount = 0;
    }
    return ++this.#windowFrameCount;
  }
}
