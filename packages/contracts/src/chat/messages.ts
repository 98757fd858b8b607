import { z } from 'zod';
import { attachmentSchema } from '../attachments';
import {
  clientIdSchema,
  createTextSchema,
  createTolerantEnumSchema,
  defineEndpoint,
  idSchema,
  timestampSchema,
} from '../common';
import {
  GROUP_MAX_MEMBER_COUNT,
  MESSAGE_CHANGE_WINDOW_MS,
  MESSAGE_MAX_LENGTH,
  REACTION_EMOJIS,
} from './limits';
import { anySystemEventSchema } from './system-events';

/**
 * - `deleted`: deleted for everyone, and shown as a placeholder.
 * - `hidden`: deleted for the caller, expired, cleared or removed with its sender's account, and
 *   not shown. It is final.
 *
 * Both are tombstones: `body` is empty, `attachment` is null and the optional content is absent.
 */
export const MESSAGE_STATES = ['sent', 'deleted', 'hidden'] as const;

export const REPLY_OUTCOMES = ['completed', 'stopped', 'failed'] as const;

export const sequenceSchema = z.int32().nonnegative();

export const messageBodySchema = createTextSchema({ min: 0, max: MESSAGE_MAX_LENGTH });

/** `offset` and `length` locate `@Name` in the trimmed `body`, in UTF-16 code units. */
const mentionSchema = z.object({
  userId: idSchema,
  offset: z.int32().nonnegative(),
  length: z.int32().positive(),
});
export type Mention = z.infer<typeof mentionSchema>;

export const mentionsSchema = z.array(mentionSchema).max(GROUP_MAX_MEMBER_COUNT);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Null for the assistant's replies and for system messages. */
  senderId: idSchema.nullable(),
  senderType: z.enum(['user', 'ai']),
  /** Unique per sender. An assistant reply has the `clientId` of its question. */
  clientId: clientIdSchema,
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  /** Set on a system message, whose `body` is a plain-text summary of it. */
  systemEvent: anySystemEventSchema.optional(),
  /** How an assistant reply ended. A reply without it is complete. */
  replyOutcome: createTolerantEnumSchema(REPLY_OUTCOMES, 'failed').optional(),
  /** The quoted message, in the same conversation. The caller may be unable to see it. */
  replyToId: idSchema.optional(),
  mentions: mentionsSchema.optional(),
  /** Shared by the photos and videos that were sent together. */
  albumId: idSchema.optional(),
  /** Each reacting user's emoji, by user id. */
  reactions: z.record(z.string(), z.string()).optional(),
  editedAt: timestampSchema.optional(),
  /** A client erases its copy at this time, without waiting for the tombstone. */
  expiresAt: timestampSchema.optional(),
  state: z.enum(MESSAGE_STATES),
  /** The display order. It is strictly increasing in a conversation, and never changes. */
  createdAt: timestampSchema,
  /** The sequence number of the message's latest change. Of two copies, the higher one wins. */
  sequence: sequenceSchema,
});
export type Message = z.infer<typeof messageSchema>;

export function isWithinChangeWindow(createdAtMs: number, nowMs: number): boolean {
  return nowMs - createdAtMs <= MESSAGE_CHANGE_WINDOW_MS;
}

const messageParamsSchema = z.object({ messageId: idSchema });

export const getMessageEndpoint = defineEndpoint({
  method: 'get',
  path: '/messages/{messageId}',
  summary: 'Get one message, such as the original of a quote',
  params: messageParamsSchema,
  response: messageSchema,
});

const messageEditSchema = z.object({
  body: messageBodySchema,
  mentions: mentionsSchema.optional(),
});
export type MessageEdit = z.infer<typeof messageEditSchema>;

export const editMessageEndpoint = defineEndpoint({
  method: 'patch',
  path: '/messages/{messageId}',
  summary: "Replace the text and mentions of the caller's message",
  params: messageParamsSchema,
  body: messageEditSchema,
  response: messageSchema,
});

export const reactionEmojiSchema = z.enum(REACTION_EMOJIS);

export const setReactionEndpoint = defineEndpoint({
  method: 'put',
  path: '/messages/{messageId}/reaction',
  summary: "Set the caller's one reaction to a message, or remove it with null",
  params: messageParamsSchema,
  body: z.object({ emoji: reactionEmojiSchema.nullable() }),
  response: messageSchema,
});

export const deleteMessageEndpoint = defineEndpoint({
  method: 'delete',
  path: '/messages/{messageId}',
  summary: "Delete the caller's message for everyone, and return its tombstone",
  params: messageParamsSchema,
  response: messageSchema,
});

export const hideMessageEndpoint = defineEndpoint({
  method: 'post',
  path: '/messages/{messageId}/hide',
  summary: 'Delete a message for the caller, and return its tombstone',
  params: messageParamsSchema,
  response: messageSchema,
});
