import type { PublicProfile } from '@wardroom/contracts/common';
import type { TeamSuccession } from '@wardroom/contracts/teams';
import { and, desc, eq, inArray, ne, or } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import { recordAuditEvent } from '../audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../database/connection';
import type { UserDataHandler } from '../domain-module';
import { deleteMembership, setTeamOwner } from './members';
import { invites, teamMembers, teams } from './tables';
import { deleteTeamRows, listTeams } from './teams';

/** The longest-standing admin, else the longest-standing member. */
async function findSuccessor(executor: Executor, teamId: string): Promise<PublicProfile | null> {
  const [successor] = await executor
    .select(publicProfileColumns)
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(and(eq(teamMembers.teamId, teamId), ne(teamMembers.role, 'owner')))
    .orderBy(desc(eq(teamMembers.role, 'admin')), teamMembers.joinedAt, teamMembers.userId)
    .limit(1);
  return successor ?? null;
}

export async function listTeamSuccessions(
  executor: Executor,
  ownerId: string,
): Promise<TeamSuccession[]> {
  const successions: TeamSuccession[] = [];
  for (const team of await listTeams(executor, ownerId, eq(teams.ownerId, ownerId))) {
    const successor = await findSuccessor(executor, team.id);
    successions.push({ teamId: team.id, teamName: team.name, successor });
  }
  return successions;
}

async function transferOrDeleteTeam(
  transaction: Executor,
  { id: teamId, ownerId }: typeof teams.$inferSelect,
  now: Date,
): Promise<void> {
  const successor = await findSuccessor(transaction, teamId);
  if (successor) await setTeamOwner(transaction, teamId, successor.id);
  else await deleteTeamRows(transaction, teamId);
  await recordAuditEvent(transaction, {
    action: successor ? 'team.transferred' : 'team.deleted',
    actorId: ownerId,
    subjectId: successor?.id,
    teamId,
    createdAt: now,
  });
}

async function leaveAllTeams(transaction: Executor, userId: string, now: Date): Promise<void> {
  const teamIds = transaction
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  const lockedTeams = await transaction
    .select()
    .from(teams)
    .where(inArray(teams.id, teamIds))
    .orderBy(teams.id)
    .for('no key update');
  for (const team of lockedTeams) {
    if (team.ownerId === userId) await transferOrDeleteTeam(transaction, team, now);
    await deleteMembership(transaction, team.id, userId);
  }
}

/** Deletes the invites from and to the user, whose `users.email` must still be set. */
async function deleteUserInvites(transaction: Executor, userId: string): Promise<void> {
  const email = transaction.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await transaction
    .delete(invites)
    .where(or(eq(invites.inviterId, userId), eq(invites.email, email)));
}

export function createTeamsUserData({ database, clock }: ServerContext): UserDataHandler {
  return {
    async detachUser(transaction, userId) {
      await leaveAllTeams(transaction, userId, clock.now());
      await deleteUserInvites(transaction, userId);
    },
    async exportUser(userId) {
      const { teamId, email, state, expiresAt } = invites;
      const sentInvites = await database
        .select({ teamId, email, state, expiresAt })
        .from(invites)
        .where(eq(invites.inviterId, userId));
      return [
        { path: 'teams.json', json: { teams: await listTeams(database, userId), sentInvites } },
      ];
    },
  };
}
