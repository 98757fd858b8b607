import { CONVERSATION_PAGE_SIZE, type Conversation } from '@wardroom/contracts/chat';
import { eq, gt } from 'drizzle-orm';
import { AppError } from '../app-error';
import type { ServerContext } from '../context';
import type { Executor } from '../database/connection';
import { filterContactIds } from '../discovery/contacts';
import { loadConversationViews } from './conversation-views';
import { ensureDirectConversation, selectByFixedMembers } from './direct-conversations';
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

/** `candidateIds` has no duplicates. A block, a stranger and an unknown id get the same error. */
export async function requireContacts(
  executor: Executor,
  userId: string,
  candidateIds: string[],
): Promise<void> {
  const contactIds = await filterContactIds(executor, userId, candidateIds);
  if (contactIds.length < candidateIds.length)
    throw new AppError('not_a_contact', 'every chosen user must be a contact of the caller');
}

export async function openDirectConversation(
  context: ServerContext,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  const { database, clock } = context;
  const [existing] = await selectByFixedMembers(database, [userId, peerId]);
  if (existing) return getConversation(context, userId, existing.id);
  await requireContacts(database, userId, [peerId]);
  const conversationId = await ensureDirectConversation(database, userId, peerId, clock.now());
  return getConversation(context, userId, conversationId);
}
