import type { z } from 'zod';
import { clientIdSchema, defineEvent, idSchema, timestampSchema } from '../common';
import { mentionsSchema, messageBodySchema, messageSchema } from './messages';

/**
 * Client to server. The response is `message.ack` or `error {code, clientId}`. Send it again
 * after `internal_error` or `rate_limited`; any other code is permanent.
 */
export const sendMessageEvent = defineEvent('message.send', {
  clientId: clientIdSchema,
  conversationId: idSchema,
  body: messageBodySchema,
  attachmentId: idSchema.nullish(),
  replyToId: idSchema.optional(),
  mentions: mentionsSchema.optional(),
  albumId: idSchema.optional(),
}).refine(event => event.body !== '' || Boolean(event.attachmentId), {
  path: ['body'],
  error: 'must not be empty without attachmentId',
});
export type SendMessageEvent = z.infer<typeof sendMessageEvent>;

/** Client to server. Moves `lastReadAt` forward to `messageId`, or else to the newest message. */
export const readEvent = defineEvent('read', {
  conversationId: idSchema,
  messageId: idSchema.optional(),
});
export type ReadEvent = z.infer<typeof readEvent>;

/** Client to server, every `TYPING_INTERVAL_MS` while the user types. It has no response. */
export const typingEvent = defineEvent('typing', { conversationId: idSchema });
export type TypingEvent = z.infer<typeof typingEvent>;

/** To the sending socket, after the commit. A resend gets the original ack and no `message.new`. */
export const messageAckEvent = defineEvent('message.ack', {
  clientId: clientIdSchema,
  id: idSchema,
  createdAt: timestampSchema,
});
export type MessageAckEvent = z.infer<typeof messageAckEvent>;

/** To every socket of every member, the sending one included. It may precede the ack. */
export const newMessageEvent = defineEvent('message.new', { message: messageSchema });

/** Carries the whole message after an edit or a reaction, to every member who can see it. */
export const messageUpdatedEvent = defineEvent('message.updated', { message: messageSchema });

/** Carries the tombstone: to every member if it is `deleted`, and to one user if it is `hidden`. */
export const messageDeletedEvent = defineEvent('message.deleted', { message: messageSchema });

/**
 * The conversation was created, its name or members changed, or many of its messages changed at
 * once. A member who was removed gets it too.
 */
export const conversationUpdatedEvent = defineEvent('conversation.updated', {
  conversationId: idSchema,
});
export type ConversationUpdatedEvent = z.infer<typeof conversationUpdatedEvent>;

/** To the reader's own sockets, when `lastReadAt` has moved. */
export const conversationReadEvent = defineEvent('conversation.read', {
  conversationId: idSchema,
  lastReadAt: timestampSchema,
});
export type ConversationReadEvent = z.infer<typeof conversationReadEvent>;

/** To the members with read receipts on, when their `readByAllAt` has moved. */
export const readByAllEvent = defineEvent('conversation.read_by_all', {
  conversationId: idSchema,
  readByAllAt: timestampSchema,
});
export type ReadByAllEvent = z.infer<typeof readByAllEvent>;

/** To the other members with read receipts on. */
export const memberTypingEvent = defineEvent('conversation.typing', {
  conversationId: idSchema,
  userId: idSchema,
});
export type MemberTypingEvent = z.infer<typeof memberTypingEvent>;
