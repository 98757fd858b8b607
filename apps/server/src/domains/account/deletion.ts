import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { UserDataHandler } from '../domain-module';
import { enqueueJob } from '../../infrastructure/jobs/jobs';
import { dataVersions, socketRoutes } from '../../infrastructure/realtime/tables';
import { lockAccount } from './locks';
import { users } from './tables';

export const purgeAccountJob = {
  name: 'purge_account',
  payloadSchema: z.object({ userId: z.uuid() }),
};

interface AccountDeletion {
  userId: string;
  /** Null for the operator. */
  actorId: string | null;
}

const BLANK_PROFILE = {
  email: null,
  displayName: '',
  avatarId: null,
  discoverable: false,
  aiConsentAt: null,
};

function enqueuePurge(executor: Executor, userId: string): Promise<void> {
  return enqueueJob(executor, purgeAccountJob, { userId }, { jobKey: `purge_account:${userId}` });
}

/** Removes the user from everyone's view and frees the e-mail address. A job purges the rest. */
export function deleteAccount(
  { database, clock }: ServerContext,
  handlers: UserDataHandler[],
  { userId, actorId }: AccountDeletion,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    // The handlers run first, because some find their rows by the user's e-mail address.
    for (const handler of handlers) await handler.detachUser?.(transaction, userId);
    await transaction
      .update(users)
      .set({ ...BLANK_PROFILE, deletedAt: now })
      .where(eq(users.id, userId));
    await recordAuditEvent(transaction, {
      action: 'account.deleted',
      actorId,
      subjectId: userId,
      createdAt: now,
    });
    await enqueuePurge(transaction, userId);
  });
}

/** Idempotent, because the job runs again after a failure. */
export async function purgeAccount(
  { database, clock }: ServerContext,
  handlers: UserDataHandler[],
  userId: string,
): Promise<void> {
  for (const handler of handlers) await handler.purgeUser?.(userId);
  const now = clock.now();
  await database.transaction(async transaction => {
    await transaction.delete(dataVersions).where(eq(dataVersions.userId, userId));
    await transaction.delete(socketRoutes).where(eq(socketRoutes.userId, userId));
    await transaction.update(users).set({ purgedAt: now }).where(eq(users.id, userId));
    await recordAuditEvent(transaction, {
      action: 'account.purged',
      subjectId: userId,
      createdAt: now,
    });
  });
}

/** Recovers purges whose worker was killed or whose job ran out of attempts. */
export async function enqueueUnfinishedPurges({ database }: ServerContext): Promise<void> {
  const unpurgedUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(and(isNotNull(users.deletedAt), isNull(users.purgedAt)));
  for (const { id } of unpurgedUsers) await enqueuePurge(database, id);
}
