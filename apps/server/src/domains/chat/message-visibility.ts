import { and, eq, gt, isNotNull, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { users } from '../account/tables';
import { blocks } from '../discovery/tables';
import { conversations, hiddenMessages, memberships, messages } from './tables';

/** A membership row, or the `memberships` table in a join. */
interface Viewer {
  conversationId: string | SQLWrapper;
  userId: string | SQLWrapper;
  joinedAt: Date | SQLWrapper;
}

/** Hides a deleted account's messages until its purge has replaced them with tombstones. */
const isNotAwaitingPurge = sql`(${messages.state} <> 'hidden' AND ${messages.senderId} IN (
  SELECT id FROM ${users} deleted_user WHERE deleted_at IS NOT NULL AND purged_at IS NULL
)) IS NOT TRUE`;

/** The messages whose changes reach `viewer`, tombstones included. */
export function matchSyncedMessages(viewer: Viewer): SQL | undefined {
  return and(
    eq(messages.conversationId, viewer.conversationId),
    gt(messages.createdAt, viewer.joinedAt),
    isNotAwaitingPurge,
    sql`NOT EXISTS (
      SELECT FROM ${hiddenMessages}
      WHERE ${hiddenMessages.messageId} = ${messages.id} AND ${hiddenMessages.userId} = ${viewer.userId}
    )`,
  );
}

export function matchVisibleMessages(viewer: Viewer, now: Date | SQLWrapper): SQL | undefined {
  return and(
    matchSyncedMessages(viewer),
    // A literal, so that a prepared statement can use the partial index.
    sql`${messages.state} <> 'hidden'`,
    or(isNull(messages.expiresAt), gt(messages.expiresAt, now)),
  );
}

/** A condition on `messages`, in a query that joins `memberships` and `conversations`. */
export function matchUnreadMessages(now: Date): SQL | undefined {
  return and(
    matchVisibleMessages(memberships, now),
    gt(messages.createdAt, memberships.lastReadAt),
    eq(messages.state, 'sent'),
    or(isNotNull(messages.senderId), isNull(messages.systemEvent)),
    sql`${messages.senderId} IS DISTINCT FROM ${memberships.userId}`,
    sql`NOT EXISTS (
      SELECT FROM ${blocks} WHERE ${conversations.kind} = 'group'
        AND ${blocks.blockerId} = ${memberships.userId} AND ${blocks.blockedId} = ${messages.senderId}
    )`,
  );
}

export function matchMentions(userId: string | SQLWrapper): SQL {
  return sql`${messages.mentions} @> jsonb_build_array(jsonb_build_object('userId', ${userId}::uuid))`;
}

export async function canSeeAttachmentMessage(
  executor: Executor,
  userId: string,
  attachmentId: string,
  now: Date,
): Promise<boolean> {
  const rows = await executor
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(
      memberships,
      and(eq(memberships.userId, userId), matchVisibleMessages(memberships, now)),
    )
    .where(eq(messages.attachmentId, attachmentId));
  return rows.length > 0;
}
