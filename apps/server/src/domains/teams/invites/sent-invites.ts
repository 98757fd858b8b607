import { DAY_MS } from '@wardroom/contracts/common';
import {
  INVITE_LIFETIME_MS,
  INVITES_PER_DAY,
  TEAM_MANAGER_ROLES,
  type NewInvite,
  type TeamInvite,
} from '@wardroom/contracts/teams';
import { and, eq } from 'drizzle-orm';
import { getAccount } from '../../account/profile';
import { users } from '../../account/tables';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { generateToken, hashToken } from '../../../infrastructure/encryption/tokens';
import { sendRateLimitedMail } from '../../../infrastructure/mail/rate-limited-mail';
import { enforceRateLimit, type RateLimit } from '../../../infrastructure/rate-limits/rate-limits';
import type { TeamsContext } from '../context';
import { notifyInviteRecipients, notifyTeamUpdated } from '../events';
import { lockTeam, requireTeamRole } from '../membership';
import { invites, teamMembers } from '../tables';
import { getTeam } from '../teams';
import { renderInviteMail } from './invite-mail';
import { revokeTeamInvites, toTeamInvite } from './pending-invites';

interface InviteFields extends NewInvite {
  teamId: string;
  inviterId: string;
}

async function validateInvite(
  executor: Executor,
  { teamId, inviterId, email }: InviteFields,
): Promise<void> {
  await requireTeamRole(executor, teamId, inviterId, TEAM_MANAGER_ROLES);
  const [member] = await executor
    .select({ id: users.id })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(and(eq(teamMembers.teamId, teamId), eq(users.email, email)));
  if (member)
    throw new AppError('already_team_member', `email belongs to a member of team ${teamId}`);
}

function getInviteLimit(inviterId: string): RateLimit {
  return {
    key: `invites:${inviterId}`,
    maxCount: INVITES_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'invite_limit_reached',
  };
}

function storeInvite(
  { database, clock }: ServerContext,
  fields: InviteFields,
  token: string,
): Promise<TeamInvite> {
  const { teamId, inviterId, email } = fields;
  return database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    // The team may have changed while the mail was being sent.
    await validateInvite(transaction, fields);
    await revokeTeamInvites(transaction, teamId, eq(invites.email, email));
    const expiresAt = addMilliseconds(clock.now(), INVITE_LIFETIME_MS);
    const invite = await transaction
      .insert(invites)
      .values({ ...fields, tokenHash: hashToken(token), expiresAt })
      .returning()
      .then(getFirstRow);
    await notifyTeamUpdated(transaction, teamId);
    await notifyInviteRecipients(transaction, [email]);
    await recordAuditEvent(transaction, {
      action: 'invite.created',
      actorId: inviterId,
      subjectId: invite.id,
      teamId,
      createdAt: clock.now(),
    });
    return toTeamInvite(invite);
  });
}

/** Sends nothing to a user who has blocked the inviter. The quota does not reveal the block. */
async function sendInviteMail(
  context: TeamsContext,
  { teamId, inviterId, email }: InviteFields,
  token: string,
): Promise<void> {
  const { database, config, clock, listBlockedIds } = context;
  const limit = getInviteLimit(inviterId);
  const blockedIds = await listBlockedIds(database, email);
  if (blockedIds.includes(inviterId)) return enforceRateLimit(database, limit, clock.now());

  const team = await getTeam(database, inviterId, teamId);
  const inviter = await getAccount(database, inviterId);
  const mail = await renderInviteMail({
    email,
    teamName: team.name,
    inviterName: inviter.displayName,
    url: `${config.PUBLIC_URL}/invites/${token}`,
  });
  await sendRateLimitedMail(context, limit, mail);
}

export async function createInvite(
  context: TeamsContext,
  fields: InviteFields,
): Promise<TeamInvite> {
  await validateInvite(context.database, fields);
  const token = generateToken();
  await sendInviteMail(context, fields, token);
  // Stored last, so that a failed mail leaves the earlier invite valid.
  return storeInvite(context, fields, token);
}

export async function revokeInvite(
  { database, clock }: ServerContext,
  actorId: string,
  { teamId, inviteId }: { teamId: string; inviteId: string },
): Promise<void> {
  await database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, actorId, TEAM_MANAGER_ROLES);
    const isRevoked = and(
      eq(invites.id, inviteId),
      eq(invites.teamId, teamId),
      eq(invites.state, 'revoked'),
    );
    if ((await transaction.$count(invites, isRevoked)) > 0) return;
    const revokedCount = await revokeTeamInvites(transaction, teamId, eq(invites.id, inviteId));
    if (revokedCount === 0)
      throw new AppError('invite_invalid', `invite ${inviteId} is not pending`);
    await notifyTeamUpdated(transaction, teamId);
    await recordAuditEvent(transaction, {
      action: 'invite.revoked',
      actorId,
      subjectId: inviteId,
      teamId,
      createdAt: clock.now(),
    });
  });
}
