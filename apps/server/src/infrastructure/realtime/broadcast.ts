import { SOCKET_CLOSE_CODES, type SocketEvent } from '@wardroom/contracts/common';
import { z } from 'zod';
import type { Executor } from '../database/connection';
import type { ConnectionRegistry } from './connection-registry';
import { replaceDataVersions } from './data-versions';
import { publishToTopic, splitIds, subscribeToTopic, type Subscription } from './topics';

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

/** Sends events that hold only ids to their users' sockets on every server instance. */
export function broadcastEvents<Event extends SocketEvent>(
  executor: Executor,
  broadcasts: Broadcast<Event>[],
): Promise<void> {
  const payloads = broadcasts.flatMap(({ userIds, event }) =>
    splitIds(userIds).map(chunk => ({ userIds: chunk, event })),
  );
  return publishToTopic<Broadcast>(executor, userEventTopic, ...payloads);
}

export function broadcastEvent<Event extends SocketEvent>(
  executor: Executor,
  userIds: string[],
  event: Event,
): Promise<void> {
  return broadcastEvents(executor, [{ userIds, event }]);
}

/** For a change outside chat, which a device that is not connected must fetch later. */
export async function broadcastDataChange<Event extends SocketEvent>(
  executor: Executor,
  userIds: string[],
  event: Event,
): Promise<void> {
  await replaceDataVersions(executor, userIds);
  await broadcastEvent(executor, userIds, event);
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
