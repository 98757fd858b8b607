import type { Team } from '@wardroom/contracts/teams';
import { and, eq } from 'drizzle-orm';
import { lockAccount } from '../../account/locks';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import type { TeamsContext } from '../context';
import { notifyInviteRecipients, notifyTeamUpdated, publishTeamChange } from '../events';
import { lockTeam } from '../membership';
import { invites, teamMembers } from '../tables';
import { getTeam } from '../teams';
import { listPendingInvites, requireRecipient } from './received-invites';

interface InviteAnswer {
  userId: string;
  inviteId: string;
  state: 'accepted' | 'declined';
}

/** Ends the invite and returns its team's id. Of concurrent answers and revocations, one wins. */
async function consumeInvite(
  transaction: Executor,
  { userId, inviteId, state }: InviteAnswer,
  now: Date,
): Promise<string> {
  const { email } = await lockAccount(transaction, userId);
  const [match] = await listPendingInvites(transaction, eq(invites.id, inviteId), now);
  const { teamId } = requireRecipient(match, email);
  await lockTeam(transaction, teamId);
  const { rowCount } = await transaction
    .update(invites)
    .set({ state })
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
  return teamId;
}

export function acceptInvite(
  context: TeamsContext,
  userId: string,
  inviteId: string,
): Promise<Team> {
  return context.database.transaction(async transaction => {
    const now = context.clock.now();
    const teamId = await consumeInvite(transaction, { userId, inviteId, state: 'accepted' }, now);
    await transaction.insert(teamMembers).values({ teamId, userId, role: 'member', joinedAt: now });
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
    const teamId = await consumeInvite(transaction, { userId, inviteId, state: 'declined' }, now);
    await notifyTeamUpdated(transaction, teamId);
  });
}
