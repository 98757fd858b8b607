import type { PublicProfile } from '@wardroom/contracts/common';
import type { OwnershipTransfer } from '@wardroom/contracts/teams';
import { and, desc, eq, ne } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import type { TeamsContext } from './context';
import { setTeamOwner } from './members';
import { teamMembers, teams, type TeamRow } from './tables';
import { deleteTeamRows, listTeams } from './teams';

/** The longest-standing admin, else the longest-standing member. */
async function findNextOwner(executor: Executor, teamId: string): Promise<PublicProfile | null> {
  const [successor] = await executor
    .select(publicProfileColumns)
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(and(eq(teamMembers.teamId, teamId), ne(teamMembers.role, 'owner')))
    .orderBy(desc(eq(teamMembers.role, 'admin')), teamMembers.joinedAt, teamMembers.userId)
    .limit(1);
  return successor ?? null;
}

export async function listOwnershipTransfers(
  executor: Executor,
  ownerId: string,
): Promise<OwnershipTransfer[]> {
  const transfers: OwnershipTransfer[] = [];
  for (const team of await listTeams(executor, ownerId, eq(teams.ownerId, ownerId))) {
    const successor = await findNextOwner(executor, team.id);
    transfers.push({ teamId: team.id, teamName: team.name, successor });
  }
  return transfers;
}

/** Runs when the owner's account is deleted. */
export async function transferOrDeleteTeam(
  context: TeamsContext,
  transaction: Executor,
  { id: teamId, ownerId }: TeamRow,
): Promise<void> {
  const change = { teamId, actorId: ownerId };
  const successor = await findNextOwner(transaction, teamId);
  if (successor) await setTeamOwner(context, transaction, { ...change, userId: successor.id });
  else await deleteTeamRows(context, transaction, change);
  await recordAuditEvent(transaction, {
    action: successor ? 'team.transferred' : 'team.deleted',
    actorId: ownerId,
    subjectId: successor?.id,
    teamId,
    createdAt: context.clock.now(),
  });
}
