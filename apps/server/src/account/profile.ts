import type { Account } from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { AppError } from '../app-error';
import type { Executor } from '../database/connection';
import { users } from './tables';

export async function getAccount(executor: Executor, userId: string): Promise<Account> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  if (!user?.email) throw new AppError('not_found', `user ${userId} does not exist`);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    avatarId: user.avatarId,
    discoverable: user.discoverable,
    hasAiConsent: user.aiConsentAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
