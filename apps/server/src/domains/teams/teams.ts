import { randomUUID } from 'node:crypto';
import {
  OWNED_TEAMS_PER_USER,
  TEAM_MANAGER_ROLES,
  TEAM_ROLES,
  type NewTeam,
  type Team,
  type TeamDetail,
  type TeamMember,
} from '@wardroom/contracts/teams';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { lockAccount } from '../account/locks';
import { publicProfileColumns, users } from '../account/tables';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { TeamsContext } from './context';
import { publishTeamChange } from './events';
import { listTeamInvites, revokeTeamInvites } from './invites/pending-invites';
import { lockTeam, requireTeamRole } from './membership';
import { teamMembers, teams } from './tables';

export function listTeams(executor: Executor, userId: string, condition?: SQL): Promise<Team[]> {
  const membership = alias(teamMembers, 'membership');
  return executor
    .select({
      id: teams.id,
      name: teams.name,
      role: membership.role,
      memberCount: executor.$count(teamMembers, eq(teamMembers.teamId, teams.id)),
    })
    .from(membership)
    .innerJoin(teams, eq(teams.id, membership.teamId))
    .where(and(eq(membership.userId, userId), condition))
    .orderBy(membership.joinedAt, teams.id);
}

export async function getTeam(executor: Executor, userId: string, teamId: string): Promise<Team> {
  const [team] = await listTeams(executor, userId, eq(teams.id, teamId));
  if (!team) throw new AppError('not_found', `user ${userId} is not in team ${teamId}`);
  return team;
}

/** Sorted by role, then by the time of joining. */
async function listTeamMembers(executor: Executor, teamId: string): Promise<TeamMember[]> {
  const members = await executor
    .select({ ...publicProfileColumns, email: users.email, role: teamMembers.role })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(eq(teamMembers.teamId, teamId))
    .orderBy(teamMembers.joinedAt, teamMembers.userId);
  return members
    .map(member => ({ ...member, email: member.email ?? '' }))
    .sort((first, second) => TEAM_ROLES.indexOf(first.role) - TEAM_ROLES.indexOf(second.role));
}

export async function getTeamDetail(
  { database, clock }: ServerContext,
  userId: string,
  teamId: string,
): Promise<TeamDetail> {
  return {
    ...(await getTeam(database, userId, teamId)),
    members: await listTeamMembers(database, teamId),
    invites: await listTeamInvites(database, teamId, clock.now()),
  };
}

async function updateTeamName(
  context: TeamsContext,
  transaction: Executor,
  { teamId, actorId, name }: { teamId: string; actorId: string; name: string },
): Promise<void> {
  await lockTeam(transaction, teamId);
  await requireTeamRole(transaction, teamId, actorId, TEAM_MANAGER_ROLES);
  const { rowCount } = await transaction
    .update(teams)
    .set({ name })
    .where(and(eq(teams.id, teamId), ne(teams.name, name)));
  if (rowCount) await publishTeamChange(context, transaction, { type: 'renamed', teamId, actorId });
}

export function renameTeam(
  context: TeamsContext,
  actorId: string,
  teamId: string,
  name: string,
): Promise<void> {
  return context.database.transaction(transaction =>
    updateTeamName(context, transaction, { teamId, actorId, name }),
  );
}

async function enforceTeamLimit(transaction: Executor, ownerId: string): Promise<void> {
  if ((await transaction.$count(teams, eq(teams.ownerId, ownerId))) <= OWNED_TEAMS_PER_USER) return;
  const message = `user ${ownerId} owns the maximum of ${OWNED_TEAMS_PER_USER} teams`;
  throw new AppError('team_limit_reached', message, { maxCount: OWNED_TEAMS_PER_USER });
}

export function createTeam(
  context: TeamsContext,
  userId: string,
  { id: teamId = randomUUID(), name }: NewTeam,
): Promise<Team> {
  return context.database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const now = context.clock.now();
    const { rowCount } = await transaction
      .insert(teams)
      .values({ id: teamId, name, ownerId: userId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      await updateTeamName(context, transaction, { teamId, actorId: userId, name });
    } else {
      await enforceTeamLimit(transaction, userId);
      await transaction
        .insert(teamMembers)
        .values({ teamId, userId, role: 'owner', joinedAt: now });
      await publishTeamChange(context, transaction, { type: 'created', teamId, actorId: userId });
    }
    return getTeam(transaction, userId, teamId);
  });
}

/** The team's members, invites, provider links and computers cascade. Requires the team's lock. */
export async function deleteTeamRows(
  context: TeamsContext,
  transaction: Executor,
  { teamId, actorId }: { teamId: string; actorId: string },
): Promise<void> {
  await revokeTeamInvites(transaction, teamId);
  await publishTeamChange(context, transaction, { type: 'deleted', teamId, actorId });
  await transaction.delete(teams).where(eq(teams.id, teamId));
}

export function deleteTeam(context: TeamsContext, userId: string, teamId: string): Promise<void> {
  return context.database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, userId, ['owner']);
    await deleteTeamRows(context, transaction, { teamId, actorId: userId });
    await recordAuditEvent(transaction, {
      action: 'team.deleted',
      actorId: userId,
      teamId,
      createdAt: context.clock.now(),
    });
  });
}
