import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  changeTeamRoleEndpoint,
  getTeamEndpoint,
  listTeamsEndpoint,
  listOwnershipTransfersEndpoint,
} from '@wardroom/contracts/teams';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { collectBroadcastEvents } from '../../../../../test/factories/discovery';
import { createInvite, createTeam, createTeamWithRoles } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { invites, teams } from './tables';
import { createTeamsUserDataHandler } from './user-data';

const server = await setUpTestServer();

const createUsers = count => Promise.all(Array.from({ length: count }, () => server.createUser()));

describe('deleting an account', () => {
  it('transfers a team to its longest-standing admin, before an earlier member', async () => {
    const [owner, member, firstAdmin, secondAdmin] = await createUsers(4);
    const team = await createTeam(server, { owner, members: [member, firstAdmin, secondAdmin] });
    for (const { id: memberId } of [secondAdmin, firstAdmin]) {
      const params = { teamId: team.id, memberId };
      await owner.request(changeTeamRoleEndpoint, { params, body: { role: 'admin' } });
    }

    await owner.request(deleteAccountEndpoint);

    expect(await firstAdmin.request(listTeamsEndpoint)).toMatchObject([
      { role: 'owner', memberCount: 3 },
    ]);
  });

  it('transfers a team without admins to its longest-standing member', async () => {
    const [owner, firstMember, secondMember] = await createUsers(3);
    await createTeam(server, { owner, members: [firstMember, secondMember] });

    await owner.request(deleteAccountEndpoint);

    expect(await firstMember.request(listTeamsEndpoint)).toMatchObject([{ role: 'owner' }]);
  });

  it('leaves an owner when the owner and the successor delete their accounts concurrently', async () => {
    const { owner, admin, member } = await createTeamWithRoles(server);

    await Promise.all([owner.request(deleteAccountEndpoint), admin.request(deleteAccountEndpoint)]);

    expect(await member.request(listTeamsEndpoint)).toMatchObject([
      { role: 'owner', memberCount: 1 },
    ]);
  });

  it('deletes a team with no other member', async () => {
    const owner = await server.createUser();
    const team = await createTeam(server, { owner });

    await owner.request(deleteAccountEndpoint);

    expect(await server.database.$count(teams, eq(teams.id, team.id))).toBe(0);
  });

  it('removes a member from the team', async () => {
    const { team, owner, admin, member } = await createTeamWithRoles(server);

    await member.request(deleteAccountEndpoint);

    const { members } = await owner.request(getTeamEndpoint, { params: { teamId: team.id } });
    expect(members).toMatchObject([{ id: owner.id }, { id: admin.id }]);
  });

  it('sends team.updated to a team that had invited the user', async () => {
    const { team, admin, nonMember } = await createTeamWithRoles(server);
    await createInvite(server, { team, inviter: admin, email: nonMember.email });

    const events = await collectBroadcastEvents(server, admin, () =>
      nonMember.request(deleteAccountEndpoint),
    );

    expect(events).toContainEqual({ type: 'team.updated', teamId: team.id });
  });

  it.each(['inviter', 'recipient'])(
    'deletes the invites of which the user is the %s',
    async party => {
      const { team, admin: inviter, nonMember: recipient } = await createTeamWithRoles(server);
      await createInvite(server, { team, inviter, email: recipient.email });

      await { inviter, recipient }[party].request(deleteAccountEndpoint);

      expect(await server.database.$count(invites, eq(invites.teamId, team.id))).toBe(0);
    },
  );
});

it('returns the next owner of each team that the caller owns', async () => {
  const { team, owner, admin, member } = await createTeamWithRoles(server);
  await createTeam(server, { owner: member, admins: [owner] });
  const singleMemberTeam = await createTeam(server, { owner });

  expect(await owner.request(listOwnershipTransfersEndpoint)).toMatchObject([
    { teamId: team.id, successor: { id: admin.id, displayName: admin.displayName } },
    { teamId: singleMemberTeam.id, successor: null },
  ]);
});

it("exports the user's teams and sent invites", async () => {
  const { team, admin } = await createTeamWithRoles(server);
  await createInvite(server, { team, inviter: admin, email: 'jonas@example.com' });

  const [{ json }] = await createTeamsUserDataHandler(server.context).exportUser(admin.id);

  expect(json).toEqual({
    teams: [{ id: team.id, name: team.name, role: 'admin', memberCount: 3 }],
    sentInvites: [
      {
        teamId: team.id,
        email: 'jonas@example.com',
        role: 'member',
        state: 'pending',
        expiresAt: expect.any(Date),
      },
    ],
  });
});
