import { CONVERSATION_PAGE_SIZE, type Conversation } from '@wardroom/contracts/chat';
import { eq, gt } from 'drizzle-orm';
import { lockUsers } from '../account/locks';
import type { ServerContext } from '../context';
import { requireContacts } from '../discovery/contacts';
import { loadConversationViews } from './conversation-views';
import { ensureDirectConversation, findConversationId } from './direct-conversations';
import { createConversationNotFoundError } from './membership';
import { memberships } from './tables';

export async function listConversations(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<{ conversations: Conversation[]; nextCursor: string | null }> {
  const isAfterCursor = cursor ? gt(memberships.conversationId, cursor) : undefined;
  const conversations = await loadConversationViews(context, userId, isAfterCursor);
  return { conversations, nextCursor: conversations[CONVERSATION_PAGE_SIZE - 1]?.id ?? null };
}

export async function getConversation(
  context: ServerContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const hasId = eq(memberships.conversationId, conversationId);
  const [conversation] = await loadConversationViews(context, userId, hasId);
  if (!conversation) throw createConversationNotFoundError(conversationId);
  return conversation;
}

export async function openDirectConversation(
  context: ServerContext,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  const conversationId = await context.database.transaction(async transaction => {
    const existingId = await findConversationId(transaction, [userId, peerId]);
    if (existingId) return existingId;
    await lockUsers(transaction, [userId, peerId]);
    await requireContacts(transaction, userId, [peerId]);
    return ensureDirectConversation(transaction, userId, peerId, context.clock.now());
  });
  return getConversation(context, userId, conversationId);
}
