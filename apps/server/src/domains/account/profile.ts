import { accountSwitchesSchema, type Account } from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { users, type UserRow } from './tables';

export function requireAccount(user: UserRow | undefined): Account {
  if (!user?.email) throw new AppError('not_found', 'account does not exist');
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    avatarId: user.avatarId,
    ...accountSwitchesSchema.parse(user),
    hasAiConsent: user.aiConsentAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function getAccount(executor: Executor, userId: string): Promise<Account> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  return requireAccount(user);
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}
