import {
  isWithinChangeWindow,
  MESSAGE_CHANGE_WINDOW_MS,
  type Message,
} from '@wardroom/contracts/chat';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { lockConversation, updateConversation } from '../membership';
import { matchVisibleMessages } from '../message-visibility';
import { memberships, messages, type ConversationRow, type MessageRow } from '../tables';
import { decodeMessage } from './message-rows';

interface LockedMessage {
  conversation: ConversationRow;
  message: MessageRow;
}

/** Without `condition` it finds hidden messages too, so that a repeated deletion succeeds. */
export async function requireMessage(
  executor: Executor,
  userId: string,
  messageId: string,
  condition?: SQL,
): Promise<MessageRow> {
  const [row] = await executor
    .select({ message: messages })
    .from(messages)
    .innerJoin(memberships, eq(memberships.conversationId, messages.conversationId))
    .where(
      and(
        eq(messages.id, messageId),
        eq(memberships.userId, userId),
        gt(messages.createdAt, memberships.joinedAt),
        condition,
      ),
    );
  if (!row) throw new AppError('not_found', `message ${messageId} does not exist`);
  return row.message;
}

export async function lockMessage(
  transaction: Executor,
  userId: string,
  messageId: string,
  condition?: SQL,
): Promise<LockedMessage> {
  const { conversationId } = await requireMessage(transaction, userId, messageId);
  const conversation = await lockConversation(transaction, conversationId);
  // The message or the membership may have changed before the lock was granted.
  return { conversation, message: await requireMessage(transaction, userId, messageId, condition) };
}

export function requireWithinChangeWindow(
  { id, createdAt }: MessageRow,
  now: Date,
  errorCode: 'deletion_window_expired' | 'edit_window_expired',
): void {
  if (!isWithinChangeWindow(createdAt.getTime(), now.getTime()))
    throw new AppError(errorCode, `message ${id} is older than ${MESSAGE_CHANGE_WINDOW_MS} ms`);
}

/** `conversation` is locked. */
export async function takeNextSequence(
  transaction: Executor,
  conversation: ConversationRow,
): Promise<number> {
  const sequence = conversation.sequence + 1;
  await updateConversation(transaction, conversation.id, { sequence });
  return sequence;
}

export async function getMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  const isVisible = matchVisibleMessages(memberships, context.clock.now());
  return decodeMessage(
    context,
    await requireMessage(context.database, userId, messageId, isVisible),
  );
}
