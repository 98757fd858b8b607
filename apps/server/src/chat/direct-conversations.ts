import { eq } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { getFirstRow } from '../database/rows';
import { broadcastConversationUpdate } from './conversation-events';
import { insertMemberships } from './membership';
import { conversations } from './tables';

/** Resolves to one row or none. */
export async function selectByFixedMembers(
  executor: Executor,
  memberIds: string[],
): Promise<{ id: string }[]> {
  return executor
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.fixedMemberIds, [...memberIds].sort()));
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
    if (!created) return getFirstRow(await selectByFixedMembers(transaction, memberIds)).id;
    await insertMemberships(transaction, created.id, memberIds, now);
    await broadcastConversationUpdate(transaction, memberIds, created.id);
    return created.id;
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
