import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  createGroupEndpoint,
  GROUP_MAX_MEMBER_COUNT,
  GROUPS_PER_USER,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
  setGroupPhotoEndpoint,
} from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { uploadAvatar } from '../../../../../test/factories/account';
import {
  addGroupMember,
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  fetchHistory,
  removeGroupMember,
  storeDocument,
  storeMessage,
} from '../../../../../test/factories/chat';
import { createBlock } from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';
import { loadAttachments } from '../attachments/attachments';
import { conversations, messages } from './tables';

const server = await setUpTestServer();

async function fetchRoles(user, conversationId) {
  const { members } = await fetchConversation(user, conversationId);
  return Object.fromEntries(members.map(member => [member.displayName, member.role]));
}

describe('creating', () => {
  it('makes the creator the only admin', async () => {
    const { member, conversationId } = await createGroup(server);

    expect(await fetchRoles(member, conversationId)).toEqual({ Admin: 'admin', Member: 'member' });
  });

  it('returns the same group when a request with an id is repeated', async () => {
    const { admin, member } = await createGroup(server);
    const body = { id: randomUUID(), name: 'Crew', memberIds: [member.id] };
    const group = await admin.request(createGroupEndpoint, { body });

    expect(await admin.request(createGroupEndpoint, { body })).toEqual(group);
  });

  it('applies the name and members of a retry', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    const body = { id: conversationId, name: 'Crew', memberIds: [contact.id] };

    const group = await admin.request(createGroupEndpoint, { body });

    expect(group).toMatchObject({ name: 'Crew', members: [{ id: admin.id }, { id: contact.id }] });
  });

  it('rejects a group over the limit with maxCount', async () => {
    const { admin, member } = await createGroup(server);
    const row = { kind: 'group', createdBy: admin.id, lastMessageAt: server.clock.now() };
    await server.database.insert(conversations).values(Array(GROUPS_PER_USER - 1).fill(row));
    const body = { name: 'Crew', memberIds: [member.id] };

    await expect(admin.request(createGroupEndpoint, { body })).rejects.toMatchObject({
      code: 'group_limit_reached',
      details: { maxCount: 500 },
    });
  });

  it("returns 404 for the id of another user's group", async () => {
    const { conversationId } = await createGroup(server);
    const { admin, member } = await createGroup(server);
    const body = { id: conversationId, name: 'Crew', memberIds: [member.id] };

    await expect(admin.request(createGroupEndpoint, { body })).rejects.toMatchObject({
      status: 404,
    });
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 61 characters', { name: 'x'.repeat(61) }],
    ['no other member', { memberIds: [] }],
    ['256 other members', { memberIds: Array.from({ length: 256 }, () => randomUUID()) }],
  ])('rejects %s', async (_case, fields) => {
    const { admin, member } = await createGroup(server);
    const body = { name: 'Crew', memberIds: [member.id], ...fields };

    await expect(admin.request(createGroupEndpoint, { body })).rejects.toMatchObject({
      status: 400,
    });
  });

  it('rejects a member who is not a contact', async () => {
    const { admin, member } = await createGroup(server);
    const body = { name: 'Crew', memberIds: [member.id, (await server.createUser()).id] };

    await expect(admin.request(createGroupEndpoint, { body })).rejects.toMatchObject({
      code: 'not_a_contact',
    });
  });
});

describe('adding members', () => {
  it('shows a new member only the messages after joining', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    await storeMessage(server, admin, conversationId, { body: 'before' });

    await addGroupMember(admin, conversationId, contact);
    await storeMessage(server, admin, conversationId, { body: 'after' });

    expect(await fetchBodies(contact, conversationId)).toEqual(['A member joined', 'after']);
    expect((await fetchChanges(contact, conversationId)).messages).toMatchObject([
      { body: 'A member joined' },
      { body: 'after' },
    ]);
  });

  it('ignores a user who is already a member', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const conversation = await fetchConversation(member, conversationId);

    await addGroupMember(admin, conversationId, member);

    expect(await fetchConversation(member, conversationId)).toEqual(conversation);
  });

  it('stops a blocked user from adding the blocker', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    await createBlock(server, contact, admin);

    await expect(addGroupMember(admin, conversationId, contact)).rejects.toMatchObject({
      code: 'not_a_contact',
    });
  });

  it('rejects a 257th member', async () => {
    const admin = await server.createUser();
    const rows = Array(GROUP_MAX_MEMBER_COUNT).fill({ createdAt: server.clock.now() });
    const [lastTeammate, ...teammates] = await server.database
      .insert(users)
      .values(rows)
      .returning();
    await createTeam(server, { owner: admin, members: [lastTeammate, ...teammates] });
    const body = { name: 'Everyone', memberIds: teammates.map(({ id }) => id) };
    const group = await admin.request(createGroupEndpoint, { body });

    await expect(addGroupMember(admin, group.id, lastTeammate)).rejects.toMatchObject({
      code: 'group_full',
    });
  });
});

