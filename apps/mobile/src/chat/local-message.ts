import { isWithinChangeWindow, type Message } from '@wardroom/contracts/chat';
import { getSortKey, type LocalMessage } from '../database/chat/message-record';

export type { LocalMessage };

/** The row id. The outbox, an ack, a live event and a sync all derive the same one. */
export function getLocalId({ senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>): string {
  return `${senderId ?? 'ai'}.${clientId}`;
}

/** A pending message, unless `fields` has another state. */
export function createLocalMessage(
  fields: Pick<LocalMessage, 'conversationId' | 'senderId' | 'clientId' | 'createdAtMs'> &
    Partial<LocalMessage>,
): LocalMessage {
  return {
    localId: getLocalId(fields),
    serverId: null,
    body: '',
    attachment: null,
    localAttachment: null,
    state: 'pending',
    failureCode: null,
    sequence: 0,
    ...fields,
  };
}

export function toLocalMessage(message: Message): LocalMessage {
  return {
    localId: getLocalId(message),
    serverId: message.id,
    conversationId: message.conversationId,
    senderId: message.senderId,
    clientId: message.clientId,
    body: message.body,
    attachment: message.attachment,
    systemEvent: message.systemEvent,
    replyOutcome: message.replyOutcome,
    localAttachment: null,
    replyToId: message.replyToId,
    mentions: message.mentions,
    albumId: message.albumId,
    reactions: message.reactions,
    isEdited: message.editedAt ? true : undefined,
    state: message.state,
    sequence: message.sequence,
    failureCode: null,
    createdAtMs: Date.parse(message.createdAt),
    expiresAtMs: message.expiresAt ? Date.parse(message.expiresAt) : undefined,
  };
}

export function isUnsent({ state }: LocalMessage): boolean {
  return state === 'pending' || state === 'failed';
}

export function isTombstone({ state }: LocalMessage): boolean {
  return state === 'deleted' || state === 'hidden';
}

export function isUnread(message: LocalMessage, userId: string, lastReadAtMs: number): boolean {
  if (message.systemEvent && message.senderId === null) return false;
  return (
    message.state === 'sent' && message.senderId !== userId && message.createdAtMs > lastReadAtMs
  );
}

/** Whether `userId` can edit `message` or delete it for everyone. `nowMs` is the server's time. */
export function canChangeMessage(message: LocalMessage, userId: string, nowMs: number): boolean {
  const { senderId, state, createdAtMs } = message;
  return senderId === userId && state === 'sent' && isWithinChangeWindow(createdAtMs, nowMs);
}

export function isMentioned(
  { mentions = [] }: Pick<LocalMessage, 'mentions'>,
  userId: string,
): boolean {
  return mentions.some(mention => mention.userId === userId);
}

/** Keeps the message's identity and position, and none of its content. */
export function toTombstone(message: LocalMessage, state: 'deleted' | 'hidden'): LocalMessage {
  const { serverId, conversationId, senderId, clientId, sequence, createdAtMs } = message;
  const identity = { serverId, conversationId, senderId, clientId, sequence, createdAtMs };
  return createLocalMessage({ ...identity, state });
}

/** The higher sequence number wins. The user's pending changes stay until the message is erased. */
export function mergeMessage(stored: LocalMessage, incoming: LocalMessage): LocalMessage {
  const isFinal = stored.state === 'hidden' && stored.serverId !== null;
  if (isFinal || incoming.sequence < stored.sequence) return stored;
  if (incoming.state !== 'sent') return incoming;
  const { pendingChanges, changeFailureCode, revertedEditBody } = stored;
  return { pendingChanges, changeFailureCode, revertedEditBody, ...incoming };
}

/** The message as the user sees it: the server's copy, with its pending changes. */
export function applyPendingChanges(message: LocalMessage): LocalMessage {
  if (!message.pendingChanges) return message;
  const { deletion, edit, reaction } = message.pendingChanges;
  if (deletion) return toTombstone(message, 'deleted');
  const editedMessage = edit
    ? { ...message, body: edit.body, mentions: edit.mentions, isEdited: true }
    : message;
  if (!reaction) return editedMessage;
  const { [reaction.userId]: _previous, ...reactions } = message.reactions ?? {};
  if (reaction.emoji) reactions[reaction.userId] = reaction.emoji;
  return { ...editedMessage, reactions };
}

/** Oldest first. */
export function sortMessages(messages: LocalMessage[]): LocalMessage[] {
  return [...messages].sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function needsUpload({ localAttachment, attachment }: LocalMessage): boolean {
  return localAttachment !== null && attachment === null;
}

/** True for a photo or a video. */
export function hasMedia({ localAttachment, attachment }: LocalMessage): boolean {
  const kind = (localAttachment ?? attachment)?.kind;
  return kind === 'image' || kind === 'video';
}
