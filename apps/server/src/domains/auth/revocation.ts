import { and, eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastRevocation } from '../../infrastructure/realtime/broadcast';
import { authSessions } from './tables';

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
