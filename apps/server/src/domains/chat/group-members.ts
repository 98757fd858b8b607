import { GROUP_MAX_MEMBER_COUNT } from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { lockUsers } from '../account/locks';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import { requireContacts } from '../discovery/contacts';
import { notifyMembers } from './events';
import { grantAdminRole, removeMember } from './member-changes';
import {
  getNextTimestamp,
  insertMemberships,
  listMemberIds,
  lockGroup,
  requireMembership,
} from './membership';
import { conversations } from './tables';

interface MemberParams {
  conversationId: string;
  userId: string;
}

export function addGroupMembers(
  { database, clock }: ServerContext,
  callerId: string,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  return database.transaction(async transaction => {
    await lockUsers(transaction, userIds);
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
    await lockGroup(transaction, conversationId, callerId, requiredRole);
    await requireMembership(transaction, conversationId, userId);
    await removeMember(transaction, [conversationId], userId, clock.now());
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
