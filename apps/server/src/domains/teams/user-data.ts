import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { UserDataHandler } from '../domain-module';
import { notifyTeamUpdated } from './events';
import { deleteMembership } from './members';
import { transferOrDeleteTeam } from './successions';
import { invites, teamMembers, teams, type TeamRow } from './tables';
import { listTeams } from './teams';

/** Matches the invites from and to the user, whose `users.email` must still be set. */
function matchUserInvites(executor: Executor, userId: string): SQL | undefined {
  const email = executor.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return or(eq(invites.inviterId, userId), eq(invites.email, email));
}

/** Locks every team that the deletion of the user's account changes, in id order. */
function lockUserTeams(transaction: Executor, userId: string): Promise<TeamRow[]> {
  const joinedIds = transaction
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  const inviteTeamIds = transaction
    .select({ id: invites.teamId })
    .from(invites)
    .where(matchUserInvites(transaction, userId));
  return transaction
    .select()
    .from(teams)
    .where(inArray(teams.id, joinedIds.union(inviteTeamIds)))
    .orderBy(teams.id)
    .for('no key update');
}

export function createTeamsUserDataHandler({ database, clock }: ServerContext): UserDataHandler {
  return {
    async notifyProfileChanged(transaction, userId) {
      for (const team of await listTeams(transaction, userId))
        await notifyTeamUpdated(transaction, team.id);
    },
    async detachUser(transaction, userId) {
      for (const team of await lockUserTeams(transaction, userId)) {
        if (team.ownerId === userId) await transferOrDeleteTeam(transaction, team, clock.now());
        await deleteMembership(transaction, team.id, userId);
      }
      await transaction.delete(invites).where(matchUserInvites(transaction, userId));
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
