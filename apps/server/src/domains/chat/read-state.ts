import type {
  ConversationReadEvent,
  MemberTypingEvent,
  ReadByAllEvent,
  ReadEvent,
} from '@wardroom/contracts/chat';
import { and, desc, eq, lt, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import { blocks } from '../discovery/tables';
import { matchMembership, requireMembership } from './membership';
import { memberships, messages, type MembershipRow } from './tables';

/** The members with read receipts on. Only they send and get receipts and typing indicators. */
async function listSharingMemberIds(
  executor: Executor,
  conversationId: string,
  condition: SQL,
): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), users.readReceiptsEnabled))
    .where(and(eq(memberships.conversationId, conversationId), condition));
  return rows.map(row => row.id);
}

/**
 * A member's `readByAllAt` is the earliest marker of the others, so the two earliest markers decide
 * all of them. Blocks play no part: a receipt that a block withheld would reveal the block.
 */
async function sendReadReceipts(executor: Executor, previous: MembershipRow): Promise<void> {
  const { conversationId } = previous;
  const readAt = sql`coalesce(${memberships.sharedReadAt}, ${memberships.joinedAt})`.mapWith(
    memberships.joinedAt,
  );
  const [earliest, secondEarliest] = await executor
    .select({ userId: memberships.userId, readAt })
    .from(memberships)
    .where(eq(memberships.conversationId, conversationId))
    .orderBy(readAt)
    .limit(2);
  if (!earliest || !secondEarliest) return;

  const receipts = [
    { isRecipient: ne(users.id, earliest.userId), readByAllAt: earliest.readAt },
    { isRecipient: eq(users.id, earliest.userId), readByAllAt: secondEarliest.readAt },
  ];
  for (const { isRecipient, readByAllAt } of receipts) {
    if (readByAllAt <= (previous.sharedReadAt ?? previous.joinedAt)) continue;
    const userIds = await listSharingMemberIds(executor, conversationId, isRecipient);
    await broadcastEvent<ReadByAllEvent>(executor, userIds, {
      type: 'conversation.read_by_all',
      conversationId,
      readByAllAt: readByAllAt.toISOString(),
    });
  }
}

export async function markConversationRead(
  { database }: ServerContext,
  userId: string,
  { conversationId, messageId }: Omit<ReadEvent, 'type'>,
): Promise<void> {
  const membership = await requireMembership(database, conversationId, userId);
  const isTarget = messageId ? eq(messages.id, messageId) : ne(messages.state, 'hidden');
  const [message] = await database
    .select({ createdAt: messages.createdAt })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isTarget))
    .orderBy(desc(messages.createdAt))
    .limit(1);
  if (!message) return;

  const lastReadAt = message.createdAt;
  const isShared =
    (await database.$count(users, and(eq(users.id, userId), users.readReceiptsEnabled))) > 0;
  const { rowCount } = await database
    .update(memberships)
    .set({ lastReadAt, sharedReadAt: isShared ? lastReadAt : undefined })
    .where(and(matchMembership(conversationId, userId), lt(memberships.lastReadAt, lastReadAt)));
  if (rowCount === 0) return;
  await broadcastEvent<ConversationReadEvent>(database, [userId], {
    type: 'conversation.read',
    conversationId,
    lastReadAt: lastReadAt.toISOString(),
  });
  if (isShared) await sendReadReceipts(database, membership);
}

/** Does nothing for a non-member, and skips the members who have blocked the user. */
export async function sendTypingIndicator(
  { database }: ServerContext,
  userId: string,
  conversationId: string,
): Promise<void> {
  const blockerIds = database
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const memberIds = await listSharingMemberIds(
    database,
    conversationId,
    notInArray(users.id, blockerIds),
  );
  if (!memberIds.includes(userId)) return;
  await broadcastEvent<MemberTypingEvent>(
    database,
    memberIds.filter(id => id !== userId),
    { type: 'conversation.typing', conversationId, userId },
  );
}
