import {
  CHANGE_PAGE_SIZE,
  HISTORY_PAGE_SIZE,
  type ChangePage,
  type ChangeQuery,
  type MessagePage,
} from '@wardroom/contracts/chat';
import { and, desc, eq, gt, gte, inArray, lt, lte, or } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { publicProfileColumns, users } from '../../account/tables';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { requireMembership } from '../membership';
import { matchSyncedMessages, matchVisibleMessages } from '../message-visibility';
import {
  conversations,
  hiddenMessages,
  messages,
  type MembershipRow,
  type MessageRow,
} from '../tables';
import { decodeMessages, toHiddenRow } from './message-rows';

function listNamedUserIds({ senderId, systemEvent }: MessageRow): string[] {
  return [senderId ?? [], systemEvent?.actorId ?? [], systemEvent?.userIds ?? []].flat();
}

/** No message is older than the Unix epoch, and PostgreSQL rejects the year 0. */
function parseMessageTime(timestamp: string): Date {
  return new Date(Math.max(Date.parse(timestamp), 0));
}

/** `rows` is longer than `pageSize` when there is another page. */
async function buildPage(
  context: ServerContext,
  rows: MessageRow[],
  pageSize: number,
): Promise<MessagePage> {
  const pageRows = rows.slice(0, pageSize);
  const senderIds = new Set(pageRows.flatMap(listNamedUserIds));
  return {
    messages: await decodeMessages(context, pageRows),
    senders: await context.database
      .select(publicProfileColumns)
      .from(users)
      .where(inArray(users.id, [...senderIds])),
    hasMore: rows.length > pageSize,
  };
}

export async function listMessages(
  context: ServerContext,
  userId: string,
  conversationId: string,
  { before, limit = HISTORY_PAGE_SIZE }: { before?: string; limit?: number } = {},
): Promise<MessagePage> {
  const membership = await requireMembership(context.database, conversationId, userId);
  const isBefore = before ? lt(messages.createdAt, parseMessageTime(before)) : undefined;
  const rows = await context.database
    .select()
    .from(messages)
    .where(and(matchVisibleMessages(membership, context.clock.now()), isBefore))
    .orderBy(desc(messages.createdAt))
    .limit(limit + 1);
  return buildPage(context, rows, limit);
}

/** Merges the changes that every member sees with the member's own "Delete for me". */
async function selectChangedRows(
  executor: Executor,
  membership: MembershipRow,
  after: number,
): Promise<MessageRow[]> {
  const { conversationId, userId } = membership;
  const sharedRows = await executor
    .select()
    .from(messages)
    .where(and(matchSyncedMessages(membership), gt(messages.sequence, after)))
    .orderBy(messages.sequence)
    .limit(CHANGE_PAGE_SIZE + 1);
  const hidden = await executor
    .select({ message: messages, sequence: hiddenMessages.sequence })
    .from(hiddenMessages)
    .innerJoin(messages, eq(messages.id, hiddenMessages.messageId))
    .where(
      and(
        eq(hiddenMessages.userId, userId),
        eq(hiddenMessages.conversationId, conversationId),
        gt(hiddenMessages.sequence, after),
      ),
    )
    .orderBy(hiddenMessages.sequence)
    .limit(CHANGE_PAGE_SIZE + 1);
  const hiddenRows = hidden.map(({ message, sequence }) => toHiddenRow(message, sequence));
  return [...sharedRows, ...hiddenRows].sort((left, right) => left.sequence - right.sequence);
}

/** A restore reissues sequence numbers, so a cursor alone does not prove a shared history. */
async function hasLastChange(
  executor: Executor,
  { conversationId, userId }: MembershipRow,
  { lastChangeId, lastChangeSequence = 0 }: ChangeQuery,
): Promise<boolean> {
  if (!lastChangeId) return true;
  const rows = await executor
    .select({ id: messages.id })
    .from(messages)
    .leftJoin(
      hiddenMessages,
      and(eq(hiddenMessages.messageId, messages.id), eq(hiddenMessages.userId, userId)),
    )
    .where(
      and(
        eq(messages.id, lastChangeId),
        eq(messages.conversationId, conversationId),
        or(
          gte(messages.sequence, lastChangeSequence),
          gte(hiddenMessages.sequence, lastChangeSequence),
        ),
      ),
    );
  return rows.length > 0;
}

/** True when the cursor covers a message that is newer than all that the device has received. */
async function hasSkippedMessage(
  executor: Executor,
  membership: MembershipRow,
  { after, lastSentAt }: ChangeQuery,
  now: Date,
): Promise<boolean> {
  if (!lastSentAt) return false;
  const isSkipped = and(
    matchVisibleMessages(membership, now),
    gt(messages.createdAt, parseMessageTime(lastSentAt)),
    lte(messages.sequence, after),
  );
  return (await executor.$count(messages, isSkipped)) > 0;
}

export async function listChanges(
  context: ServerContext,
  userId: string,
  conversationId: string,
  query: ChangeQuery,
): Promise<ChangePage> {
  const { after } = query;
  // One snapshot, so that a change that commits meanwhile is in neither the page nor its cursor.
  const { rows, latestSequence } = await context.database.transaction(
    async snapshot => {
      const membership = await requireMembership(snapshot, conversationId, userId);
      const conversation = await snapshot
        .select()
        .from(conversations)
        .where(eq(conversations.id, conversationId))
        .then(getFirstRow);
      const isCursorValid =
        after <= conversation.sequence &&
        (await hasLastChange(snapshot, membership, query)) &&
        !(await hasSkippedMessage(snapshot, membership, query, context.clock.now()));
      if (!isCursorValid)
        throw new AppError(
          'cursor_invalid',
          `query.after: the server lacks changes up to ${after}`,
        );
      return {
        rows: await selectChangedRows(snapshot, membership, after),
        latestSequence: conversation.sequence,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const page = await buildPage(context, rows, CHANGE_PAGE_SIZE);
  const lastMessage = page.messages.at(-1);
  return { ...page, cursor: page.hasMore && lastMessage ? lastMessage.sequence : latestSequence };
}
