import {
  TEAM_MANAGER_ROLES,
  type AssignableRole,
  type TeamMemberParams,
  type TeamRole,
} from '@wardroom/contracts/teams';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent, type AuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import type { TeamsContext } from './context';
import { publishTeamChange } from './events';
import { revokeTeamInvites } from './invites/pending-invites';
import { lockTeam, matchTeamMember, requireTeamRole } from './membership';
import { invites, teamMembers, teams } from './tables';

const NON_OWNER_ROLES: AssignableRole[] = ['admin', 'member'];

interface MemberChange {
  teamId: string;
  actorId: string;
  userId: string;
  isAccountDeleted?: boolean;
}

interface MemberRequest extends TeamMemberParams {
  actorId: string;
  actorRoles: readonly TeamRole[];
  action: AuditEvent['action'];
  newRole?: AssignableRole;
}

async function setTeamRole(
  context: TeamsContext,
  transaction: Executor,
  change: MemberChange,
  role: TeamRole,
): Promise<void> {
  const { teamId, userId } = change;
  await transaction.update(teamMembers).set({ role }).where(matchTeamMember(teamId, userId));
  // With a pending admin invite, a demoted admin could regain the role under another address.
  const isOwnInvite = and(eq(invites.teamId, teamId), eq(invites.inviterId, userId));
  if (role === 'member') await transaction.update(invites).set({ role }).where(isOwnInvite);
  await publishTeamChange(context, transaction, { ...change, type: 'role_changed' });
}

/** The actor is the previous owner, and becomes an admin. Requires the team's lock. */
export async function setTeamOwner(
  context: TeamsContext,
  transaction: Executor,
  change: MemberChange,
): Promise<void> {
  const { teamId, actorId, userId } = change;
  await transaction.update(teams).set({ ownerId: userId }).where(eq(teams.id, teamId));
  await setTeamRole(context, transaction, { ...change, userId: actorId }, 'admin');
  await setTeamRole(context, transaction, change, 'owner');
}

/**
 * Also revokes the member's invites, with which they could rejoin under another address. Requires
 * the team's lock.
 */
export async function deleteMembership(
  context: TeamsContext,
  transaction: Executor,
  change: MemberChange,
): Promise<void> {
  const { teamId, userId } = change;
  await revokeTeamInvites(transaction, teamId, eq(invites.inviterId, userId));
  const { rowCount } = await transaction.delete(teamMembers).where(matchTeamMember(teamId, userId));
  if (rowCount) await publishTeamChange(context, transaction, { ...change, type: 'member_left' });
}

/** Runs `applyChange` under the team's lock. The member is neither the actor nor the owner. */
function runMemberChange(
  { database, clock }: TeamsContext,
  { teamId, memberId, actorId, actorRoles, action, newRole }: MemberRequest,
  applyChange: (transaction: Executor, change: MemberChange) => Promise<void>,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, actorId, actorRoles);
    if (memberId === actorId) throw new AppError('forbidden', `memberId ${memberId} is the caller`);
    const isMember = (await transaction.$count(teamMembers, matchTeamMember(teamId, memberId))) > 0;
    if (!isMember && action === 'team_member.removed') return;
    if ((await requireTeamRole(transaction, teamId, memberId, NON_OWNER_ROLES)) === newRole) return;
    await applyChange(transaction, { teamId, actorId, userId: memberId });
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
  context: TeamsContext,
  actorId: string,
  params: TeamMemberParams,
  role: AssignableRole,
): Promise<void> {
  const action = role === 'admin' ? 'team_member.promoted' : 'team_member.demoted';
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: TEAM_MANAGER_ROLES, action, newRole: role },
    (transaction, change) => setTeamRole(context, transaction, change, role),
  );
}

export function removeTeamMember(
  context: TeamsContext,
  actorId: string,
  params: TeamMemberParams,
): Promise<void> {
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: ['owner'], action: 'team_member.removed' },
    (transaction, change) => deleteMembership(context, transaction, change),
  );
}

export function transferTeam(
  context: TeamsContext,
  actorId: string,
  params: TeamMemberParams,
): Promise<void> {
  return runMemberChange(
    context,
    { ...params, actorId, actorRoles: ['owner'], action: 'team.transferred' },
    (transaction, change) => setTeamOwner(context, transaction, change),
  );
}

export function leaveTeam(context: TeamsContext, userId: string, teamId: string): Promise<void> {
  return context.database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, userId, NON_OWNER_ROLES);
    await deleteMembership(context, transaction, { teamId, actorId: userId, userId });
    await recordAuditEvent(transaction, {
      action: 'team.left',
      actorId: userId,
      teamId,
      createdAt: context.clock.now(),
    });
  });
}
