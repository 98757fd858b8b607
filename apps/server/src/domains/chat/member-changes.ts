import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { deleteAttachments } from '../attachments/attachments';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import { matchAnyId } from '../../infrastructure/database/rows';
import { notifyConversationsUpdated } from './events';
import { matchMembership } from './membership';
import { getAttachmentIds } from './messages/message-rows';
import { conversations, memberships, messages, type ConversationRow } from './tables';

interface MemberSummary {
  conversationId: string;
  kind: ConversationRow['kind'];
  teamId: string | null;
  /** Longest-standing first. */
  memberIds: string[];
  hasAdmin: boolean;
}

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

function listMemberSummaries(
  executor: Executor,
  conversationIds: string[],
): Promise<MemberSummary[]> {
  const { userId, joinedAt, role } = memberships;
  return executor
    .select({
      conversationId: conversations.id,
      kind: conversations.kind,
      teamId: conversations.teamId,
      memberIds: sql<
        string[]
      >`array_remove(array_agg(${userId} ORDER BY ${joinedAt}, ${userId}), NULL)`,
      hasAdmin: sql<boolean>`bool_or(${role} = 'admin') IS TRUE`,
    })
    .from(conversations)
    .leftJoin(memberships, eq(memberships.conversationId, conversations.id))
    .where(matchAnyId(conversations.id, conversationIds))
    .groupBy(conversations.id);
}

export async function deleteConversation(
  transaction: Executor,
  conversationId: string,
): Promise<void> {
  const rows = await transaction
    .select({ attachmentId: messages.attachmentId })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isNotNull(messages.attachmentId)));
  const photoRows = await transaction
    .delete(conversations)
    .where(eq(conversations.id, conversationId))
    .returning({ attachmentId: conversations.avatarId });
  await deleteAttachments(transaction, getAttachmentIds([...rows, ...photoRows]));
}

/**
 * The conversations are locked. A group that loses its last admin gets its longest-standing member
 * as one, and a conversation that loses its last member is deleted, unless it is a team's.
 */
export async function removeMember(
  transaction: Executor,
  conversationIds: string[],
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .delete(memberships)
    .where(
      and(matchAnyId(memberships.conversationId, conversationIds), eq(memberships.userId, userId)),
    );
  const summaries = await listMemberSummaries(transaction, conversationIds);
  for (const { conversationId, kind, teamId, memberIds, hasAdmin } of summaries) {
    if (teamId) continue;
    const [earliestMemberId] = memberIds;
    if (!earliestMemberId) await deleteConversation(transaction, conversationId);
    else if (kind === 'group' && !hasAdmin) {
      await grantAdminRole(transaction, conversationId, earliestMemberId);
      await recordAuditEvent(transaction, {
        action: 'group_member.promoted',
        subjectId: earliestMemberId,
        createdAt: now,
      });
    }
  }
  await notifyConversationsUpdated(
    transaction,
    summaries.map(({ conversationId, memberIds }) => ({
      conversationId,
      userIds: [userId, ...memberIds],
    })),
  );
}
