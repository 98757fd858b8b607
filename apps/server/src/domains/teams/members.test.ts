import {
  changeTeamRoleEndpoint,
  getTeamEndpoint,
  leaveTeamEndpoint,
  removeTeamMemberEndpoint,
  transferTeamEndpoint,
} from '@wardroom/contracts/teams';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createInvite, createTeamWithRoles } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { auditEvents } from '../../infrastructure/audit/tables';

const server = await setUpTestServer();

const getParams = (team, member) => ({ teamId: team.id, memberId: member.id });
const getTeam = (caller, team) => caller.request(getTeamEndpoint, { params: { teamId: team.id } });
const leaveTeam = (caller, team) =>
  caller.request(leaveTeamEndpoint, { params: { teamId: team.id } });
const changeRole = (caller, team, member, role) =>
  caller.request(changeTeamRoleEndpoint, { params: getParams(team, member), body: { role } });
const removeMember = (caller, team, member) =>
  caller.request(removeTeamMemberEndpoint, { params: getParams(team, member) });
const transferTeam = (caller, team, member) =>
  caller.request(transferTeamEndpoint, { params: getParams(team, member) });

describe('changing a role', () => {
  it('allows an admin to promote a member', async () => {
    const { team, admin, member } = await createTeamWithRoles(server);

    await changeRole(admin, team, member, 'admin');

    expect(await getTeam(member, team)).toMatchObject({ role: 'admin' });
  });

  it("applies a demotion to the admin's next request", async () => {
    const { team, owner, admin, member } = await createTeamWithRoles(server);

    await changeRole(owner, team, admin, 'member');

    await expect(changeRole(admin, team, member, 'admin')).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    { caller: 'member', target: 'admin', status: 403 },
    { caller: 'admin', target: 'owner', status: 403 },
    { caller: 'admin', target: 'admin', status: 403 },
    { caller: 'owner', target: 'nonMember', status: 404 },
    { caller: 'nonMember', target: 'admin', status: 404 },
  ])('returns $status when the $caller demotes the $target', async ({ caller, target, status }) => {
    const { team, ...users } = await createTeamWithRoles(server);

    const change = changeRole(users[caller], team, users[target], 'member');

    await expect(change).rejects.toMatchObject({ status });
  });

  it('cannot assign the owner role', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    await expect(changeRole(owner, team, member, 'owner')).rejects.toMatchObject({ status: 400 });
  });

  it('is recorded in the audit log', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    await changeRole(owner, team, member, 'admin');

    const events = await server.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.teamId, team.id));
    expect(events).toMatchObject([
      { action: 'team_member.promoted', actorId: owner.id, subjectId: member.id },
    ]);
  });
});

describe('removing a member', () => {
  it("ends the member's access at once", async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    await removeMember(owner, team, member);

    await expect(getTeam(member, team)).rejects.toMatchObject({ status: 404 });
  });

  it('succeeds when it is repeated', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);
    await removeMember(owner, team, member);

    await expect(removeMember(owner, team, member)).resolves.toBeUndefined();
  });

  it('sends team.updated to the removed member', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);
    const socket = await member.connectSocket();

    await removeMember(owner, team, member);

    expect(await socket.waitForEvent('team.updated')).toMatchObject({ teamId: team.id });
  });

  it('revokes the invites that the member sent', async () => {
    const { team, owner, admin } = await createTeamWithRoles(server);
    await createInvite(server, { team, inviter: admin, email: 'from-admin@example.com' });
    await createInvite(server, { team, inviter: owner, email: 'from-owner@example.com' });

    await removeMember(owner, team, admin);

    expect((await getTeam(owner, team)).invites).toMatchObject([
      { email: 'from-owner@example.com' },
    ]);
  });

  it('is forbidden to an admin', async () => {
    const { team, admin, member } = await createTeamWithRoles(server);

    await expect(removeMember(admin, team, member)).rejects.toMatchObject({ status: 403 });
  });

  it('cannot remove the owner', async () => {
    const { team, owner } = await createTeamWithRoles(server);

    await expect(removeMember(owner, team, owner)).rejects.toMatchObject({ status: 403 });
  });
});

describe('leaving', () => {
  it.each(['admin', 'member'])('is allowed for the %s', async role => {
    const { team, owner, ...users } = await createTeamWithRoles(server);

    await leaveTeam(users[role], team);

    expect(await getTeam(owner, team)).toMatchObject({ memberCount: 2 });
  });

  it('is forbidden to the owner', async () => {
    const { team, owner } = await createTeamWithRoles(server);

    await expect(leaveTeam(owner, team)).rejects.toMatchObject({ status: 403 });
  });
});

describe('transferring ownership', () => {
  it('makes the member the owner, and the previous owner an admin', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    await transferTeam(owner, team, member);

    expect(await getTeam(member, team)).toMatchObject({ role: 'owner' });
    expect(await getTeam(owner, team)).toMatchObject({ role: 'admin' });
  });

  it('is forbidden to an admin', async () => {
    const { team, admin } = await createTeamWithRoles(server);

    await expect(transferTeam(admin, team, admin)).rejects.toMatchObject({ status: 403 });
  });

  it('allows one of two concurrent transfers', async () => {
    const { team, owner, admin, member } = await createTeamWithRoles(server);

    const results = await Promise.allSettled([
      transferTeam(owner, team, admin),
      transferTeam(owner, team, member),
    ]);

    expect(results.filter(result => result.reason)).toMatchObject([{ reason: { status: 403 } }]);
  });
});
