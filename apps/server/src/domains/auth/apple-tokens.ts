import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';
import { and, eq, exists, lte } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import { enqueueJob } from '../../infrastructure/jobs/jobs';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import { appleTokens } from './tables';

/** Longer than the job's retries last. */
const UNREVOKED_TOKEN_RETENTION_MS = 7 * DAY_MS;

/** A job of its own, so that an outage at Apple delays neither the deletion nor the purge. */
export const revokeAppleTokensJob = {
  name: 'revoke_apple_tokens',
  payloadSchema: z.object({ userId: z.uuid() }),
};

/** A failure is only logged, because the identity token has already authenticated the user. */
export async function storeAppleToken(
  { appleClient, database, keyring, logger }: ServerContext,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  const token = await appleClient
    ?.exchangeCode(authorizationCode)
    .catch((error: unknown) => logger.error({ error }, 'Apple code exchange failed'));
  if (!token) return;
  const id = randomUUID();
  await database
    .insert(appleTokens)
    .values({ id, userId, encryptedToken: encryptText(keyring, token, id) });
}

export async function enqueueAppleRevocation(transaction: Executor, userId: string): Promise<void> {
  const tokenCount = await transaction.$count(appleTokens, eq(appleTokens.userId, userId));
  if (tokenCount > 0) await enqueueJob(transaction, revokeAppleTokensJob, { userId });
}

export async function revokeAppleTokens(
  { appleClient, database, keyring }: ServerContext,
  userId: string,
): Promise<void> {
  const rows = await database.select().from(appleTokens).where(eq(appleTokens.userId, userId));
  for (const { id, encryptedToken } of rows) {
    await appleClient?.revokeToken(decryptText(keyring, encryptedToken, id));
    await database.delete(appleTokens).where(eq(appleTokens.id, id));
  }
}

export async function deleteUnrevokedAppleTokens(executor: Executor, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -UNREVOKED_TOKEN_RETENTION_MS);
  const deletedOwner = executor
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, appleTokens.userId), lte(users.deletedAt, cutoff)));
  await executor.delete(appleTokens).where(exists(deletedOwner));
}
