import { GROUP_MAX_MEMBER_COUNT } from '@wardroom/contracts/chat';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import { lockUsers } from '../account/locks';
import type { ServerContext } from '../context';
import { requireContacts } from '../discovery/contacts';
import { notifyMembers } from './events';
import { grantAdminRole, removeMember } from './member-changes';
import {
  getNextTimestamp,
  insertMemberships,
  listMemberIds,
  lockConversation,
  lockGroup,
  rejectTeamConversation,
  requireMembership,
  updateConversation,
} from './membership';
import { postAiNotice } from './settings';
import { postSystemMessage } from './system-messages';

interface MemberParams {
  conversationId: string;
  userId: string;
}

/**
 * Adds `userIds`, who are locked and not yet members, and posts the system message. `actorId` is
 * null when they join by themselves.
 */
export async function insertGroupMembers(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  { actorId, userIds }: { actorId: string | null; userIds: string[] },
): Promise<void> {
  if (userIds.length === 0) return;
  const group = await lockConversation(transaction, conversationId);
  const memberIds = await listMemberIds(transaction, conversationId);
  if (memberIds.length + userIds.length > GROUP_MAX_MEMBER_COUNT)
    throw new AppError('group_full', `a group has at most ${GROUP_MAX_MEMBER_COUNT} members`);

  const joinedAt = getNextTimestamp(group, context.clock.now());
  await updateConversation(transaction, conversationId, { lastMessageAt: joinedAt });
  await insertMemberships(transaction, conversationId, userIds, joinedAt);
  await notifyMembers(transaction, conversationId);
  await postSystemMessage(context, transaction, {
    conversationId,
    event: { kind: 'members_added', actorId, userIds },
    body: userIds.length === 1 ? 'A member joined' : `${userIds.length} members joined`,
  });
  // The new members cannot see the message that announced it.
  if (group.aiEnabledAt)
    await postAiNotice(context, transaction, { conversationId, actorId: null, isEnabled: true });
}

/** Removes a member and posts the system message. Does nothing when `userId` is not a member. */
export async function deleteGroupMember(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  { actorId, userId }: { actorId: string; userId: string },
): Promise<void> {
  await lockConversation(transaction, conversationId);
  if (!(await listMemberIds(transaction, conversationId)).includes(userId)) return;
  const hasLeft = userId === actorId;
  await postSystemMessage(context, transaction, {
    conversationId,
    event: hasLeft
      ? { kind: 'member_left', actorId }
      : { kind: 'member_removed', actorId, userIds: [userId] },
    body: hasLeft ? 'A member left' : 'A member was removed',
  });
  await removeMember(transaction, [conversationId], userId, context.clock.now());
}

export function addGroupMembers(
  context: ServerContext,
  callerId: string,
  conversationId: string,
  candidateIds: string[],
): Promise<void> {
  return context.database.transaction(async transaction => {
    await lockUsers(transaction, candidateIds);
    rejectTeamConversation(await lockGroup(transaction, conversationId, callerId, 'admin'));
    const memberIds = await listMemberIds(transaction, conversationId);
    const userIds = [...new Set(candidateIds)].filter(id => !memberIds.includes(id));
    await requireContacts(transaction, callerId, userIds);
    await insertGroupMembers(context, transaction, conversationId, { actorId: callerId, userIds });
  });
}

export function removeGroupMember(
  context: ServerContext,
  callerId: string,
  { conversationId, userId }: MemberParams,
): Promise<void> {
  return context.database.transaction(async transaction => {
    const requiredRole = userId === callerId ? 'member' : 'admin';
    const group = await lockGroup(transaction, conversationId, callerId, requiredRole);
    if (userId !== callerId) rejectTeamConversation(group);
    await deleteGroupMember(context, transaction, conversationId, { actorId: callerId, userId });
  });
}

export function addGroupAdmin(
  { database, clock }: ServerContext,
  callerId: string,
  { conversationId, userId }: MemberParams,
): Promise<void> {
  return database.transaction(async transaction => {
    rejectTeamConversation(await lockGroup(transaction, conversationId, callerId, 'admin'));
    if ((await requireMembership(transaction, conversationId, userId)).role === 'admin') return;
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
