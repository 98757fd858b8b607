import { and, eq, isNotNull } from 'drizzle-orm';
import { deleteAttachments } from '../attachments/attachments';
import { recordAuditEvent } from '../audit/audit-log';
import type { Executor } from '../database/connection';
import { notifyConversationUpdated } from './events';
import { listMemberIds, matchMembership } from './membership';
import { getAttachmentIds } from './messages/message-rows';
import { conversations, memberships, messages, type ConversationRow } from './tables';

export async function grantAdminRole(
  transaction: Executor,
  conversationId: string,
  userId: string,
): Promise<void> {
  await transaction
    .update(memberships)
    .set({ role: 'admin' })
    .where(matchMembership(conversationId, userId));
}

async function hasAdmin(executor: Executor, conversationId: string): Promise<boolean> {
  const isAdmin = and(
    eq(memberships.conversationId, conversationId),
    eq(memberships.role, 'admin'),
  );
  return (await executor.$count(memberships, isAdmin)) > 0;
}

async function deleteConversation(transaction: Executor, conversationId: string): Promise<void> {
  const rows = await transaction
    .select({ attachmentId: messages.attachmentId })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isNotNull(messages.attachmentId)));
  await transaction.delete(conversations).where(eq(conversations.id, conversationId));
  await deleteAttachments(transaction, getAttachmentIds(rows));
}

/**
 * `conversation` is locked. A group that loses its last admin gets its longest-standing member as
 * one, and a conversation that loses its last member is deleted.
 */
export async function removeMember(
  transaction: Executor,
  { id: conversationId, kind }: ConversationRow,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction.delete(memberships).where(matchMembership(conversationId, userId));
  const remainingIds = await listMemberIds(transaction, conversationId);
  const [earliestMemberId] = remainingIds;
  if (!earliestMemberId) await deleteConversation(transaction, conversationId);
  else if (kind === 'group' && !(await hasAdmin(transaction, conversationId))) {
    await grantAdminRole(transaction, conversationId, earliestMemberId);
    await recordAuditEvent(transaction, {
      action: 'group_member.promoted',
      subjectId: earliestMemberId,
      createdAt: now,
    });
  }
  await notifyConversationUpdated(transaction, [userId, ...remainingIds], conversationId);
}
