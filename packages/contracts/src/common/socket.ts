import { z } from 'zod';
import { SECOND_MS } from './durations';

export const SOCKET_PATH = '/socket';
export const SOCKET_FRAME_MAX_BYTES = 64 * 1024;
export const MAX_SOCKETS_PER_USER = 10;
export const SOCKET_AUTH_TIMEOUT_MS = 10 * SECOND_MS;
export const SOCKET_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
/** The server terminates a socket that has sent no frame for this long. */
export const SOCKET_IDLE_TIMEOUT_MS = 3 * SOCKET_HEARTBEAT_INTERVAL_MS;
const CLIENT_ID_MAX_LENGTH = 64;

export const SOCKET_CLOSE_CODES = {
  /** The server is stopping or may have missed events. The client reconnects and syncs. */
  serviceRestart: 1012,
  /** The access token is invalid, expired or revoked. The client refreshes it, then reconnects. */
  unauthenticated: 4401,
  /** The socket sent too many events, or its user has too many sockets. */
  rateLimited: 4429,
} as const;

/** Every frame is one JSON object whose `type` names the event. */
export interface SocketEvent {
  type: string;
}

/** An event's zod object. `shape.type.value` is the event's name. */
export type EventSchema<Event extends SocketEvent = SocketEvent> = z.ZodType<Event> & {
  shape: { type: z.ZodLiteral<string> };
};

export function defineEvent<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): z.ZodObject<{ type: z.ZodLiteral<Type> } & Shape> {
  return z.object({ type: z.literal(type), ...shape });
}

/** An id that the client generates, so that the server can recognise a resent event. */
export const clientIdSchema = z
  .string()
  .regex(/^[\w-]+$/)
  .max(CLIENT_ID_MAX_LENGTH);

export const authenticateEvent = defineEvent('auth', { accessToken: z.string() });
/** `dataVersion` changes with each event for the user, other than those of chat and the assistant. */
export const readyEvent = defineEvent('ready', { dataVersion: z.string() });
export type ReadyEvent = z.infer<typeof readyEvent>;
/** The server responds with `pong`. */
export const pingEvent = defineEvent('ping', {});
export const errorEvent = defineEvent('error', {
  code: z.string(),
  clientId: clientIdSchema.optional(),
});
export type SocketErrorEvent = z.infer<typeof errorEvent>;
