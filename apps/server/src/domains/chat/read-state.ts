import type { ConversationReadEvent, ReadEvent } from '@wardroom/contracts/chat';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import { matchMembership, requireMembership } from './membership';
import { memberships, messages } from './tables';

export async function markConversationRead(
  { database }: ServerContext,
  userId: string,
  { conversationId, messageId }: Omit<ReadEvent, 'type'>,
): Promise<void> {
  await requireMembership(database, conversationId, userId);
  const hasId = messageId ? eq(messages.id, messageId) : undefined;
  const [message] = await database
    .select({ createdAt: messages.createdAt })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), hasId))
    .orderBy(desc(messages.createdAt))
    .limit(1);
  if (!message) return;

  const lastReadAt = message.createdAt;
  const { rowCount } = await database
    .update(memberships)
    .set({ lastReadAt })
    .where(and(matchMembership(conversationId, userId), lt(memberships.lastReadAt, lastReadAt)));
  if (rowCount === 0) return;
  await broadcastEvent<ConversationReadEvent>(database, [userId], {
    type: 'conversation.read',
    conversationId,
    lastReadAt: lastReadAt.toISOString(),
  });
}
