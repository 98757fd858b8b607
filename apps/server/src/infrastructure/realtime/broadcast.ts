import { SOCKET_CLOSE_CODES, type SocketEvent } from '@wardroom/contracts/common';
import { z } from 'zod';
import type { Executor } from '../database/connection';
import type { ConnectionRegistry } from './connection-registry';
import { publishToTopic, subscribeToTopic, type Subscription } from './topics';

/** Keeps a notification under PostgreSQL's 8,000-byte limit. */
const USER_IDS_PER_NOTIFICATION = 150;

interface Broadcast<Event = SocketEvent> {
  userIds: string[];
  event: Event;
}

const userEventTopic = {
  channel: 'user_event',
  payloadSchema: z.object({
    userIds: z.array(z.string()),
    event: z.looseObject({ type: z.string() }),
  }),
};

const revocationTopic = {
  channel: 'auth_session_revoked',
  payloadSchema: z.object({ userId: z.string(), authSessionId: z.string() }),
};

export function splitUserIds(userIds: string[]): string[][] {
  const chunks = [];
  for (let offset = 0; offset < userIds.length; offset += USER_IDS_PER_NOTIFICATION)
    chunks.push(userIds.slice(offset, offset + USER_IDS_PER_NOTIFICATION));
  return chunks;
}

function splitBroadcast({ userIds, event }: Broadcast): Broadcast[] {
  return splitUserIds(userIds).map(chunk => ({ userIds: chunk, event }));
}

/** Sends events that hold only ids to their users' sockets on every server instance. */
export function broadcastEvents<Event extends SocketEvent>(
  executor: Executor,
  broadcasts: Broadcast<Event>[],
): Promise<void> {
  return publishToTopic<Broadcast>(executor, userEventTopic, ...broadcasts.flatMap(splitBroadcast));
}

export function broadcastEvent<Event extends SocketEvent>(
  executor: Executor,
  userIds: string[],
  event: Event,
): Promise<void> {
  return broadcastEvents(executor, [{ userIds, event }]);
}

/** Closes the auth session's sockets on every server instance. */
export function broadcastRevocation(
  executor: Executor,
  revocation: { userId: string; authSessionId: string },
): Promise<void> {
  return publishToTopic(executor, revocationTopic, revocation);
}

export function createBroadcastSubscriptions(connections: ConnectionRegistry): Subscription[] {
  return [
    subscribeToTopic(userEventTopic, ({ userIds, event }) =>
      connections.sendToUsers(userIds, event),
    ),
    subscribeToTopic(revocationTopic, ({ userId, authSessionId }) => {
      for (const connection of connections.getConnections(userId)) {
        if (connection.authSessionId === authSessionId)
          connection.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
      }
    }),
  ];
}
