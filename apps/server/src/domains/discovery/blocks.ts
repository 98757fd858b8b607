import type { PublicProfile } from '@wardroom/contracts/common';
import { and, eq, inArray } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { notifyContactsUpdated } from './contacts';
import { blocks } from './tables';
import { lockUserPair } from './user-pair';

export async function hasBlockBetween(
  executor: Executor,
  userId: string,
  peerId: string,
): Promise<boolean> {
  const pairIds = [userId, peerId];
  const isInPair = and(inArray(blocks.blockerId, pairIds), inArray(blocks.blockedId, pairIds));
  return (await executor.$count(blocks, isInPair)) > 0;
}

/** Empty when no account has the address `blockerEmail`. */
export async function listBlockedIds(executor: Executor, blockerEmail: string): Promise<string[]> {
  const rows = await executor
    .select({ blockedId: blocks.blockedId })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockerId))
    .where(eq(users.email, blockerEmail));
  return rows.map(row => row.blockedId);
}

export function listBlockedUsers(executor: Executor, userId: string): Promise<PublicProfile[]> {
  return executor
    .select(publicProfileColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId))
    .orderBy(users.searchName, users.id);
}

/** A pending request between the two is only hidden, and returns after an unblock. */
export function blockUser(
  { database, clock }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const blockedUser = await lockUserPair(transaction, blockerId, blockedId);
    if (!blockedUser) throw new AppError('not_found', `user ${blockedId} does not exist`);
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflictDoNothing();
    await notifyContactsUpdated(transaction, [blockerId]);
  });
}

export async function unblockUser(
  executor: Executor,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executor
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  await notifyContactsUpdated(executor, [blockerId]);
}
