/**
 * AI in direct and group conversations. One task is:
 *
 *   ai.task -> ai.task.ack, ai.delta ..., ai.done
 *
 * Every event goes to the requesting socket only, and the server stores no result.
 */
import { z } from 'zod';
import { MESSAGE_MAX_LENGTH } from '../chat';
import {
  clientIdSchema,
  createTextSchema,
  defineEvent,
  idSchema,
  timestampSchema,
} from '../common';

const aiTaskSchema = z.discriminatedUnion('kind', [
  /** Covers the messages that were created at `since` or later, or else the newest. */
  z.object({
    kind: z.literal('summarize'),
    conversationId: idSchema,
    since: timestampSchema.optional(),
  }),
  z.object({ kind: z.literal('draft_reply'), conversationId: idSchema }),
  z.object({ kind: z.literal('translate'), conversationId: idSchema, messageId: idSchema }),
  /** Reads no conversation, so it works wherever AI is off. */
  z.object({
    kind: z.literal('improve_draft'),
    draft: createTextSchema({ min: 1, max: MESSAGE_MAX_LENGTH }),
  }),
]);
export type AiTask = z.infer<typeof aiTaskSchema>;

/** Client to server. It counts as one assistant message. A rejection is `error {code, clientId}`. */
export const aiTaskEvent = defineEvent('ai.task', {
  clientId: clientIdSchema,
  task: aiTaskSchema,
  /** The BCP 47 tag of the language for a summary or a translation. */
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{1,8}){0,8}$/),
});
export type AiTaskEvent = z.infer<typeof aiTaskEvent>;

export const aiTaskAckEvent = defineEvent('ai.task.ack', {
  clientId: clientIdSchema,
  /** How many of the conversation's messages the model receives. */
  messageCount: z.int(),
});
export type AiTaskAckEvent = z.infer<typeof aiTaskAckEvent>;
