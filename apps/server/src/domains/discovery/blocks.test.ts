import { randomUUID } from 'node:crypto';
import {
  acceptChatRequestEndpoint,
  blockUserEndpoint,
  listBlockedUsersEndpoint,
  listChatRequestsEndpoint,
  listContactsEndpoint,
  unblockUserEndpoint,
} from '@wardroom/contracts/discovery';
import { expect, it } from 'vitest';
import {
  collectBroadcastEvents,
  createAcceptedRequest,
  createDiscoverableUsers,
  createPendingRequest,
  sendChatRequest,
} from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

const blockUser = (caller, { id }) => caller.request(blockUserEndpoint, { params: { userId: id } });
const unblockUser = (caller, { id }) =>
  caller.request(unblockUserEndpoint, { params: { userId: id } });

it('lists a user who was blocked twice once', async () => {
  const [user, peer] = await createDiscoverableUsers(server, 2);

  await Promise.all([blockUser(user, peer), blockUser(user, peer)]);

  expect(await user.request(listBlockedUsersEndpoint)).toMatchObject([{ id: peer.id }]);
});

it('restores a contact on unblock', async () => {
  const [user, peer] = await createDiscoverableUsers(server, 2);
  await createAcceptedRequest(server, peer, user);
  await blockUser(user, peer);

  await unblockUser(user, peer);

  expect(await user.request(listContactsEndpoint)).toMatchObject([{ id: peer.id }]);
});

it('does not let the blocked user remove the block', async () => {
  const [user, peer] = await createDiscoverableUsers(server, 2);
  await blockUser(user, peer);

  await unblockUser(peer, user);

  expect(await user.request(listBlockedUsersEndpoint)).toHaveLength(1);
});

it("rejects a blocked user's request exactly like one to a user who is not discoverable", async () => {
  const [user, peer] = await createDiscoverableUsers(server, 2);
  await blockUser(user, peer);
  const expectedError = await sendChatRequest(peer, await server.createUser()).catch(
    error => error,
  );

  await expect(sendChatRequest(peer, user)).rejects.toEqual(expectedError);
});

it('sends no event to the blocked user', async () => {
  const { sender, recipient } = await createPendingRequest(server);

  const events = await collectBroadcastEvents(server, sender, () => blockUser(recipient, sender));

  expect(events).toEqual([]);
});

it("keeps the blocked user's request in their outgoing list", async () => {
  const { sender, recipient } = await createPendingRequest(server);
  const expectedLists = await sender.request(listChatRequestsEndpoint);

  await blockUser(recipient, sender);

  expect(await sender.request(listChatRequestsEndpoint)).toEqual(expectedLists);
});

it("lists the blocked user's request again after an unblock", async () => {
  const { sender, recipient } = await createPendingRequest(server);
  await blockUser(recipient, sender);

  await unblockUser(recipient, sender);

  expect(await recipient.request(listChatRequestsEndpoint)).toMatchObject({
    incoming: [{ peer: { id: sender.id } }],
  });
});

it("stops the blocked user from accepting the blocker's earlier request", async () => {
  const { sender, recipient, params } = await createPendingRequest(server);

  await blockUser(sender, recipient);

  await expect(recipient.request(acceptChatRequestEndpoint, { params })).rejects.toMatchObject({
    status: 404,
  });
});

it('rejects blocking oneself', async () => {
  const user = await server.createUser();

  await expect(blockUser(user, user)).rejects.toMatchObject({ status: 400 });
});

it('returns 404 for an unknown user', async () => {
  const user = await server.createUser();

  await expect(blockUser(user, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
});
