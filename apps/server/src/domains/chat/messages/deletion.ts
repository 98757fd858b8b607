import {
  DELETE_FOR_EVERYONE_WINDOW_MS,
  isWithinDeletionWindow,
  type Message,
} from '@wardroom/contracts/chat';
import { and, eq, gt } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { broadcastEvent } from '../../../infrastructure/realtime/broadcast';
import { lockConversation } from '../membership';
import {
  conversations,
  hiddenMessages,
  memberships,
  messages,
  type ConversationRow,
  type MessageRow,
} from '../tables';
import { publishMessageChange } from './delivery';
import { buildMessage, toHiddenRow } from './message-rows';
import { eraseMessages } from './tombstones';

/** Finds hidden messages too, so that a repeated deletion succeeds. */
async function requireMessage(
  executor: Executor,
  userId: string,
  messageId: string,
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
      ),
    );
  if (!row) throw new AppError('not_found', `message ${messageId} does not exist`);
  return row.message;
}

async function lockMessage(
  transaction: Executor,
  userId: string,
  messageId: string,
): Promise<{ conversation: ConversationRow; message: MessageRow }> {
  const { conversationId } = await requireMessage(transaction, userId, messageId);
  const conversation = await lockConversation(transaction, conversationId);
  // The message or the membership may have changed before the lock was granted.
  return { conversation, message: await requireMessage(transaction, userId, messageId) };
}

export function deleteMessageForEveryone(
  { database, clock }: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  const now = clock.now();
  return database.transaction(async transaction => {
    const { conversation, message } = await lockMessage(transaction, userId, messageId);
    if (message.senderId !== userId)
      throw new AppError('forbidden', `the caller did not send message ${messageId}`);
    if (message.state !== 'sent') return buildMessage(message, '');
    if (!isWithinDeletionWindow(message.createdAt.getTime(), now.getTime())) {
      const reason = `message ${messageId} is older than ${DELETE_FOR_EVERYONE_WINDOW_MS} ms`;
      throw new AppError('deletion_window_expired', reason);
    }
    await eraseMessages(transaction, [conversation.id], 'deleted', eq(messages.id, messageId));
    await recordAuditEvent(transaction, {
      action: 'message.deleted',
      actorId: userId,
      subjectId: messageId,
      createdAt: now,
    });
    await publishMessageChange(transaction, messageId);
    return buildMessage(await requireMessage(transaction, userId, messageId), '');
  });
}

export function hideMessage(
  { database }: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  return database.transaction(async transaction => {
    const { conversation, message } = await lockMessage(transaction, userId, messageId);
    const sequence = conversation.sequence + 1;
    await transaction
      .update(conversations)
      .set({ sequence })
      .where(eq(conversations.id, conversation.id));
    await transaction
      .insert(hiddenMessages)
      .values({ messageId, userId, conversationId: conversation.id, sequence })
      .onConflictDoUpdate({
        target: [hiddenMessages.messageId, hiddenMessages.userId],
        set: { sequence },
      });
    const tombstone = buildMessage(toHiddenRow(message, sequence), '');
    await broadcastEvent(transaction, [userId], { type: 'message.deleted', message: tombstone });
    return tombstone;
  });
}
