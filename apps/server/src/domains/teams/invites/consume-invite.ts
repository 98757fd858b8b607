import {
  INVITE_RESTORE_WINDOW_MS,
  type ReceivedInvite,
  type Team,
} from '@wardroom/contracts/teams';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { lockAccount } from '../../account/locks';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import type { TeamsContext } from '../context';
import { notifyInviteRecipients, notifyTeamUpdated, publishTeamChange } from '../events';
import { lockTeam } from '../membership';
import { invites, teamMembers } from '../tables';
import { getTeam } from '../teams';
import { listPendingInvites, requireRecipient } from './received-invites';

interface InviteDecision {
  userId: string;
  inviteId: string;
  state: 'accepted' | 'declined';
}

/** Of concurrent acceptances, declines and revocations, one succeeds. */
async function consumeInvite(
  transaction: Executor,
  { userId, inviteId, state }: InviteDecision,
  now: Date,
): Promise<ReceivedInvite> {
  const { email } = await lockAccount(transaction, userId);
  const [match] = await listPendingInvites(transaction, eq(invites.id, inviteId), now);
  const invite = requireRecipient(match, email);
  const { teamId } = invite;
  await lockTeam(transaction, teamId);
  const { rowCount } = await transaction
    .update(invites)
    .set({ state, consumedAt: now })
    .where(and(eq(invites.id, inviteId), eq(invites.state, 'pending')));
  if (rowCount === 0) throw new AppError('invite_invalid', `invite ${inviteId} is not pending`);
  await notifyInviteRecipients(transaction, [email]);
  await recordAuditEvent(transaction, {
    action: `invite.${state}`,
    actorId: userId,
    subjectId: inviteId,
    teamId,
    createdAt: now,
  });
  return invite;
}

export function acceptInvite(
  context: TeamsContext,
  userId: string,
  inviteId: string,
): Promise<Team> {
  return context.database.transaction(async transaction => {
    const now = context.clock.now();
    const { teamId, role } = await consumeInvite(
      transaction,
      { userId, inviteId, state: 'accepted' },
      now,
    );
    await transaction.insert(teamMembers).values({ teamId, userId, role, joinedAt: now });
    await publishTeamChange(context, transaction, {
      type: 'member_joined',
      teamId,
      actorId: userId,
      userId,
    });
    return getTeam(transaction, userId, teamId);
  });
}

export async function declineInvite(
  { database, clock }: ServerContext,
  userId: string,
  inviteId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    const now = clock.now();
    const { teamId } = await consumeInvite(
      transaction,
      { userId, inviteId, state: 'declined' },
      now,
    );
    await notifyTeamUpdated(transaction, teamId);
  });
}

export function restoreInvite(
  { database, clock }: ServerContext,
  userId: string,
  inviteId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const { email } = await lockAccount(transaction, userId);
    const windowStart = addMilliseconds(clock.now(), -INVITE_RESTORE_WINDOW_MS);
    const isRestorable = and(
      eq(invites.id, inviteId),
      eq(invites.email, email),
      inArray(invites.state, ['declined', 'pending']),
      gt(invites.consumedAt, windowStart),
    );
    const [invite] = await transaction.select().from(invites).where(isRestorable);
    if (invite) await lockTeam(transaction, invite.teamId);
    // The condition is evaluated again, because a revocation may have held the lock.
    const { rowCount } = await transaction
      .update(invites)
      .set({ state: 'pending' })
      .where(isRestorable);
    if (!invite || rowCount === 0)
      throw new AppError(
        'invite_invalid',
        `invite ${inviteId} is revoked or was not declined recently`,
      );
    await notifyInviteRecipients(transaction, [email]);
    await notifyTeamUpdated(transaction, invite.teamId);
  });
}
