import { accountSwitchesSchema, type Account } from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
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

/** Resolves to the id of the user with `email`, who is created if missing. */
export async function ensureUser(executor: Executor, email: string, now: Date): Promise<string> {
  const { id } = await executor
    .insert(users)
    .values({ email, createdAt: now })
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id })
    .then(getFirstRow);
  return id;
}
