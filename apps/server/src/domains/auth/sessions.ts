import { randomUUID } from 'node:crypto';
import type { AuthSession, Device, SignInResult } from '@wardroom/contracts/auth';
import { desc, eq } from 'drizzle-orm';
import { lockUsers } from '../account/locks';
import { requireAccount } from '../account/profile';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { Caller } from '../../infrastructure/http/transport-context';
import { issueTokenPair } from './refresh-tokens';
import { revokeAuthSessions } from './revocation';
import { authSessions } from './tables';

/** Signs `userId` in on `device`. The caller has already verified the user's identity. */
export function createAuthSession(
  context: ServerContext,
  userId: string,
  device: Device,
  authSessionId: string = randomUUID(),
): Promise<SignInResult> {
  const now = context.clock.now();
  return context.database.transaction(async transaction => {
    const [user] = await lockUsers(transaction, [userId]);
    if (user?.suspendedAt) throw new AppError('account_suspended', `user ${userId} is suspended`);
    const account = requireAccount(user);
    await transaction.insert(authSessions).values({
      id: authSessionId,
      userId,
      deviceName: device.name,
      platform: device.platform,
      createdAt: now,
      lastActiveAt: now,
    });
    await recordAuditEvent(transaction, {
      action: 'auth_session.created',
      actorId: userId,
      subjectId: authSessionId,
      createdAt: now,
    });
    const grant = { userId, authSessionId, parentTokenHash: null };
    return { ...(await issueTokenPair(context, transaction, grant)), account };
  });
}

export async function listAuthSessions(executor: Executor, caller: Caller): Promise<AuthSession[]> {
  const rows = await executor
    .select()
    .from(authSessions)
    .where(eq(authSessions.userId, caller.userId))
    .orderBy(desc(authSessions.lastActiveAt));
  return rows.map(row => ({
    id: row.id,
    device: { name: row.deviceName, platform: row.platform },
    isCurrent: row.id === caller.authSessionId,
    createdAt: row.createdAt.toISOString(),
    lastActiveAt: row.lastActiveAt.toISOString(),
  }));
}

export async function signOutDevice(
  { database, clock }: ServerContext,
  userId: string,
  authSessionId: string,
): Promise<void> {
  const revokedCount = await database.transaction(transaction =>
    revokeAuthSessions(transaction, { userId, authSessionId }, clock.now()),
  );
  if (revokedCount === 0)
    throw new AppError('not_found', `auth session ${authSessionId} does not exist`);
}
