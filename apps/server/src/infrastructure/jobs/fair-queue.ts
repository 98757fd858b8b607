import pLimit, { type LimitFunction } from 'p-limit';

type FairQueue = <Result>(userId: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Runs `concurrency` tasks at once, and one per user. Users therefore take turns, and one user's
 * backlog leaves the other slots free.
 */
export function createFairQueue(concurrency: number): FairQueue {
  const limitAllUsers = pLimit(concurrency);
  const limitsByUserId = new Map<string, LimitFunction>();
  return (userId, task) => {
    const limitUser = limitsByUserId.get(userId) ?? pLimit(1);
    limitsByUserId.set(userId, limitUser);
    return limitUser(() =>
      limitAllUsers(task).finally(() => {
        if (limitUser.pendingCount === 0) limitsByUserId.delete(userId);
      }),
    );
  };
}
