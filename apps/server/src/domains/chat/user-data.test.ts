import { text } from 'node:stream/consumers';
import {
  createGroupEndpoint,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
} from '@wardroom/contracts/chat';
import { expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { createChatUserDataHandler } from './user-data';

const server = await setUpTestServer();
const userData = createChatUserDataHandler(server.context);

function detachUser(user) {
  return server.database.transaction(transaction => userData.detachUser(transaction, user.id));
}

function leaveGroup(user, conversationId) {
  return user.request(removeGroupMemberEndpoint, { params: { conversationId, userId: user.id } });
}

it("gives each of a deleted user's messages a tombstone with its own sequence number", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, 2);

  await detachUser(sender);

  expect((await fetchChanges(recipient, conversationId, 2)).messages).toMatchObject([
    { state: 'hidden', body: '', sequence: 3 },
    { state: 'hidden', body: '', sequence: 4 },
  ]);
});

it("continues each conversation's own sequence", async () => {
  const { admin, member, conversationId } = await createGroup(server);
  const { id: otherId } = await admin.request(createGroupEndpoint, {
    body: { name: 'Other Group', memberIds: [member.id] },
  });
  await storeNumberedMessages(server, admin, conversationId, 1);
  await storeNumberedMessages(server, admin, otherId, 2);

  await detachUser(admin);

  expect(await fetchConversation(member, conversationId)).toMatchObject({ sequence: 2 });
  expect(await fetchConversation(member, otherId)).toMatchObject({ sequence: 4 });
});

it("keeps the peer's own messages", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeMessage(server, sender, conversationId, { body: 'question' });
  await storeMessage(server, recipient, conversationId, { body: 'answer' });

  await detachUser(sender);

  expect(await fetchBodies(recipient, conversationId)).toEqual(['answer']);
});

it('shows a deleted peer without a name', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await detachUser(sender);

  expect(await fetchConversation(recipient, conversationId)).toMatchObject({
    sendPermission: 'peer_deleted',
    members: [{ id: recipient.id }, { id: sender.id, displayName: '' }],
  });
});

it('refuses a message to a deleted peer', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await detachUser(recipient);

  await expect(storeMessage(server, sender, conversationId)).rejects.toMatchObject({
    code: 'message_not_allowed',
  });
});

it('erases the messages in a group that the user had left', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, member, conversationId);
  await leaveGroup(member, conversationId);

  await detachUser(member);

  expect(await fetchBodies(admin, conversationId)).toEqual([]);
});

it("promotes a member when the only admin's account is deleted", async () => {
  const { admin, member, conversationId } = await createGroup(server);

  await detachUser(admin);

  const { members } = await fetchConversation(member, conversationId);
  expect(members).toMatchObject([{ id: member.id, role: 'admin' }]);
});

it("exports the user's own messages only", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, 2);
  await storeMessage(server, recipient, conversationId);

  const entries = await userData.exportUser(sender.id);

  const content = await text(entries.find(({ path }) => path === 'messages.jsonl').openStream());
  expect(
    content
      .trim()
      .split('\n')
      .map(line => JSON.parse(line).body),
  ).toEqual(['1', '2']);
});

it('does not export the name that a group got after the user left', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, member, conversationId);
  await leaveGroup(member, conversationId);
  await admin.request(renameGroupEndpoint, {
    params: { conversationId },
    body: { name: 'Secret' },
  });

  const entries = await userData.exportUser(member.id);

  expect(entries).toContainEqual({
    path: 'conversations.json',
    json: [{ id: conversationId, kind: 'group', name: null }],
  });
});

it("exports the name of the user's current group", async () => {
  const { member, conversationId } = await createGroup(server);

  expect(await userData.exportUser(member.id)).toContainEqual({
    path: 'conversations.json',
    json: [{ id: conversationId, kind: 'group', name: 'Test Group' }],
  });
});
