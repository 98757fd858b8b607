import { and, inArray, isNull } from 'drizzle-orm';
import { users, type UserRow } from '../account/tables';
import { AppError } from '../app-error';
import type { Executor } from '../database/connection';

/**
 * Locks both users' rows, in id order to avoid deadlocks. This serialises crossed requests, a
 * sender's quota, blocks and account deletion. Returns the peer, unless unknown or deleted.
 */
export async function lockUserPair(
  transaction: Executor,
  userId: string,
  peerId: string,
): Promise<UserRow | undefined> {
  if (peerId === userId) throw new AppError('invalid_request', `user ${peerId} is the caller`);
  const activeUsers = await transaction
    .select()
    .from(users)
    .where(and(inArray(users.id, [userId, peerId]), isNull(users.deletedAt)))
    .orderBy(users.id)
    .for('no key update');
  if (!activeUsers.some(user => user.id === userId))
    throw new AppError('unauthenticated', `user ${userId} is deleted`);
  return activeUsers.find(user => user.id === peerId);
}
