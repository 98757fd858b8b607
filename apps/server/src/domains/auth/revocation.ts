import type { RevocationReason } from '@wardroom/contracts/auth';
import { and, eq, sql } from 'drizzle-orm';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastRevocation } from '../../infrastructure/realtime/broadcast';
import { authSessions, refreshTokens, revokedTokens } from './tables';

interface Revocation {
  userId: string;
  /** Without it, every auth session of the user is revoked. */
  authSessionId?: string;
}

/** Stops the auth sessions' requests and closes their sockets. Resolves to the number revoked. */
export async function revokeAuthSessions(
  transaction: Executor,
  { userId, authSessionId }: Revocation,
  now: Date,
): Promise<number> {
  const revokedSessions = await transaction
    .delete(authSessions)
    .where(
      and(
        eq(authSessions.userId, userId),
        authSessionId === undefined ? undefined : eq(authSessions.id, authSessionId),
      ),
    )
    .returning({ id: authSessions.id });
  for (const { id } of revokedSessions) {
    await broadcastRevocation(transaction, { userId, authSessionId: id });
    await recordAuditEvent(transaction, {
      action: 'auth_session.revoked',
      actorId: userId,
      subjectId: id,
      createdAt: now,
    });
  }
  return revokedSessions.length;
}

/** Revokes all of the user's auth sessions. Each device gets `reason` at its next refresh. */
export async function revokeAllAuthSessions(
  transaction: Executor,
  userId: string,
  reason: RevocationReason,
  now: Date,
): Promise<void> {
  const { tokenHash, expiresAt } = refreshTokens;
  await transaction.insert(revokedTokens).select(
    transaction
      .select({ tokenHash, reason: sql`${reason}`.as('reason'), expiresAt })
      .from(refreshTokens)
      .innerJoin(authSessions, eq(authSessions.id, refreshTokens.authSessionId))
      .where(eq(authSessions.userId, userId)),
  );
  await revokeAuthSessions(transaction, { userId }, now);
}
