import {
  readyEvent,
  SECOND_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  type EventSchema,
  type SocketEvent,
} from '@wardroom/contracts/common';
import { z } from 'zod';
import type { Capabilities } from '../native/capabilities';
import type { Socket } from '../native/network';
import { createEmitter, createStore, type Unsubscribe } from '../state/store';
import type { TokenManager } from './token-manager';

/** How long a sender waits for the server to acknowledge its event. */
export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

const envelopeSchema = z.looseObject({ type: z.string() });

type SocketCapabilities = Pick<Capabilities, 'network' | 'isForeground' | 'reportError'>;

/** Owns the app's one WebSocket: authentication, heartbeat and reconnection. */
export class SocketClient {
  /** Events may have been missed whenever this becomes true, so subscribers sync then. */
  readonly isReady = createStore(false);
  /** False when no data outside chat has changed between the last two connections. */
  hasNewDataVersion = true;
  private dataVersion: string | undefined;
  private readonly events = createEmitter<SocketEvent>();
  private socket: Socket | null = null;
  /** Either the next connection attempt, or the deadline for a response. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Received frames do not postpone a ping: the server closes a socket that sends nothing. */
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private failureCount = 0;
  private isStarted = false;

  constructor(
    private readonly serverUrl: string,
    private readonly tokens: Pick<TokenManager, 'getAccessToken' | 'refreshTokens'>,
    private readonly capabilities: SocketCapabilities,
  ) {
    capabilities.network.isOnline.subscribe(() => this.connectSocket());
    // Timers stop in the background, so the socket's state is unknown on return.
    capabilities.isForeground.subscribe(isForeground => {
      if (isForeground) this.connectSocket();
    });
  }

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.connectSocket();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  /** Drops the connection and opens another after a jittered backoff. */
  scheduleReconnect(): void {
    this.closeSocket();
    if (!this.isStarted) return;
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** this.failureCount++, MAX_BACKOFF_MS);
    this.setTimer(() => this.connectSocket(), backoffMs * (0.5 + Math.random() / 2));
  }

  /** Returns false, without sending, when the socket is not ready. */
  sendEvent<Event extends SocketEvent>(event: Event): boolean {
    if (!this.isReady.getValue()) return false;
    this.socket?.send(JSON.stringify(event));
    return true;
  }

  /** An event type without a subscriber is ignored, and unknown fields are dropped. */
  subscribeToEvent<Event extends SocketEvent>(
    schema: EventSchema<Event>,
    listener: (event: Event) => void,
  ): Unsubscribe {
    return this.events.subscribe(event => {
      if (event.type === schema.shape.type.value) listener(schema.parse(event));
    });
  }

  private connectSocket(): void {
    this.closeSocket();
    const { network } = this.capabilities;
    if (!this.isStarted || !network.isOnline.getValue()) return;
    const accessToken = this.tokens.getAccessToken();
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.socket = network.openSocket(this.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen: () => this.socket?.send(JSON.stringify({ type: 'auth', accessToken })),
      onMessage: frame => this.handleFrame(frame),
      onClose: code => this.handleClose(code, accessToken),
    });
  }

  private handleFrame(frame: string): void {
    try {
      const event = envelopeSchema.parse(JSON.parse(frame));
      if (event.type === 'ready' || this.isReady.getValue()) clearTimeout(this.timer);
      if (event.type === 'ready') {
        const { dataVersion } = readyEvent.parse(event);
        this.hasNewDataVersion = dataVersion !== this.dataVersion;
        this.dataVersion = dataVersion;
        this.failureCount = 0;
        this.heartbeatTimer ??= setInterval(() => this.sendPing(), SOCKET_HEARTBEAT_INTERVAL_MS);
        this.isReady.setValue(true);
      }
      this.events.emit(event);
    } catch (error) {
      this.capabilities.reportError(error);
    }
  }

  private handleClose(code: number | undefined, accessToken: string): void {
    if (code !== SOCKET_CLOSE_CODES.unauthenticated) return this.scheduleReconnect();
    this.closeSocket();
    // After a failed refresh the next attempt is closed in the same way, and refreshes again.
    const scheduleReconnect = (): void => this.scheduleReconnect();
    this.tokens.refreshTokens(accessToken).then(scheduleReconnect, scheduleReconnect);
  }

  private sendPing(): void {
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.sendEvent({ type: 'ping' });
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    clearInterval(this.heartbeatTimer);
    this.heartbeatTimer = undefined;
    this.socket?.close();
    this.socket = null;
    this.isReady.setValue(false);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
