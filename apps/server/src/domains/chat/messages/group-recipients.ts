import { and, eq, lt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../infrastructure/database/connection';
import { memberships } from '../tables';
import { runWithRetries } from './delivery';

const MAX_CACHED_ID_COUNT = 100_000;

interface GroupMessage {
  memberVersion: string;
  createdAt: string;
}

/** The returned function reads a group's members once per `memberVersion`, instead of per message. */
export function createGroupRecipientLoader(
  database: Database,
): (conversationId: string, message: GroupMessage) => Promise<string[]> {
  const userIdsByVersion = new LRUCache<string, string[]>({
    maxSize: MAX_CACHED_ID_COUNT,
    sizeCalculation: userIds => Math.max(userIds.length, 1),
  });

  return async (conversationId, { memberVersion, createdAt }) => {
    const cachedUserIds = userIdsByVersion.get(memberVersion);
    if (cachedUserIds) return cachedUserIds;
    // A member may have joined since the message was stored.
    const isRecipient = and(
      eq(memberships.conversationId, conversationId),
      lt(memberships.joinedAt, new Date(createdAt)),
    );
    const rows = await runWithRetries(() =>
      database.select({ userId: memberships.userId }).from(memberships).where(isRecipient),
    );
    const userIds = rows.map(row => row.userId);
    userIdsByVersion.set(memberVersion, userIds);
    return userIds;
  };
}
