import type { Account } from '@wardroom/contracts/account';
import { and, inArray, isNull } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { requireAccount } from './profile';
import { users, type UserRow } from './tables';

/**
 * Serialises the transaction with the users' account deletions, and returns those not deleted. To
 * prevent deadlocks, a transaction locks users, then teams, then conversations, each in id order.
 */
export function lockUsers(transaction: Executor, userIds: string[]): Promise<UserRow[]> {
  return transaction
    .select()
    .from(users)
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)))
    .orderBy(users.id)
    .for('no key update');
}

export async function lockAccount(transaction: Executor, userId: string): Promise<Account> {
  const [user] = await lockUsers(transaction, [userId]);
  return requireAccount(user);
}
