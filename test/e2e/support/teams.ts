import {
  acceptInviteEndpoint,
  changeTeamRoleEndpoint,
  createInviteEndpoint,
  createTeamEndpoint,
} from '@wardroom/contracts/teams';

/** Creates a team over REST from users of `createUser`, and returns it. */
export async function createTeam({ owner, admins = [], members = [], name = 'Test Team' }) {
  const team = await owner.request(createTeamEndpoint, { body: { name } });
  for (const user of [...admins, ...members]) {
    const invite = await owner.request(createInviteEndpoint, {
      params: { teamId: team.id },
      body: { email: user.email },
    });
    await user.request(acceptInviteEndpoint, { params: { inviteId: invite.id } });
  }
  for (const admin of admins) {
    await owner.request(changeTeamRoleEndpoint, {
      params: { teamId: team.id, memberId: admin.id },
      body: { role: 'admin' },
    });
  }
  return team;
}
