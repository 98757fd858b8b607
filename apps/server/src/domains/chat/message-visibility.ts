import { and, eq, gt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { hiddenMessages, memberships, messages } from './tables';

interface Viewer {
  conversationId: string | SQLWrapper;
  userId: string | SQLWrapper;
  joinedAt: Date | SQLWrapper;
}

export function excludeMessagesHiddenBy(userId: Viewer['userId']): SQL {
  return sql`NOT EXISTS (
    SELECT FROM ${hiddenMessages}
    WHERE ${hiddenMessages.messageId} = ${messages.id} AND ${hiddenMessages.userId} = ${userId}
  )`;
}

/** A condition on `messages`. `viewer` is a membership row, or the `memberships` table in a join. */
export function matchVisibleMessages(viewer: Viewer): SQL | undefined {
  return and(
    eq(messages.conversationId, viewer.conversationId),
    gt(messages.createdAt, viewer.joinedAt),
    ne(messages.state, 'hidden'),
    excludeMessagesHiddenBy(viewer.userId),
  );
}

export async function canSeeAttachmentMessage(
  executor: Executor,
  userId: string,
  attachmentId: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(memberships, and(eq(memberships.userId, userId), matchVisibleMessages(memberships)))
    .where(eq(messages.attachmentId, attachmentId));
  return rows.length > 0;
}
