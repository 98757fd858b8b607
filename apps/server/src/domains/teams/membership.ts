import { TEAM_ROLES, type TeamRole } from '@wardroom/contracts/teams';
import { and, eq, type SQL } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { teamMembers, teams } from './tables';

export function matchTeamMember(teamId: string, userId: string): SQL | undefined {
  return and(eq(teamMembers.teamId, teamId), eq(teamMembers.userId, userId));
}

/** Throws `not_found` for a user outside the team, and `forbidden` for a role that is not allowed. */
export async function requireTeamRole(
  executor: Executor,
  teamId: string,
  userId: string,
  allowedRoles: readonly TeamRole[] = TEAM_ROLES,
): Promise<TeamRole> {
  const [member] = await executor
    .select({ role: teamMembers.role })
    .from(teamMembers)
    .where(matchTeamMember(teamId, userId));
  if (!member) throw new AppError('not_found', `user ${userId} is not in team ${teamId}`);
  if (!allowedRoles.includes(member.role)) {
    throw new AppError(
      'forbidden',
      `user ${userId} has role ${member.role}, expected ${allowedRoles.join(' or ')}`,
    );
  }
  return member.role;
}

export async function listTeamMemberIds(executor: Executor, teamId: string): Promise<string[]> {
  const members = await executor
    .select({ userId: teamMembers.userId })
    .from(teamMembers)
    .where(eq(teamMembers.teamId, teamId));
  return members.map(member => member.userId);
}

/** Serialises changes to a team's members and invites. Call it before reading any role. */
export async function lockTeam(transaction: Executor, teamId: string): Promise<void> {
  await transaction
    .select({ id: teams.id })
    .from(teams)
    .where(eq(teams.id, teamId))
    .for('no key update');
}
