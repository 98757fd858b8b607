/**
 * A user's first `ai.ask` creates a conversation of kind `ai`. Questions and replies are ordinary
 * messages in it, and sync like any others; `message.send` is rejected there. One exchange is:
 *
 *   ai.ask -> message.ack, ai.delta ..., ai.done
 *
 * The ack and the deltas go to the requesting socket, and `ai.done` to all of the user's. The reply's
 * `message.new` may arrive before or after `ai.done`. If the socket drops, the server still finishes
 * and stores the reply. Every event, and the reply, carries the question's `clientId`.
 */
import { z } from 'zod';
import { MESSAGE_MAX_LENGTH, REPLY_OUTCOMES } from '../chat';
import { clientIdSchema, createTextSchema, createTolerantEnumSchema, defineEvent } from '../common';

/**
 * Client to server. A rejection is `error {code, clientId}` and stores nothing. Sending a `clientId`
 * again retries its question if that has no reply, and resumes a reply in progress: the socket
 * gets the ack, the text so far as one delta, and the remaining deltas. On another server instance
 * it gets no deltas, only the ack and then the stored reply.
 */
export const askAssistantEvent = defineEvent('ai.ask', {
  clientId: clientIdSchema,
  body: createTextSchema({ min: 1, max: MESSAGE_MAX_LENGTH }),
});
export type AskAssistantEvent = z.infer<typeof askAssistantEvent>;

/** Client to server. Ends the reply to `clientId`, or else all of the user's replies in progress. */
export const stopAssistantEvent = defineEvent('ai.stop', { clientId: clientIdSchema.optional() });
export type StopAssistantEvent = z.infer<typeof stopAssistantEvent>;

/** `text` is appended to the reply. */
export const assistantDeltaEvent = defineEvent('ai.delta', {
  clientId: clientIdSchema,
  text: z.string(),
});
export type AssistantDeltaEvent = z.infer<typeof assistantDeltaEvent>;

/** Whatever the outcome, a reply that has any text is stored with it, and counted. */
export const assistantDoneEvent = defineEvent('ai.done', {
  clientId: clientIdSchema,
  outcome: createTolerantEnumSchema(REPLY_OUTCOMES, 'failed'),
});
export type AssistantDoneEvent = z.infer<typeof assistantDoneEvent>;
export type ReplyOutcome = AssistantDoneEvent['outcome'];
