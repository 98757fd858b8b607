import { randomUUID } from 'node:crypto';
import { GROUPS_PER_USER, type Conversation, type NewGroup } from '@wardroom/contracts/chat';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { lockUsers } from '../account/locks';
import { claimAttachment, deleteAttachments } from '../attachments/attachments';
import { attachments } from '../attachments/tables';
import type { ServerContext } from '../context';
import { requireContacts } from '../discovery/contacts';
import { getConversation } from './conversations';
import { notifyMembers } from './events';
import { deleteGroupMember, insertGroupMembers } from './group-members';
import { grantAdminRole } from './member-changes';
import {
  insertMemberships,
  listMemberIds,
  lockGroup,
  rejectTeamConversation,
  requireMembership,
  updateConversation,
} from './membership';
import { updateAiSetting } from './settings';
import { postSystemMessage } from './system-messages';
import { conversations, memberships } from './tables';

async function enforceGroupLimit(transaction: Executor, creatorId: string): Promise<void> {
  const isCounted = and(
    eq(conversations.kind, 'group'),
    eq(conversations.createdBy, creatorId),
    isNull(conversations.teamId),
  );
  if ((await transaction.$count(conversations, isCounted)) <= GROUPS_PER_USER) return;
  const message = `user ${creatorId} has created the maximum of ${GROUPS_PER_USER} groups`;
  throw new AppError('group_limit_reached', message, { maxCount: GROUPS_PER_USER });
}

export async function writeGroupName(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  { actorId, name }: { actorId: string; name: string },
): Promise<void> {
  await updateConversation(transaction, conversationId, { name });
  await notifyMembers(transaction, conversationId);
  await postSystemMessage(context, transaction, {
    conversationId,
    event: { kind: 'group_renamed', actorId, name },
    body: `The group was renamed to “${name}”`,
  });
}

async function updateName(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  change: { actorId: string; name: string },
): Promise<void> {
  const group = await lockGroup(transaction, conversationId, change.actorId, 'admin');
  rejectTeamConversation(group);
  if (group.name !== change.name)
    await writeGroupName(context, transaction, conversationId, change);
}

/** Applies the edits that a retried creation carries. Members who were added since then stay. */
async function applyRetriedCreation(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  { actorId, name, memberIds }: { actorId: string; name: string; memberIds: string[] },
): Promise<void> {
  await updateName(context, transaction, conversationId, { actorId, name });
  const { joinedAt } = await requireMembership(transaction, conversationId, actorId);
  const deselectedMembers = await transaction
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.conversationId, conversationId),
        eq(memberships.joinedAt, joinedAt),
        notInArray(memberships.userId, [actorId, ...memberIds]),
      ),
    );
  for (const { userId } of deselectedMembers)
    await deleteGroupMember(context, transaction, conversationId, { actorId, userId });
  const currentIds = await listMemberIds(transaction, conversationId);
  const userIds = memberIds.filter(id => !currentIds.includes(id));
  await insertGroupMembers(context, transaction, conversationId, { actorId, userIds });
}

export async function createGroup(
  context: ServerContext,
  callerId: string,
  { id = randomUUID(), name, isAiEnabled = false, ...group }: NewGroup,
): Promise<Conversation> {
  const now = context.clock.now();
  const memberIds = [...new Set(group.memberIds)];
  await context.database.transaction(async transaction => {
    await lockUsers(transaction, [callerId, ...memberIds]);
    await requireContacts(transaction, callerId, memberIds);
    const { rowCount } = await transaction
      .insert(conversations)
      .values({ id, kind: 'group', name, createdBy: callerId, lastMessageAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      await applyRetriedCreation(context, transaction, id, { actorId: callerId, name, memberIds });
    } else {
      await enforceGroupLimit(transaction, callerId);
      await insertMemberships(transaction, id, [callerId, ...memberIds], now);
      await grantAdminRole(transaction, id, callerId);
      await notifyMembers(transaction, id);
    }
    const aiSetting = { conversationId: id, actorId: callerId, isEnabled: isAiEnabled };
    await updateAiSetting(context, transaction, aiSetting);
  });
  return getConversation(context, callerId, id);
}

export function renameGroup(
  context: ServerContext,
  callerId: string,
  conversationId: string,
  name: string,
): Promise<void> {
  return context.database.transaction(transaction =>
    updateName(context, transaction, conversationId, { actorId: callerId, name }),
  );
}

export function setGroupPhoto(
  context: ServerContext,
  callerId: string,
  conversationId: string,
  avatarId: string | null,
): Promise<void> {
  return context.database.transaction(async transaction => {
    await lockUsers(transaction, [callerId]);
    const group = await lockGroup(transaction, conversationId, callerId, 'admin');
    rejectTeamConversation(group);
    if (group.avatarId === avatarId) return;
    if (avatarId) {
      const claim = { attachmentId: avatarId, ownerId: callerId, purpose: 'avatar' } as const;
      await claimAttachment(transaction, claim, context.clock.now());
    }
    await updateConversation(transaction, conversationId, { avatarId });
    if (group.avatarId) await deleteAttachments(transaction, [group.avatarId]);
    await notifyMembers(transaction, conversationId);
    await postSystemMessage(context, transaction, {
      conversationId,
      event: { kind: 'group_photo_changed', actorId: callerId, hasPhoto: avatarId !== null },
      body: avatarId ? 'The group photo was changed' : 'The group photo was removed',
    });
  });
}

/** A photo is deleted with the account that uploaded it. */
export async function removeGroupPhotos(transaction: Executor, ownerId: string): Promise<void> {
  const avatarIds = transaction
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.ownerId, ownerId), eq(attachments.purpose, 'avatar')));
  const groups = await transaction
    .update(conversations)
    .set({ avatarId: null })
    .where(inArray(conversations.avatarId, avatarIds))
    .returning({ id: conversations.id });
  for (const { id } of groups) await notifyMembers(transaction, id);
}
