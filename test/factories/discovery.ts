import { ensureContactLinkEndpoint, sendChatRequestEndpoint } from '@wardroom/contracts/discovery';
import { blocks, chatRequests } from '@wardroom/server/domains/discovery/tables';
import { broadcastEvent } from '@wardroom/server/infrastructure/realtime/broadcast';

/** Makes two users contacts, without creating their conversation. */
export async function createAcceptedRequest(server, sender, recipient) {
  await server.database.insert(chatRequests).values({
    fromId: sender.id,
    toId: recipient.id,
    state: 'accepted',
    createdAt: server.clock.now(),
  });
}

export async function createBlock(server, blocker, blockedUser) {
  await server.database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blockedUser.id, createdAt: server.clock.now() });
}

export function createDiscoverableUsers(server, count) {
  return Promise.all(
    Array.from({ length: count }, () => server.createUser({ discoverable: true })),
  );
}

export function sendChatRequest(sender, recipient, note) {
  return sender.request(sendChatRequestEndpoint, { body: { toId: recipient.id, note } });
}

export async function createContactToken(user) {
  const { url } = await user.request(ensureContactLinkEndpoint);
  return url.split('/').at(-1);
}

/** Two new discoverable users, and the `params` of a pending request between them. */
export async function createPendingRequest(server, note) {
  const [sender, recipient] = await createDiscoverableUsers(server, 2);
  const { requestId } = await sendChatRequest(sender, recipient, note);
  return { sender, recipient, params: { requestId } };
}

/** Resolves to the broadcast events that `user` receives as a result of `operation`. */
export async function collectBroadcastEvents(server, user, operation) {
  const socket = await user.connectSocket();
  const startIndex = socket.events.length;
  await operation();
  // Notifications arrive in commit order, so the marker follows the operation's events.
  await broadcastEvent(server.database, [user.id], { type: 'end_marker' });
  const endIndex = socket.events.indexOf(await socket.waitForEvent('end_marker'));
  return socket.events.slice(startIndex, endIndex);
}
