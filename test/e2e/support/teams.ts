import {
  acceptInviteEndpoint,
  changeTeamRoleEndpoint,
  createInviteEndpoint,
  createTeamEndpoint,
} from '@wardroom/contracts/teams';
import { getInviteToken } from '../../factories/teams';
import { getLastMail, getStackUrls } from './stack';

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

/** Invites `email`, and resolves to the link in the invite's e-mail. */
export async function createInviteLink({ team, inviter, email }) {
  await inviter.request(createInviteEndpoint, { params: { teamId: team.id }, body: { email } });
  // The e-mail's own origin lacks the port, which the test stack learns only after it has started.
  return `${getStackUrls().serverUrl}/invites/${getInviteToken(await getLastMail(email))}`;
}
