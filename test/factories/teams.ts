import { createInviteEndpoint } from '@wardroom/contracts/teams';
import { createTeamConversation } from '@wardroom/server/domains/chat/team-conversations';
import { teamMembers, teams } from '@wardroom/server/domains/teams/tables';

/** Inserts a team and returns its row. Users join in the order given, 1 ms apart. */
export async function createTeam(server, { owner, admins = [], members = [], name = 'Test Team' }) {
  const roles = [
    { userId: owner.id, role: 'owner' },
    ...admins.map(user => ({ userId: user.id, role: 'admin' })),
    ...members.map(user => ({ userId: user.id, role: 'member' })),
  ];
  const createdAtMs = server.clock.now().getTime() - roles.length;
  const [team] = await server.database
    .insert(teams)
    .values({ name, ownerId: owner.id, createdAt: new Date(createdAtMs) })
    .returning();
  await server.database.insert(teamMembers).values(
    roles.map((role, index) => ({
      ...role,
      teamId: team.id,
      joinedAt: new Date(createdAtMs + index),
    })),
  );
  await createTeamConversation(server.database, team.id);
  return team;
}

export function getInviteToken(mail) {
  return mail.text.match(/\/invites\/([\w-]+)/)[1];
}

/** Sends an invite over REST, and returns it with the `token` from its e-mail. */
export async function createInvite(server, { team, inviter, email, role }) {
  const invite = await inviter.request(createInviteEndpoint, {
    params: { teamId: team.id },
    body: { email, role },
  });
  return { ...invite, token: getInviteToken(server.mailbox.getLastMail(invite.email)) };
}

/** A team with a new user in each role, and a new user outside it. */
export async function createTeamWithRoles(server) {
  const [owner, admin, member, nonMember] = await Promise.all(
    ['Olive Owner', 'Adam Admin', 'Mia Member', 'Noah Nonmember'].map(displayName =>
      server.createUser({ displayName }),
    ),
  );
  const team = await createTeam(server, { owner, admins: [admin], members: [member] });
  return { team, owner, admin, member, nonMember };
}
