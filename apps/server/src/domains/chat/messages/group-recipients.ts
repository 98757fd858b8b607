import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../infrastructure/database/connection';
import { memberships, type MembershipRow } from '../tables';
import { runWithRetries } from './delivery';

const MAX_CACHED_MEMBER_COUNT = 50_000;

interface GroupMessage {
  memberVersion: string;
  createdAt: string;
}

const membersByVersion = new LRUCache<string, Pick<MembershipRow, 'userId' | 'joinedAt'>[]>({
  maxSize: MAX_CACHED_MEMBER_COUNT,
  sizeCalculation: members => Math.max(members.length, 1),
});

/** Reads a group's members once per `memberVersion`, instead of per message. */
export async function listGroupRecipients(
  database: Database,
  conversationId: string,
  { memberVersion, createdAt }: GroupMessage,
): Promise<string[]> {
  let members = membersByVersion.get(memberVersion);
  if (!members) {
    members = await runWithRetries(() =>
      database
        .select({ userId: memberships.userId, joinedAt: memberships.joinedAt })
        .from(memberships)
        .where(eq(memberships.conversationId, conversationId)),
    );
    membersByVersion.set(memberVersion, members);
  }
  // The list may have been read after a later join.
  const createdAtMs = Date.parse(createdAt);
  return members
    .filter(({ joinedAt }) => joinedAt.getTime() < createdAtMs)
    .map(({ userId }) => userId);
}
