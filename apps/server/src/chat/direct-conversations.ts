import { eq } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { getFirstRow } from '../database/rows';
import { broadcastConversationUpdate } from './conversation-events';
import { conversations, memberships } from './tables';

function buildMemberKey(memberIds: string[]): string {
  return [...memberIds].sort().join(',');
}

/** Returns the id of the one conversation of exactly `memberIds`, whose first entry is the creator. */
export function ensureConversation(
  executor: Executor,
  kind: 'direct' | 'ai',
  memberIds: [string, ...string[]],
  now: Date,
): Promise<string> {
  const memberKey = buildMemberKey(memberIds);
  return executor.transaction(async transaction => {
    const [created] = await transaction
      .insert(conversations)
      .values({ kind, memberKey, createdBy: memberIds[0], lastMessageAt: now })
      .onConflictDoNothing()
      .returning();
    if (!created) {
      const existing = await transaction
        .select()
        .from(conversations)
        .where(eq(conversations.memberKey, memberKey));
      return getFirstRow(existing).id;
    }
    const conversationId = created.id;
    await transaction
      .insert(memberships)
      .values(
        memberIds.map(userId => ({ conversationId, userId, joinedAt: now, lastReadAt: now })),
      );
    await broadcastConversationUpdate(transaction, memberIds, conversationId);
    return conversationId;
  });
}

/** The caller has checked consent. Both users are notified if the conversation is new. */
export function ensureDirectConversation(
  executor: Executor,
  userId: string,
  peerId: string,
  now: Date,
): Promise<string> {
  return ensureConversation(executor, 'direct', [userId, peerId], now);
}
