import { and, eq, type SQL } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { areContacts } from '../discovery/contacts';
import { conversations, memberships, type ConversationRow, type MembershipRow } from './tables';

export function createConversationNotFoundError(conversationId: string): AppError {
  return new AppError('not_found', `conversation ${conversationId} does not exist`);
}

export function matchMembership(conversationId: string, userId: string): SQL | undefined {
  return and(eq(memberships.conversationId, conversationId), eq(memberships.userId, userId));
}

/** Check membership after taking this lock: a member can be removed until then. */
export async function lockConversation(
  transaction: Executor,
  conversationId: string,
): Promise<ConversationRow> {
  const [conversation] = await transaction
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update');
  if (!conversation) throw createConversationNotFoundError(conversationId);
  return conversation;
}

/** Locks in id order, as send_messages does, which prevents a deadlock. Resolves to the ids. */
export async function lockConversations(transaction: Executor, condition: SQL): Promise<string[]> {
  const rows = await transaction
    .select({ id: conversations.id })
    .from(conversations)
    .where(condition)
    .orderBy(conversations.id)
    .for('no key update');
  return rows.map(row => row.id);
}

export async function updateConversation(
  transaction: Executor,
  conversationId: string,
  changes: Partial<ConversationRow>,
): Promise<void> {
  await transaction.update(conversations).set(changes).where(eq(conversations.id, conversationId));
}

/** Later than every message and join in the conversation, even when this server's clock is behind. */
export function getNextTimestamp({ lastMessageAt }: ConversationRow, now: Date): Date {
  return new Date(Math.max(now.getTime(), lastMessageAt.getTime() + 1));
}

export async function requireMembership(
  executor: Executor,
  conversationId: string,
  userId: string,
): Promise<MembershipRow> {
  const [membership] = await executor
    .select()
    .from(memberships)
    .where(matchMembership(conversationId, userId));
  if (!membership) throw createConversationNotFoundError(conversationId);
  return membership;
}

/** Longest-standing first. */
export async function listMemberIds(executor: Executor, conversationId: string): Promise<string[]> {
  const rows = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.conversationId, conversationId))
    .orderBy(memberships.joinedAt, memberships.userId);
  return rows.map(row => row.userId);
}

export async function insertMemberships(
  transaction: Executor,
  conversationId: string,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  await transaction
    .insert(memberships)
    .values(userIds.map(userId => ({ conversationId, userId, joinedAt, lastReadAt: joinedAt })));
}

export async function lockGroup(
  transaction: Executor,
  conversationId: string,
  callerId: string,
  requiredRole: 'admin' | 'member',
): Promise<ConversationRow> {
  const conversation = await lockConversation(transaction, conversationId);
  const { role } = await requireMembership(transaction, conversationId, callerId);
  if (conversation.kind !== 'group') throw createConversationNotFoundError(conversationId);
  if (requiredRole === 'admin' && role !== 'admin')
    throw new AppError('forbidden', `the caller is not an admin of group ${conversationId}`);
  return conversation;
}

/** The name, avatar, members and admins of a team's conversation change only with the team's. */
export function rejectTeamConversation({ id, teamId }: ConversationRow): void {
  if (teamId) throw new AppError('forbidden', `group ${id} follows team ${teamId}`);
}

/** The rule of send_messages, for the other changes that reach the peer of a direct conversation. */
export async function requireConsent(
  transaction: Executor,
  { id, kind, fixedMemberIds }: ConversationRow,
  userId: string,
): Promise<void> {
  if (kind === 'group') return;
  const peerId = fixedMemberIds?.find(memberId => memberId !== userId);
  if (!peerId || !(await areContacts(transaction, userId, [peerId])))
    throw new AppError('message_not_allowed', `the caller cannot write in conversation ${id}`);
}
