import { z } from 'zod';
import { attachmentSchema } from '../attachments';
import {
  clientIdSchema,
  createTolerantEnumSchema,
  defineEndpoint,
  idSchema,
  timestampSchema,
} from '../common';
import { DELETE_FOR_EVERYONE_WINDOW_MS } from './limits';
import { anySystemEventSchema } from './system-events';

/**
 * A message only moves forward in this list, so of two copies the one with the later state wins.
 * - `deleted`: deleted for everyone, and shown as a placeholder.
 * - `hidden`: deleted for the caller, cleared or removed with its sender's account, and not shown.
 *
 * Both are tombstones: `body` is empty and `attachment` is null.
 */
export const MESSAGE_STATES = ['sent', 'deleted', 'hidden'] as const;

export const REPLY_OUTCOMES = ['completed', 'stopped', 'failed'] as const;

export const sequenceSchema = z.int32().nonnegative();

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
  state: z.enum(MESSAGE_STATES),
  /** The display order. It is strictly increasing in a conversation, and never changes. */
  createdAt: timestampSchema,
  /** The sequence number of the message's latest change. A deletion gives it a new one. */
  sequence: sequenceSchema,
});
export type Message = z.infer<typeof messageSchema>;

export function isWithinDeletionWindow(createdAtMs: number, nowMs: number): boolean {
  return nowMs - createdAtMs <= DELETE_FOR_EVERYONE_WINDOW_MS;
}

const messageParamsSchema = z.object({ messageId: idSchema });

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
