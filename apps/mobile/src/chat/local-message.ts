import { attachmentSchema } from '@wardroom/contracts/attachments';
import { MESSAGE_STATES, type Message } from '@wardroom/contracts/chat';
import { z } from 'zod';
import { localAttachmentSchema } from '../database/stored-attachment';

/** Larger than any timestamp, so that pending messages sort last whatever the phone's clock says. */
export const PENDING_SORT_OFFSET = 1e14;

export const localMessageSchema = z.object({
  localId: z.string(),
  /** Null until the server has stored the message. */
  serverId: z.string().nullable(),
  conversationId: z.string(),
  /** Null for the assistant's replies. */
  senderId: z.string().nullable(),
  clientId: z.string(),
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  /** Set on a system message. Its other fields are parsed when it is shown. */
  systemEvent: z.looseObject({ kind: z.string() }).optional(),
  replyOutcome: z.enum(['completed', 'stopped', 'failed']).optional(),
  /** The picked file. It is kept until the message is sent, so that Retry can upload it again. */
  localAttachment: localAttachmentSchema.nullable(),
  state: z.enum(['pending', 'failed', ...MESSAGE_STATES]),
  /** The error code of a `failed` message. */
  failureCode: z.string().nullable(),
  /** The server's time, or the phone's while the message is unsent. */
  createdAtMs: z.number(),
});
export type LocalMessage = z.infer<typeof localMessageSchema>;

const STATE_RANKS = { pending: 0, failed: 0, sent: 1, deleted: 2, hidden: 3 };

/** The row id. The outbox, an ack, a live event and a sync all derive the same one. */
export function getLocalId({ senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>): string {
  return `${senderId ?? 'ai'}.${clientId}`;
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
    state: message.state,
    failureCode: null,
    createdAtMs: Date.parse(message.createdAt),
  };
}

export function isUnsent({ state }: LocalMessage): boolean {
  return state === 'pending' || state === 'failed';
}

export function isUnread(message: LocalMessage, userId: string, lastReadAtMs: number): boolean {
  if (message.systemEvent && message.senderId === null) return false;
  return (
    message.state === 'sent' && message.senderId !== userId && message.createdAtMs > lastReadAtMs
  );
}

/** True when `incoming` is older than `stored`, such as the text of a message since deleted. */
export function isStaleCopy(incoming: LocalMessage, stored: LocalMessage): boolean {
  return STATE_RANKS[incoming.state] < STATE_RANKS[stored.state];
}

/** A failed message keeps its time, so that it does not stay the conversation's last message. */
export function getSortKey(message: LocalMessage): number {
  return message.createdAtMs + (message.state === 'pending' ? PENDING_SORT_OFFSET : 0);
}

/** Oldest first. */
export function sortMessages(messages: LocalMessage[]): LocalMessage[] {
  return [...messages].sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function needsUpload({ localAttachment, attachment }: LocalMessage): boolean {
  return localAttachment !== null && attachment === null;
}
