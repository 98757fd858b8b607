import { v4 as generateUuid } from 'uuid';
import type { LocalAttachment } from '../../database/stored-attachment';
import { getDraftBody, type Draft } from '../draft';
import { getLastActivityMs, type LocalConversation } from '../local-conversation';
import { createLocalMessage, isUnsent, toTombstone, type LocalMessage } from '../local-message';
import { findMentions } from '../mentions';
import type { ChatContext } from './context';
import { removeConversation } from './save-conversations';
import { updateConversation, updateMessage } from './update-conversation';

/** Keeps the order written when the phone's clock moves back. */
function getNextMessageTimeMs({ services }: ChatContext, conversation: LocalConversation): number {
  return Math.max(services.serverClock.now(), getLastActivityMs(conversation) + 1);
}

/** The fields of one message for each file. Documents come first, so that an album is contiguous. */
function listFileFields(attachments: LocalAttachment[]): Partial<LocalMessage>[] {
  const documents = attachments.filter(({ kind }) => kind === 'document');
  const media = attachments.filter(({ kind }) => kind !== 'document');
  const albumId = media.length > 1 ? generateUuid() : undefined;
  return [
    ...documents.map(localAttachment => ({ localAttachment })),
    ...media.map(localAttachment => ({ localAttachment, albumId })),
  ];
}

/** Stores a draft as pending messages, which the outbox then sends. The last one has the text. */
export async function enqueueDraft(
  context: ChatContext,
  conversationId: string,
  draft: Draft,
): Promise<void> {
  const body = getDraftBody(draft.text);
  const fileFields = listFileFields(draft.attachments);
  await updateConversation(context, conversationId, conversation => {
    const textFields = {
      body,
      mentions: findMentions(body, conversation),
      replyToId: draft.replyToId,
    };
    const messageFields = [...fileFields.slice(0, -1), { ...fileFields.at(-1), ...textFields }];
    const firstTimeMs = getNextMessageTimeMs(context, conversation);
    return {
      messages: messageFields.map((fields, index) =>
        createLocalMessage({
          ...fields,
          conversationId,
          senderId: context.userId,
          clientId: generateUuid(),
          createdAtMs: firstTimeMs + index,
        }),
      ),
    };
  });
}

/** Does nothing when the message has been sent or cancelled in the meantime. */
export async function updateUnsentMessage(
  context: ChatContext,
  message: LocalMessage,
  fields: Partial<LocalMessage>,
): Promise<void> {
  await updateMessage(context, message, stored =>
    isUnsent(stored) ? { ...stored, ...fields } : null,
  );
}

/** Keeps the `clientId`. A file is uploaded again, because the server purges unattached uploads. */
export async function retryMessage(context: ChatContext, message: LocalMessage): Promise<void> {
  await updateMessage(context, message, (stored, conversation) => {
    if (stored.state !== 'failed') return null;
    const createdAtMs = getNextMessageTimeMs(context, conversation);
    return { ...stored, createdAtMs, state: 'pending', failureCode: null, attachment: null };
  });
}

/**
 * The server may have the message although no ack arrived. So a tombstone with a pending deletion
 * stays, and if a sync ever brings the message, it is deleted for everyone.
 */
export async function cancelMessage(context: ChatContext, message: LocalMessage): Promise<void> {
  const conversation = await updateMessage(context, message, stored => ({
    ...(isUnsent(stored) ? toTombstone(stored, 'hidden') : stored),
    pendingChanges: { deletion: true },
  }));
  if (conversation?.sendPermission === 'removed')
    await removeConversation(context, conversation.id);
}
