import { text } from 'node:stream/consumers';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  createGroupEndpoint,
  renameGroupEndpoint,
  setReactionEndpoint,
} from '@wardroom/contracts/chat';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  leaveGroup,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';
import { ERASURE_BATCH_SIZE } from './messages/bulk-erasure';
import { updateConversationPreferences } from './preferences';
import { messages } from './tables';
import { createChatUserDataHandler } from './user-data';

const server = await setUpTestServer();
const userData = createChatUserDataHandler(server.context);

/** The deletion's own transaction, without the purge job. */
function detachUser(user) {
  return server.database.transaction(async transaction => {
    await userData.detachUser(transaction, user.id);
    await transaction
      .update(users)
      .set({ deletedAt: server.clock.now() })
      .where(eq(users.id, user.id));
  });
}

async function deleteUser(user) {
  await detachUser(user);
  await userData.purgeUser(user.id);
}

it("gives each of a deleted user's messages a tombstone with its own sequence number", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, 2);

  await deleteUser(sender);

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

  await deleteUser(admin);

  expect(await fetchConversation(member, conversationId)).toMatchObject({ sequence: 2 });
  expect(await fetchConversation(member, otherId)).toMatchObject({ sequence: 4 });
});

it("hides a deleted user's messages before the purge", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeMessage(server, sender, conversationId);

  await detachUser(sender);

  expect(await fetchBodies(recipient, conversationId)).toEqual([]);
  expect((await fetchChanges(recipient, conversationId)).messages).toEqual([]);
});

it('erases a bounded number of messages in each transaction', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, ERASURE_BATCH_SIZE + 1);

  await deleteUser(sender);

  const countsByTransaction = await server.database
    .select({ count: sql`count(*) FILTER (WHERE state = 'hidden')::integer` })
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .groupBy(sql`xmin::text`)
    .orderBy(sql`1`);
  expect(countsByTransaction).toEqual([{ count: 1 }, { count: ERASURE_BATCH_SIZE }]);
});

async function createReaction() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id: messageId } = await storeMessage(server, sender, conversationId);
  await recipient.request(setReactionEndpoint, { params: { messageId }, body: { emoji: '👍' } });
  return { sender, recipient, conversationId, messageId };
}

it("removes a deleted user's reactions", async () => {
  const { sender, recipient, conversationId } = await createReaction();

  await deleteUser(recipient);

  const [message] = (await fetchChanges(sender, conversationId, 2)).messages;
  expect(message).not.toHaveProperty('reactions');
});

it("exports the user's reactions", async () => {
  const { recipient, conversationId, messageId } = await createReaction();

  expect(await userData.exportUser(recipient.id)).toContainEqual({
    path: 'reactions.json',
    json: [{ messageId, conversationId, emoji: '👍' }],
  });
});

it('exports the peer of a direct conversation', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  const [{ json }] = await userData.exportUser(sender.id);

  expect(json).toMatchObject([{ peer: { id: recipient.id, displayName: 'Recipient' } }]);
});

it("keeps the peer's own messages", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeMessage(server, sender, conversationId, { body: 'question' });
  await storeMessage(server, recipient, conversationId, { body: 'answer' });

  await deleteUser(sender);

  expect(await fetchBodies(recipient, conversationId)).toEqual(['answer']);
});

it('shows a deleted peer without a name', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await deleteUser(sender);

  expect(await fetchConversation(recipient, conversationId)).toMatchObject({
    sendPermission: 'peer_deleted',
    members: [{ id: recipient.id }, { id: sender.id, displayName: '' }],
  });
});

it('rejects a message to a deleted peer', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await recipient.request(deleteAccountEndpoint);

  await expect(storeMessage(server, sender, conversationId)).rejects.toMatchObject({
    code: 'message_not_allowed',
  });
});

it('erases the messages in a group that the user had left', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, member, conversationId);
  await leaveGroup(member, conversationId);

  await deleteUser(member);

  expect(await fetchBodies(admin, conversationId)).toEqual(['A member left']);
});

it('replaces the name in system messages on devices that have synced them', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await leaveGroup(member, conversationId);
  const { sequence } = await fetchConversation(admin, conversationId);

  await member.request(deleteAccountEndpoint);
  await userData.purgeUser(member.id);

  const { senders } = await fetchChanges(admin, conversationId, sequence);
  expect(senders).toEqual([{ id: member.id, displayName: '', avatarId: null }]);
});

it("promotes a member when the only admin's account is deleted", async () => {
  const { admin, member, conversationId } = await createGroup(server);

  await deleteUser(admin);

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
    json: [{ id: conversationId, kind: 'group', name: null, peer: null, membership: null }],
  });
});

it("exports the name of the user's current group", async () => {
  const { member, conversationId } = await createGroup(server);

  const [{ json }] = await userData.exportUser(member.id);

  expect(json).toMatchObject([{ id: conversationId, name: 'Test Group' }]);
});

it("exports the user's preferences for a conversation", async () => {
  const { member, conversationId } = await createGroup(server);
  await updateConversationPreferences(server.context, member.id, conversationId, {
    isPinned: true,
  });

  const [{ json }] = await userData.exportUser(member.id);

  expect(json).toMatchObject([{ membership: { isPinned: true } }]);
});
