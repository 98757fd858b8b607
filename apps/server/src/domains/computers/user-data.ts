import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { computerActions, computers } from './tables';

/** A deleted user's actions stay in the team's activity, where they name only the blank account. */
export function createComputersUserDataHandler({ database }: ServerContext): UserDataHandler {
  return {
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
