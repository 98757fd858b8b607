import type { ReceivedInvite, Team } from '@wardroom/contracts/teams';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { getAccount, lockAccount } from '../../account/profile';
import { users } from '../../account/tables';
import { AppError } from '../../app-error';
import { recordAuditEvent } from '../../audit/audit-log';
import type { ServerContext } from '../../context';
import type { Executor } from '../../database/connection';
import { hashToken } from '../../encryption/tokens';
import { notifyInviteRecipients, notifyMembershipChanged, notifyTeamUpdated } from '../events';
import { lockTeam } from '../membership';
import { invites, teamMembers, teams } from '../tables';
import { getTeam } from '../teams';
import { matchPendingInvites } from './pending-invites';

interface AddressedInvite {
  email: string;
  invite: ReceivedInvite;
}

interface InviteAnswer {
  userId: string;
  inviteId: string;
  state: 'accepted' | 'declined';
}

async function listPendingInvites(
  executor: Executor,
  condition: SQL,
  now: Date,
): Promise<AddressedInvite[]> {
  const rows = await executor
    .select({
      id: invites.id,
      email: invites.email,
      teamId: teams.id,
      teamName: teams.name,
      inviterName: users.displayName,
      expiresAt: invites.expiresAt,
    })
    .from(invites)
    .innerJoin(teams, eq(teams.id, invites.teamId))
    .innerJoin(users, eq(users.id, invites.inviterId))
    .where(and(condition, matchPendingInvites(now)))
    .orderBy(desc(invites.expiresAt));
  return rows.map(({ email, expiresAt, ...fields }) => ({
    email,
    invite: { ...fields, expiresAt: expiresAt.toISOString() },
  }));
}

function requireRecipient(match: AddressedInvite | undefined, email: string): ReceivedInvite {
  if (!match) throw new AppError('invite_invalid', 'invite is unknown, used, revoked or expired');
  if (match.email !== email)
    throw new AppError('invite_email_mismatch', "invite is not for the caller's e-mail address");
  return match.invite;
}

export async function findInviteByToken(
  { database, clock }: ServerContext,
  token: string,
): Promise<AddressedInvite | undefined> {
  const hasToken = eq(invites.tokenHash, hashToken(token));
  const [match] = await listPendingInvites(database, hasToken, clock.now());
  return match;
}

export async function lookUpInvite(
  context: ServerContext,
  userId: string,
  token: string,
): Promise<ReceivedInvite> {
  const { email } = await getAccount(context.database, userId);
  return requireRecipient(await findInviteByToken(context, token), email);
}

export async function listReceivedInvites(
  { database, clock }: ServerContext,
  userId: string,
): Promise<ReceivedInvite[]> {
  const { email } = await getAccount(database, userId);
  const matches = await listPendingInvites(database, eq(invites.email, email), clock.now());
  return matches.map(match => match.invite);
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
  { database, clock }: ServerContext,
  userId: string,
  inviteId: string,
): Promise<Team> {
  return database.transaction(async transaction => {
    const now = clock.now();
    const teamId = await consumeInvite(transaction, { userId, inviteId, state: 'accepted' }, now);
    await transaction.insert(teamMembers).values({ teamId, userId, role: 'member', joinedAt: now });
    await notifyMembershipChanged(transaction, teamId);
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
