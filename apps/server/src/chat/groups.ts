import { randomUUID } from 'node:crypto';
import { GROUP_MAX_MEMBER_COUNT, type Conversation, type NewGroup } from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { AppError } from '../app-error';
import { recordAuditEvent } from '../audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../database/connection';
import { broadcastConversationUpdate } from './conversation-events';
import { getConversation, requireContacts } from './conversations';
import { grantAdminRole, removeMember } from './member-changes';
import {
  createConversationNotFoundError,
  getNextTimestamp,
  insertMemberships,
  listMemberIds,
  lockConversation,
  requireMembership,
} from './membership';
import { conversations, type ConversationRow } from './tables';

interface MemberParams {
  conversationId: string;
  userId: string;
}

async function lockGroup(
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

async function notifyMembers(transaction: Executor, conversationId: string): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await broadcastConversationUpdate(transaction, memberIds, conversationId);
}

export async function createGroup(
  context: ServerContext,
  callerId: string,
  group: NewGroup,
): Promise<Conversation> {
  const now = context.clock.now();
  const memberIds = [...new Set(group.memberIds)];
  const id = group.id ?? randomUUID();
  await context.database.transaction(async transaction => {
    await requireContacts(transaction, callerId, memberIds);
    const { rowCount } = await transaction
      .insert(conversations)
      .values({ id, kind: 'group', name: group.name, createdBy: callerId, lastMessageAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    await insertMemberships(transaction, id, [callerId, ...memberIds], now);
    await grantAdminRole(transaction, id, callerId);
    await notifyMembers(transaction, id);
  });
  return getConversation(context, callerId, id);
}

export function renameGroup(
  { database }: ServerContext,
  callerId: string,
  conversationId: string,
  name: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockGroup(transaction, conversationId, callerId, 'admin');
    await transaction
      .update(conversations)
      .set({ name })
      .where(eq(conversations.id, conversationId));
    await notifyMembers(transaction, conversationId);
  });
}

export function addGroupMembers(
  { database, clock }: ServerContext,
  callerId: string,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  return database.transaction(async transaction => {
    const group = await lockGroup(transaction, conversationId, callerId, 'admin');
    const memberIds = await listMemberIds(transaction, conversationId);
    const addedIds = [...new Set(userIds)].filter(id => !memberIds.includes(id));
    if (addedIds.length === 0) return;
    if (memberIds.length + addedIds.length > GROUP_MAX_MEMBER_COUNT)
      throw new AppError('group_full', `a group has at most ${GROUP_MAX_MEMBER_COUNT} members`);
    await requireContacts(transaction, callerId, addedIds);

    const joinedAt = getNextTimestamp(group, clock.now());
    await transaction
      .update(conversations)
      .set({ lastMessageAt: joinedAt })
      .where(eq(conversations.id, conversationId));
    await insertMemberships(transaction, conversationId, addedIds, joinedAt);
    await notifyMembers(transaction, conversationId);
  });
}

export function removeGroupMember(
  { database, clock }: ServerContext,
  callerId: string,
  { conversationId, userId }: MemberParams,
): Promise<void> {
  return database.transaction(async transaction => {
    const requiredRole = userId === callerId ? 'member' : 'admin';
    const group = await lockGroup(transaction, conversationId, callerId, requiredRole);
    await requireMembership(transaction, conversationId, userId);
    await removeMember(transaction, group, userId, clock.now());
  });
}

export function addGroupAdmin(
  { database, clock }: ServerContext,
  callerId: string,
  { conversationId, userId }: MemberParams,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockGroup(transaction, conversationId, callerId, 'admin');
    await requireMembership(transaction, conversationId, userId);
    await grantAdminRole(transaction, conversationId, userId);
    await recordAuditEvent(transaction, {
      action: 'group_member.promoted',
      actorId: callerId,
      subjectId: userId,
      createdAt: clock.now(),
    });
    await notifyMembers(transaction, conversationId);
  });
}
