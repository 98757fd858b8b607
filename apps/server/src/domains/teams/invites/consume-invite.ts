import {
  INVITE_RESTORE_WINDOW_MS,
  type ReceivedInvite,
  type Team,
} from '@wardroom/contracts/teams';
import { and, eq, gt } from 'drizzle-orm';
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
import { validateInvite } from './sent-invites';

interface InviteResponse {
  userId: string;
  inviteId: string;
  state: 'accepted' | 'declined';
}

/** Of concurrent acceptances, declines and revocations, one succeeds. */
async function consumeInvite(
  transaction: Executor,
  { userId, inviteId, state }: InviteResponse,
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
    const [invite] = await transaction
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.id, inviteId),
          eq(invites.email, email),
          gt(invites.consumedAt, windowStart),
        ),
      );
    if (invite?.state !== 'declined' && invite?.state !== 'pending')
      throw new AppError('invite_invalid', `invite ${inviteId} was not declined recently`);

    const { teamId } = invite;
    await lockTeam(transaction, teamId);
    await validateInvite(transaction, invite);
    // This invite is pending after a repeated request, and another if the team has invited again.
    const isPending = and(
      eq(invites.teamId, teamId),
      eq(invites.email, email),
      eq(invites.state, 'pending'),
    );
    if ((await transaction.$count(invites, isPending)) > 0) return;
    await transaction.update(invites).set({ state: 'pending' }).where(eq(invites.id, inviteId));
    await notifyInviteRecipients(transaction, [email]);
    await notifyTeamUpdated(transaction, teamId);
  });
}
