import {
  TEAM_MANAGER_ROLES,
  type AssignableRole,
  type TeamMemberParams,
  type TeamRole,
} from '@wardroom/contracts/teams';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent, type AuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { notifyMembershipChanged, notifyTeamUpdated } from './events';
import { revokeTeamInvites } from './invites/pending-invites';
import { lockTeam, matchTeamMember, requireTeamRole } from './membership';
import { invites, teamMembers, teams } from './tables';

const NON_OWNER_ROLES: AssignableRole[] = ['admin', 'member'];

interface MemberChange extends TeamMemberParams {
  actorId: string;
  actorRoles: readonly TeamRole[];
  action: AuditEvent['action'];
}

/** The previous owner becomes an admin. Requires the team's lock. */
export async function setTeamOwner(
  transaction: Executor,
  teamId: string,
  ownerId: string,
): Promise<void> {
  await transaction
    .update(teamMembers)
    .set({ role: 'admin' })
    .where(and(eq(teamMembers.teamId, teamId), eq(teamMembers.role, 'owner')));
  await transaction
    .update(teamMembers)
    .set({ role: 'owner' })
    .where(matchTeamMember(teamId, ownerId));
  await transaction.update(teams).set({ ownerId }).where(eq(teams.id, teamId));
  await notifyTeamUpdated(transaction, teamId);
}

/**
 * Also revokes the member's invites, with which they could rejoin under another address. Requires
 * the team's lock.
 */
export async function deleteMembership(
  transaction: Executor,
  teamId: string,
  memberId: string,
): Promise<void> {
  await revokeTeamInvites(transaction, teamId, eq(invites.inviterId, memberId));
  await notifyMembershipChanged(transaction, teamId);
  await transaction.delete(teamMembers).where(matchTeamMember(teamId, memberId));
}

/** Runs `applyChange` under the team's lock. The member is neither the actor nor the owner. */
function runMemberChange(
  { database, clock }: ServerContext,
  { teamId, memberId, actorId, actorRoles, action }: MemberChange,
  applyChange: (transaction: Executor, teamId: string, memberId: string) => Promise<void>,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, actorId, actorRoles);
    if (memberId === actorId) throw new AppError('forbidden', 'memberId is the caller');
    await requireTeamRole(transaction, teamId, memberId, NON_OWNER_ROLES);
    await applyChange(transaction, teamId, memberId);
    await recordAuditEvent(transaction, {
      action,
      actorId,
      subjectId: memberId,
      teamId,
      createdAt: clock.now(),
    });
  });
}

export function changeTeamRole(
  context: ServerContext,
  actorId: string,
  params: TeamMemberParams,
  role: AssignableRole,
): Promise<void> {
  const action = role === 'admin' ? 'team_member.promoted' : 'team_member.demoted';
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: TEAM_MANAGER_ROLES, action },
    async (transaction, teamId, memberId) => {
      await transaction.update(teamMembers).set({ role }).where(matchTeamMember(teamId, memberId));
      await notifyTeamUpdated(transaction, teamId);
    },
  );
}

export function removeTeamMember(
  context: ServerContext,
  actorId: string,
  params: TeamMemberParams,
): Promise<void> {
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: ['owner'], action: 'team_member.removed' },
    deleteMembership,
  );
}

export function transferTeam(
  context: ServerContext,
  actorId: string,
  params: TeamMemberParams,
): Promise<void> {
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: ['owner'], action: 'team.transferred' },
    setTeamOwner,
  );
}

export async function leaveTeam(
  { database, clock }: ServerContext,
  userId: string,
  teamId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, userId, NON_OWNER_ROLES);
    await deleteMembership(transaction, teamId, userId);
    await recordAuditEvent(transaction, {
      action: 'team.left',
      actorId: userId,
      teamId,
      createdAt: clock.now(),
    });
  });
}
