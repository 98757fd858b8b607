import { DAY_MS } from '@wardroom/contracts/common';
import type { TeamRole } from '@wardroom/contracts/teams';
import { addMilliseconds } from '@wardroom/server/infrastructure/clock';
import type { ServerContext } from '@wardroom/server/domains/context';
import { generateToken, hashToken } from '@wardroom/server/infrastructure/encryption/tokens';
import type { RunningServer } from '@wardroom/server/server';
import { createTeamConversation } from '@wardroom/server/domains/chat/team-conversations';
import { invites, teamMembers, teams } from '@wardroom/server/domains/teams/tables';
import { TEST_LOGINS } from '../test-logins';
import type { SeedUsers } from './users';

// An id selects its avatar's tone.
export const NORTHLIGHT_TEAM_ID = 'b0000000-0000-4000-8000-000000000002';
const FILM_CLUB_TEAM_ID = 'b0000000-0000-4000-8000-000000000003';
const SOUND_TEAM_ID = 'b0000000-0000-4000-8000-000000000004';

interface SeedTeam {
  id: string;
  name: string;
  ownerId: string;
  ageDays: number;
  /** They join in this order, one day apart. */
  members: { id: string; role: TeamRole }[];
}

async function insertTeam(
  { database, clock }: ServerContext,
  { ageDays, members, ...team }: SeedTeam,
): Promise<void> {
  const createdAt = addMilliseconds(clock.now(), -ageDays * DAY_MS);
  await database.insert(teams).values({ ...team, createdAt });
  await database.insert(teamMembers).values(
    members.map((member, index) => ({
      teamId: team.id,
      userId: member.id,
      role: member.role,
      joinedAt: addMilliseconds(createdAt, index * DAY_MS),
    })),
  );
  await createTeamConversation(database, team.id);
}

async function insertInvite(
  { database, clock }: ServerContext,
  invite: { teamId: string; inviterId: string; email: string },
): Promise<void> {
  await database.insert(invites).values({
    ...invite,
    tokenHash: hashToken(generateToken()),
    expiresAt: addMilliseconds(clock.now(), 5 * DAY_MS),
  });
}

export async function seedTeams(
  { context }: RunningServer,
  { maya, jonas }: SeedUsers,
): Promise<void> {
  await insertTeam(context, {
    id: NORTHLIGHT_TEAM_ID,
    name: 'Northlight Studio',
    ownerId: maya.id,
    ageDays: 120,
    members: Object.values(TEST_LOGINS),
  });
  await insertInvite(context, {
    teamId: NORTHLIGHT_TEAM_ID,
    inviterId: maya.id,
    email: jonas.email,
  });
  await insertTeam(context, {
    id: FILM_CLUB_TEAM_ID,
    name: 'Sunday Film Club',
    ownerId: maya.id,
    ageDays: 20,
    members: [
      { id: maya.id, role: 'owner' },
      { id: jonas.id, role: 'member' },
    ],
  });
  await insertTeam(context, {
    id: SOUND_TEAM_ID,
    name: 'Lowtide Sound',
    ownerId: jonas.id,
    ageDays: 6,
    members: [{ id: jonas.id, role: 'owner' }],
  });
  await insertInvite(context, { teamId: SOUND_TEAM_ID, inviterId: jonas.id, email: maya.email });
}
