import type { Message, MessageEdit } from '@wardroom/contracts/chat';
import { and, eq, isNull } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../../context';
import { requireConsent } from '../membership';
import { matchVisibleMessages } from '../message-visibility';
import { memberships, messages, type MessageRow } from '../tables';
import { publishMessageChange } from './delivery';
import { lockMessage, requireWithinChangeWindow, takeNextSequence } from './message-access';
import { decodeMessage, decryptBody } from './message-rows';

/** `getFields` returns null when the message already has the requested value, as after a retry. */
async function changeVisibleMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  getFields: (message: MessageRow) => Partial<MessageRow> | null,
): Promise<Message> {
  const isChangeable = and(
    matchVisibleMessages(memberships, context.clock.now()),
    eq(messages.state, 'sent'),
    isNull(messages.systemEvent),
  );
  const row = await context.database.transaction(async transaction => {
    const locked = await lockMessage(transaction, userId, messageId, isChangeable);
    const fields = getFields(locked.message);
    if (!fields) return locked.message;
    await requireConsent(transaction, locked.conversation, userId);
    const sequence = await takeNextSequence(transaction, locked.conversation);
    await publishMessageChange(transaction, messageId, { isUpdate: true });
    return transaction
      .update(messages)
      .set({ ...fields, sequence })
      .where(eq(messages.id, messageId))
      .returning()
      .then(getFirstRow);
  });
  return decodeMessage(context, row);
}

export function editMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  { body, mentions }: MessageEdit,
): Promise<Message> {
  const { keyring, clock } = context;
  const editedAt = clock.now();
  return changeVisibleMessage(context, userId, messageId, message => {
    if (message.senderId !== userId)
      throw new AppError('forbidden', `the caller did not send message ${messageId}`);
    if (body === decryptBody(keyring, message)) return null;
    if (body === '' && !message.attachmentId)
      throw new AppError('invalid_request', 'body.body: must not be empty without an attachment');
    requireWithinChangeWindow(message, editedAt, 'edit_window_expired');
    const encryptedBody = encryptText(keyring, body, messageId);
    return { encryptedBody, mentions: mentions ?? null, editedAt };
  });
}

export function setReaction(
  context: ServerContext,
  userId: string,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  return changeVisibleMessage(context, userId, messageId, message => {
    const { [userId]: previousEmoji = null, ...reactions } = message.reactions ?? {};
    if (emoji === previousEmoji) return null;
    if (emoji) reactions[userId] = emoji;
    return { reactions: Object.keys(reactions).length > 0 ? reactions : null };
  });
}
