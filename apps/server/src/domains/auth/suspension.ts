import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import { revokeAllAuthSessions } from './revocation';

/** Signs the user out everywhere, rejects further sign-ins and removes the user from Discover. */
export function suspendUser({ database, clock }: ServerContext, userId: string): Promise<void> {
  const now = clock.now();
  return database.transaction(async transaction => {
    await transaction
      .update(users)
      .set({ suspendedAt: now, discoverable: false })
      .where(eq(users.id, userId));
    await revokeAllAuthSessions(transaction, userId, 'account_suspended', now);
    await recordAuditEvent(transaction, {
      action: 'account.suspended',
      subjectId: userId,
      createdAt: now,
    });
  });
}

export function restoreUser({ database, clock }: ServerContext, userId: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.update(users).set({ suspendedAt: null }).where(eq(users.id, userId));
    await recordAuditEvent(transaction, {
      action: 'account.restored',
      subjectId: userId,
      createdAt: clock.now(),
    });
  });
}
