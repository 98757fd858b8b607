import { DAY_MS } from '@wardroom/contracts/common';
import {
  INVITE_LIFETIME_MS,
  MAX_INVITES_PER_DAY,
  TEAM_MANAGER_ROLES,
  type TeamInvite,
} from '@wardroom/contracts/teams';
import { and, eq } from 'drizzle-orm';
import { getAccount } from '../../account/profile';
import { users } from '../../account/tables';
import { AppError } from '../../app-error';
import { recordAuditEvent } from '../../audit/audit-log';
import { addMilliseconds } from '../../clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getFirstRow } from '../../database/rows';
import { generateToken, hashToken } from '../../encryption/tokens';
import type { Mail } from '../../mail/mailer';
import { enforceRateLimit, refundRateLimit } from '../../rate-limits/rate-limits';
import { notifyInviteRecipients, notifyTeamUpdated } from '../events';
import { lockTeam, requireTeamRole } from '../membership';
import { invites, teamMembers } from '../tables';
import { getTeam } from '../teams';
import { renderInviteMail } from './invite-mail';
import { revokeTeamInvites, toTeamInvite } from './pending-invites';

interface InviteFields {
  teamId: string;
  inviterId: string;
  email: string;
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

/** Counts against the inviter's daily limit, unless the mail server refuses the message. */
async function sendInviteMail(
  { database, clock, mailer, logger }: ServerContext,
  inviterId: string,
  mail: Mail,
): Promise<void> {
  const now = clock.now();
  const limit = { key: `invites:${inviterId}`, maxCount: MAX_INVITES_PER_DAY, windowMs: DAY_MS };
  await enforceRateLimit(database, limit, now, 'invite_limit_reached');
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    logger.error({ error }, 'invite mail failed');
    await refundRateLimit(database, limit, now);
    throw new AppError('mail_unavailable', 'the mail server did not accept the invite');
  }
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

export async function createInvite(
  context: ServerContext,
  fields: InviteFields,
): Promise<TeamInvite> {
  const { database, config } = context;
  await validateInvite(database, fields);
  const team = await getTeam(database, fields.inviterId, fields.teamId);
  const inviter = await getAccount(database, fields.inviterId);
  const token = generateToken();
  const mail = await renderInviteMail({
    email: fields.email,
    teamName: team.name,
    inviterName: inviter.displayName,
    url: `${config.PUBLIC_URL}/invites/${token}`,
  });
  await sendInviteMail(context, inviter.id, mail);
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
