import { eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { notifyConversationUpdated } from './events';
import { insertMemberships } from './membership';
import { conversations } from './tables';

function matchFixedMembers(memberIds: string[]): SQL {
  return eq(conversations.fixedMemberIds, [...memberIds].sort());
}

/** Finds the direct conversation of two users, or the assistant conversation of one. */
export async function findConversationId(
  executor: Executor,
  memberIds: string[],
): Promise<string | undefined> {
  const [conversation] = await executor
    .select()
    .from(conversations)
    .where(matchFixedMembers(memberIds));
  return conversation?.id;
}

/** Returns the id of the one conversation of exactly `memberIds`, whose first entry is the creator. */
export function ensureConversation(
  executor: Executor,
  kind: 'direct' | 'ai',
  memberIds: [string, ...string[]],
  now: Date,
): Promise<string> {
  const fixedMemberIds = [...memberIds].sort();
  return executor.transaction(async transaction => {
    const [created] = await transaction
      .insert(conversations)
      .values({ kind, fixedMemberIds, createdBy: memberIds[0], lastMessageAt: now })
      .onConflictDoNothing()
      .returning();
    if (!created) {
      const rows = await transaction
        .select()
        .from(conversations)
        .where(matchFixedMembers(memberIds));
      return getFirstRow(rows).id;
    }
    await insertMemberships(transaction, created.id, memberIds, now);
    await notifyConversationUpdated(transaction, memberIds, created.id);
    return created.id;
  });
}

/** The caller has locked both users and checked consent. A new conversation notifies both. */
export function ensureDirectConversation(
  executor: Executor,
  userId: string,
  peerId: string,
  now: Date,
): Promise<string> {
  return ensureConversation(executor, 'direct', [userId, peerId], now);
}
