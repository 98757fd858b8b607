import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Executor } from '../../infrastructure/database/connection';
import type { UserDataHandler } from '../domain-module';
import type { TeamsContext } from './context';
import { notifyTeamUpdated } from './events';
import { deleteMembership } from './members';
import { transferOrDeleteTeam } from './ownership-transfers';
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

export function createTeamsUserDataHandler(context: TeamsContext): UserDataHandler {
  const { database } = context;
  return {
    async notifyProfileChanged(transaction, userId) {
      for (const team of await listTeams(transaction, userId))
        await notifyTeamUpdated(transaction, team.id);
    },
    async detachUser(transaction, userId) {
      for (const team of await lockUserTeams(transaction, userId)) {
        if (team.ownerId === userId) await transferOrDeleteTeam(context, transaction, team);
        const change = { teamId: team.id, actorId: userId, userId, isAccountDeleted: true };
        await deleteMembership(context, transaction, change);
        // The team may only have invited the user.
        await notifyTeamUpdated(transaction, team.id);
      }
      await transaction.delete(invites).where(matchUserInvites(transaction, userId));
    },
    async exportUser(userId) {
      const { teamId, email, role, state, expiresAt } = invites;
      const sentInvites = await database
        .select({ teamId, email, role, state, expiresAt })
        .from(invites)
        .where(eq(invites.inviterId, userId));
      return [
        { path: 'teams.json', json: { teams: await listTeams(database, userId), sentInvites } },
      ];
    },
  };
}
