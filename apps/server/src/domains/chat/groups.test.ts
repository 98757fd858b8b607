import { randomUUID } from 'node:crypto';
import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  createGroupEndpoint,
  GROUP_MAX_MEMBER_COUNT,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
} from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  storeDocument,
  storeMessage,
} from '../../../../../test/factories/chat';
import { createBlock } from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';
import { loadAttachments } from '../attachments/attachments';
import { messages } from './tables';

const server = await setUpTestServer();

function addMember(admin, conversationId, user) {
  const input = { params: { conversationId }, body: { memberIds: [user.id] } };
  return admin.request(addGroupMembersEndpoint, input);
}

function removeMember(caller, conversationId, user) {
  return caller.request(removeGroupMemberEndpoint, { params: { conversationId, userId: user.id } });
}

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

  it("answers 404 for the id of other people's group", async () => {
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

  it('refuses a member who is not a contact', async () => {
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

    await addMember(admin, conversationId, contact);
    await storeMessage(server, admin, conversationId, { body: 'after' });

    expect(await fetchBodies(contact, conversationId)).toEqual(['after']);
    expect((await fetchChanges(contact, conversationId)).messages).toMatchObject([
      { body: 'after' },
    ]);
  });

  it('ignores someone who is already a member', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const conversation = await fetchConversation(member, conversationId);

    await addMember(admin, conversationId, member);

    expect(await fetchConversation(member, conversationId)).toEqual(conversation);
  });

  it('stops a blocked user from adding the blocker', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    await createBlock(server, contact, admin);

    await expect(addMember(admin, conversationId, contact)).rejects.toMatchObject({
      code: 'not_a_contact',
    });
  });

  it('refuses a 257th member', async () => {
    const admin = await server.createUser();
    const rows = Array(GROUP_MAX_MEMBER_COUNT).fill({ createdAt: server.clock.now() });
    const [lastTeammate, ...teammates] = await server.database
      .insert(users)
      .values(rows)
      .returning();
    await createTeam(server, { owner: admin, members: [lastTeammate, ...teammates] });
    const body = { name: 'Everyone', memberIds: teammates.map(({ id }) => id) };
    const group = await admin.request(createGroupEndpoint, { body });

    await expect(addMember(admin, group.id, lastTeammate)).rejects.toMatchObject({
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
    await expect(contact.request(endpoint, input)).rejects.toMatchObject({ status: 404 });
  });
});

describe('leaving and removal', () => {
  it('notifies a removed member, whose access has ended', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const socket = await member.connectSocket();

    await removeMember(admin, conversationId, member);

    await socket.waitForEvent('conversation.updated');
    await expect(fetchConversation(member, conversationId)).rejects.toMatchObject({ status: 404 });
  });

  it('makes the longest-standing member admin when the last admin leaves', async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    await addMember(admin, conversationId, contact);

    await removeMember(admin, conversationId, admin);

    expect(await fetchRoles(contact, conversationId)).toEqual({
      Member: 'admin',
      Contact: 'member',
    });
  });

  it('deletes the messages and attachments when the last member leaves', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const { id: attachmentId } = await storeDocument(server, admin);
    const { id } = await storeMessage(server, admin, conversationId, { attachmentId });

    for (const user of [admin, member]) await removeMember(user, conversationId, user);

    expect(await server.database.$count(messages, eq(messages.id, id))).toBe(0);
    expect(await loadAttachments(server.context, [attachmentId])).toEqual(new Map());
  });

  it('does not let a user leave a direct conversation', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    await expect(removeMember(sender, conversationId, sender)).rejects.toMatchObject({
      status: 404,
    });
  });
});
