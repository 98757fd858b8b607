import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { teamMembers, teams } from '../teams/tables';
import { deleteLink } from './links/remove-link';
import { computerActions, computers } from './tables';

/** A deleted user's actions stay in the team's activity, where they name only the blank account. */
export function createComputersUserData({ database, clock }: ServerContext): UserDataHandler {
  return {
    async detachUser(transaction, userId) {
      // The locks keep a team from passing to this user between here and the teams handler.
      const userTeams = await transaction
        .select({ teamId: teams.id, ownerId: teams.ownerId })
        .from(teams)
        .innerJoin(teamMembers, eq(teamMembers.teamId, teams.id))
        .where(eq(teamMembers.userId, userId))
        .orderBy(teams.id)
        .for('no key update', { of: teams });
      for (const { teamId, ownerId } of userTeams) {
        if (ownerId === userId) await deleteLink(transaction, { teamId, userId }, clock.now());
      }
    },

    async exportUser(userId) {
      const actions = await database
        .select({
          teamId: computers.teamId,
          computerName: computers.name,
          kind: computerActions.kind,
          outcome: computerActions.outcome,
          startedAt: computerActions.startedAt,
        })
        .from(computerActions)
        .innerJoin(computers, eq(computers.id, computerActions.computerId))
        .where(eq(computerActions.actorId, userId))
        .orderBy(computerActions.startedAt);
      return [{ path: 'computer-actions.json', json: actions }];
    },
  };
}
