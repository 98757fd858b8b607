import { lockUsers } from '../account/locks';
import type { UserRow } from '../account/tables';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';

/**
 * Serialises crossed requests, a sender's quota, blocks and account deletion. Returns the peer,
 * unless unknown or deleted.
 */
export async function lockUserPair(
  transaction: Executor,
  userId: string,
  peerId: string,
): Promise<UserRow | undefined> {
  if (peerId === userId) throw new AppError('invalid_request', `user ${peerId} is the caller`);
  const activeUsers = await lockUsers(transaction, [userId, peerId]);
  if (!activeUsers.some(user => user.id === userId))
    throw new AppError('unauthenticated', `user ${userId} is deleted`);
  return activeUsers.find(user => user.id === peerId);
}
