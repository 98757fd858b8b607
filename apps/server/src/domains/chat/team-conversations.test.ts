import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  GROUP_MAX_MEMBER_COUNT,
  joinTeamConversationEndpoint,
  listConversationsEndpoint,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
} from '@wardroom/contracts/chat';
import {
  acceptInviteEndpoint,
  changeTeamRoleEndpoint,
  createTeamEndpoint,
  deleteTeamEndpoint,
  removeTeamMemberEndpoint,
  renameTeamEndpoint,
} from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { fetchConversation, leaveGroup } from '../../../../../test/factories/chat';
import { createInvite, createTeamWithRoles } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';
import { insertMemberships } from './membership';
import { getTeamConversationId } from './team-conversations';

const server = await setUpTestServer();

async function setUpTeam() {
  const people = await createTeamWithRoles(server);
  const teamId = people.team.id;
  const conversationId = await getTeamConversationId(server.database, teamId);
  const { id } = people.member;
  return {
    ...people,
    conversationId,
    params: { teamId, conversationId, memberId: id, userId: id },
  };
}

async function addNewMember({ team, owner }, role) {
  const user = await server.createUser();
  const invite = await createInvite(server, { team, inviter: owner, email: user.email, role });
  await user.request(acceptInviteEndpoint, { params: { inviteId: invite.id } });
  return user;
}

async function fetchRolesById(user, conversationId) {
  const { members } = await fetchConversation(user, conversationId);
  return Object.fromEntries(members.map(({ id, role }) => [id, role]));
}

describe('following the team', () => {
  it('is created with the team', async () => {
    const user = await server.createUser();

    const team = await user.request(createTeamEndpoint, { body: { name: 'Studio' } });

    expect((await user.request(listConversationsEndpoint)).conversations).toMatchObject([
      { kind: 'group', name: 'Studio', teamId: team.id, members: [{ id: user.id, role: 'admin' }] },
    ]);
  });

  it("takes the team's new name", async () => {
    const { admin, member, params, conversationId } = await setUpTeam();

    await admin.request(renameTeamEndpoint, { params, body: { name: 'Lowtide' } });

    expect((await fetchConversation(member, conversationId)).name).toBe('Lowtide');
  });

  it.each(['member', 'admin'])('adds a user who joins the team as %s', async role => {
    const setup = await setUpTeam();

    const user = await addNewMember(setup, role);

    expect(await fetchRolesById(user, setup.conversationId)).toMatchObject({ [user.id]: role });
  });

  it('demotes an admin who is demoted in the team', async () => {
    const { owner, admin, params, conversationId } = await setUpTeam();

    await owner.request(changeTeamRoleEndpoint, {
      params: { ...params, memberId: admin.id },
      body: { role: 'member' },
    });

    expect(await fetchRolesById(owner, conversationId)).toMatchObject({ [admin.id]: 'member' });
  });

  it('ends the access of a user who is removed from the team', async () => {
    const { owner, member, params, conversationId } = await setUpTeam();

    await owner.request(removeTeamMemberEndpoint, { params });

    await expect(fetchConversation(member, conversationId)).rejects.toMatchObject({ status: 404 });
  });

  it("outlives the owner's account", async () => {
    const { owner, admin, member, conversationId } = await setUpTeam();

    await owner.request(deleteAccountEndpoint);

    expect(await fetchRolesById(admin, conversationId)).toEqual({
      [admin.id]: 'admin',
      [member.id]: 'member',
    });
  });

  it('notifies its members when the team is deleted', async () => {
    const { owner, member, params, conversationId } = await setUpTeam();
    const socket = await member.connectSocket();

    await owner.request(deleteTeamEndpoint, { params });

    expect(await socket.waitForEvent('conversation.updated')).toMatchObject({ conversationId });
  });

  it.each([
    ['renaming it', renameGroupEndpoint, () => ({ name: 'Mine' })],
    ['adding a member', addGroupMembersEndpoint, ({ member }) => ({ memberIds: [member.id] })],
    ['removing a member', removeGroupMemberEndpoint],
    ['promoting a member', addGroupAdminEndpoint],
  ])('forbids %s through the group routes', async (_description, endpoint, buildBody) => {
    const setup = await setUpTeam();

    const request = setup.owner.request(endpoint, {
      params: setup.params,
      body: buildBody?.(setup),
    });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('leaving and rejoining', () => {
  it('promotes no one when the last admin leaves', async () => {
    const { owner, admin, member, conversationId } = await setUpTeam();

    for (const user of [owner, admin]) await leaveGroup(user, conversationId);

    expect(await fetchRolesById(member, conversationId)).toEqual({ [member.id]: 'member' });
  });

  it('restores the role of an admin who rejoins after everyone has left', async () => {
    const { owner, admin, member, params, conversationId } = await setUpTeam();
    for (const user of [owner, admin, member]) await leaveGroup(user, conversationId);

    const conversation = await admin.request(joinTeamConversationEndpoint, { params });

    expect(conversation).toMatchObject({ id: conversationId, members: [{ role: 'admin' }] });
  });

  it('returns group_full to a team member who is beyond the limit', async () => {
    const setup = await setUpTeam();
    const createdAt = server.clock.now();
    const rows = Array(GROUP_MAX_MEMBER_COUNT - 3).fill({ createdAt });
    const userIds = (await server.database.insert(users).values(rows).returning()).map(
      ({ id }) => id,
    );
    await insertMemberships(server.database, setup.conversationId, userIds, createdAt);
    const user = await addNewMember(setup);

    const request = user.request(joinTeamConversationEndpoint, { params: setup.params });

    await expect(request).rejects.toMatchObject({ code: 'group_full' });
  });
});
