import type { Account } from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { getAccount } from '../account/profile';
import { users } from '../account/tables';
import type { Executor } from '../database/connection';

/** Delays the account's deletion until `transaction` ends, so that a deleted user joins no team. */
export async function lockAccount(transaction: Executor, userId: string): Promise<Account> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('share');
  return getAccount(transaction, userId);
}