describe('administering', () => {
  it('notifies the members of a new name', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const socket = await member.connectSocket();

    await admin.request(renameGroupEndpoint, {
      params: { conversationId },
      body: { name: 'Crew' },
    });

    await socket.waitForEvent('conversation.updated');
    expect((await fetchConversation(member, conversationId)).name).toBe('Crew');
  });

  it('lets an admin make another admin', async () => {
    const { admin, member, conversationId } = await createGroup(server);

    await admin.request(addGroupAdminEndpoint, { params: { conversationId, userId: member.id } });

    expect(await fetchRoles(admin, conversationId)).toEqual({ Admin: 'admin', Member: 'admin' });
  });

  it.each([
    renameGroupEndpoint,
    addGroupMembersEndpoint,
    removeGroupMemberEndpoint,
    addGroupAdminEndpoint,
  ])('limits $method $path to admins', async endpoint => {
    const { admin, member, contact, conversationId } = await createGroup(server);
    const body = endpoint.body && { name: 'Crew', memberIds: [contact.id] };
    const input = { params: { conversationId, userId: admin.id }, body };

    await expect(member.request(endpoint, input)).rejects.toMatchObject({ status: 403 });
  });
});

describe('system messages', () => {
  async function fetchEvents(user, conversationId) {
    const { messages } = await fetchHistory(user, conversationId);
    return messages.map(message => message.systemEvent).reverse();
  }

  it('name who added, removed, renamed and left', async () => {
    const { admin, member, contact, conversationId } = await createGroup(server);

    await addGroupMember(admin, conversationId, contact);
    await removeGroupMember(admin, conversationId, contact);
    await admin.request(renameGroupEndpoint, {
      params: { conversationId },
      body: { name: 'Crew' },
    });
    await removeGroupMember(admin, conversationId, admin);

    expect(await fetchEvents(member, conversationId)).toEqual([
      { kind: 'members_added', actorId: admin.id, userIds: [contact.id] },
      { kind: 'member_removed', actorId: admin.id, userIds: [contact.id] },
      { kind: 'group_renamed', actorId: admin.id, name: 'Crew' },
      { kind: 'member_left', actorId: admin.id },
    ]);
  });

  it('raise no unread count', async () => {
    const { admin, member, contact, conversationId } = await createGroup(server);

    await addGroupMember(admin, conversationId, contact);

    expect((await fetchConversation(member, conversationId)).unreadCount).toBe(0);
  });

  it.each([
    ['left', 'member'],
    ['was removed', 'admin'],
  ])('set lastMessageSender to the member who %s', async (_description, callerRole) => {
    const group = await createGroup(server);

    await removeGroupMember(group[callerRole], group.conversationId, group.member);

    const { lastMessageSender } = await fetchConversation(group.admin, group.conversationId);
    expect(lastMessageSender.displayName).toBe('Member');
  });

  it("come with a removed member's profile", async () => {
    const { admin, member, conversationId } = await createGroup(server);

    await removeGroupMember(admin, conversationId, member);

    const { senders } = await fetchHistory(admin, conversationId);
    expect(senders.map(({ displayName }) => displayName).sort()).toEqual(['Admin', 'Member']);
  });
});

describe('the photo', () => {
  async function setPhoto(admin, conversationId) {
    const avatarId = await uploadAvatar(server, admin);
    await admin.request(setGroupPhotoEndpoint, { params: { conversationId }, body: { avatarId } });
    return avatarId;
  }

  it('reaches the members', async () => {
    const { admin, member, conversationId } = await createGroup(server);

    const avatarId = await setPhoto(admin, conversationId);

    expect(await fetchConversation(member, conversationId)).toMatchObject({ avatarId });
  });

  it('is deleted when it is replaced', async () => {
    const { admin, conversationId } = await createGroup(server);
    const previousId = await setPhoto(admin, conversationId);

    await setPhoto(admin, conversationId);

    expect(await loadAttachments(server.context, [previousId])).toEqual(new Map());
  });

  it("is removed with its uploader's account", async () => {
    const { admin, member, conversationId } = await createGroup(server);
    await setPhoto(admin, conversationId);

    await admin.request(deleteAccountEndpoint);

    expect(await fetchConversation(member, conversationId)).toMatchObject({ avatarId: null });
  });
});

describe('leaving and removal', () => {
  it('succeeds without a second system message when a removal is repeated', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    await removeGroupMember(admin, conversationId, member);

    await removeGroupMember(admin, conversationId, member);

    expect(await fetchBodies(admin, conversationId)).toEqual(['A member was removed']);
  });

  it('notifies a removed member, whose access has ended', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const socket = await member.connectSocket();

    await removeGroupMember(admin, conversationId, member);

    await socket.waitForEvent('conversation.updated');
    await expect(fetchConversation(member, conversationId)).rejects.toMatchObject({ status: 404 });
  });

  it('makes the longest-standing member admin when the last admin leaves', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    await addGroupMember(admin, conversationId, contact);

    await removeGroupMember(admin, conversationId, admin);

    expect(await fetchRoles(contact, conversationId)).toEqual({
      Member: 'admin',
      Contact: 'member',
    });
  });

  it('deletes the messages and attachments when the last member leaves', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const { id: attachmentId } = await storeDocument(server, admin);
    const { id } = await storeMessage(server, admin, conversationId, { attachmentId });

    for (const user of [admin, member]) await removeGroupMember(user, conversationId, user);

    expect(await server.database.$count(messages, eq(messages.id, id))).toBe(0);
    expect(await loadAttachments(server.context, [attachmentId])).toEqual(new Map());
  });

  it('does not let a user leave a direct conversation', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    await expect(removeGroupMember(sender, conversationId, sender)).rejects.toMatchObject({
      status: 404,
    });
  });
});
