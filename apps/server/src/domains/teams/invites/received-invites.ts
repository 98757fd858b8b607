import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { and, desc, eq, notInArray, type SQL } from 'drizzle-orm';
import { getAccount } from '../../account/profile';
import { users } from '../../account/tables';
import { AppError } from '../../../infrastructure/app-error';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { hashToken } from '../../../infrastructure/encryption/tokens';
import type { TeamsContext } from '../context';
import { invites, teams } from '../tables';
import { matchPendingInvites } from './pending-invites';

interface AddressedInvite {
  email: string;
  invite: ReceivedInvite;
}

export async function listPendingInvites(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<AddressedInvite[]> {
  const rows = await executor
    .select({
      id: invites.id,
      email: invites.email,
      teamId: teams.id,
      teamName: teams.name,
      inviterName: users.displayName,
      role: invites.role,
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

export function requireRecipient(
  match: AddressedInvite | undefined,
  email: string,
): ReceivedInvite {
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
  { database, clock, listBlockedIds }: TeamsContext,
  userId: string,
): Promise<ReceivedInvite[]> {
  const { email } = await getAccount(database, userId);
  const blockedIds = await listBlockedIds(database, email);
  const isReceived = and(eq(invites.email, email), notInArray(invites.inviterId, blockedIds));
  const matches = await listPendingInvites(database, isReceived, clock.now());
  return matches.map(match => match.invite);
}
