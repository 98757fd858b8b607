import { blocks, chatRequests } from '@wardroom/server/discovery/tables';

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
