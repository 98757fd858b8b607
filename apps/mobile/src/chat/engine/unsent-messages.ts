import { v4 as generateUuid } from 'uuid';
import { findConversation, findMessage } from '../../database/chat/queries';
import type { Draft } from '../draft';
import { getLastActivityMs, type LocalConversation } from '../local-conversation';
import { getLocalId, isUnsent, type LocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

/** Keeps the order written when the phone's clock is behind or moves back. */
function getNextMessageTimeMs(conversation: LocalConversation): number {
  return Math.max(Date.now(), getLastActivityMs(conversation) + 1);
}

/** Stores a pending message, which the outbox then sends. */
export async function enqueueMessage(
  context: ChatContext,
  conversationId: string,
  { text, attachment }: Draft,
): Promise<void> {
  const identity = { senderId: context.userId, clientId: generateUuid() };
  await updateConversation(context, conversationId, conversation => ({
    messages: [
      {
        ...identity,
        localId: getLocalId(identity),
        serverId: null,
        conversationId,
        body: text.trim(),
        attachment: null,
        localAttachment: attachment,
        state: 'pending',
        failureCode: null,
        createdAtMs: getNextMessageTimeMs(conversation),
      },
    ],
  }));
}

/** Does nothing when the message has been sent or cancelled in the meantime. */
export async function updateUnsentMessage(
  context: ChatContext,
  { conversationId, localId }: LocalMessage,
  fields: Partial<LocalMessage>,
): Promise<void> {
  await updateConversation(context, conversationId, async () => {
    const storedMessage = await findMessage(context.services.database, localId);
    return storedMessage && isUnsent(storedMessage)
      ? { messages: [{ ...storedMessage, ...fields }] }
      : null;
  });
}

/** Keeps the `clientId`. A file is uploaded again, because the server purges unattached uploads. */
export async function retryMessage(context: ChatContext, message: LocalMessage): Promise<void> {
  const conversation = await findConversation(context.services.database, message.conversationId);
  if (!conversation) return;
  await updateUnsentMessage(context, message, {
    createdAtMs: getNextMessageTimeMs(conversation),
    state: 'pending',
    failureCode: null,
    attachment: null,
  });
}

/** A message that had already reached the server returns as sent, because its recipients have it. */
export async function cancelMessage(
  context: ChatContext,
  { conversationId, localId }: LocalMessage,
): Promise<void> {
  await updateConversation(context, conversationId, async () => {
    const storedMessage = await findMessage(context.services.database, localId);
    return storedMessage && isUnsent(storedMessage) ? { removedLocalIds: [localId] } : null;
  });
}
