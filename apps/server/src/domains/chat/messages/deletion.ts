import type { Message } from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { ServerContext } from '../../context';
import { broadcastEvent } from '../../../infrastructure/realtime/broadcast';
import { hiddenMessages, messages } from '../tables';
import { publishMessageChange } from './delivery';
import {
  lockMessage,
  requireMessage,
  requireWithinChangeWindow,
  takeNextSequence,
} from './message-access';
import { buildMessage, toHiddenRow } from './message-rows';
import { eraseMessages } from './tombstones';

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
    requireWithinChangeWindow(message, now, 'deletion_window_expired');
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
    const sequence = await takeNextSequence(transaction, conversation);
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
