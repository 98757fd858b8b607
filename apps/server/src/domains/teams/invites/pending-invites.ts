import type { TeamInvite } from '@wardroom/contracts/teams';
import { and, desc, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { notifyInviteRecipients } from '../events';
import { invites } from '../tables';

export function matchPendingInvites(now: Date): SQL | undefined {
  return and(eq(invites.state, 'pending'), gt(invites.expiresAt, now));
}

export function toTeamInvite({
  id,
  email,
  role,
  expiresAt,
}: typeof invites.$inferSelect): TeamInvite {
  return { id, email, role, expiresAt: expiresAt.toISOString() };
}

export async function listTeamInvites(
  executor: Executor,
  teamId: string,
  now: Date,
): Promise<TeamInvite[]> {
  const rows = await executor
    .select()
    .from(invites)
    .where(and(eq(invites.teamId, teamId), matchPendingInvites(now)))
    .orderBy(desc(invites.expiresAt));
  return rows.map(toTeamInvite);
}

/**
 * Revokes the team's invites that match `condition`, and returns their count. That includes declined
 * ones, which their recipient could otherwise restore.
 */
export async function revokeTeamInvites(
  transaction: Executor,
  teamId: string,
  condition?: SQL,
): Promise<number> {
  const revokedInvites = await transaction
    .update(invites)
    .set({ state: 'revoked' })
    .where(
      and(eq(invites.teamId, teamId), inArray(invites.state, ['pending', 'declined']), condition),
    )
    .returning({ email: invites.email });
  const emails = revokedInvites.map(invite => invite.email);
  await notifyInviteRecipients(transaction, emails);
  return revokedInvites.length;
}

export async function deleteExpiredInvites(executor: Executor, now: Date): Promise<void> {
  await executor.delete(invites).where(lte(invites.expiresAt, now));
}

export async function hasPendingInvite(
  executor: Executor,
  email: string,
  now: Date,
): Promise<boolean> {
  return (
    (await executor.$count(invites, and(eq(invites.email, email), matchPendingInvites(now)))) > 0
  );
}
