/**
 * The sync protocol.
 *
 * Each change to a conversation's messages (new, edited, reacted to, deleted, hidden, expired) takes
 * that conversation's next sequence number: 1, 2, 3 and so on, in commit order. A device stores one
 * cursor per conversation, and has applied every change up to it. It writes messages and cursor in
 * one transaction.
 *
 * 1. After the socket's `ready`, fetch `listConversationVersionsEndpoint`, and stop if it matches
 *    what is stored. Otherwise fetch every page of `GET /conversations`. Remove a conversation that
 *    was stored before the listing began and is not in it.
 * 2. For a conversation that is new to the device, store `lastMessage` and take `sequence` as the
 *    cursor. Older messages come from `listMessagesEndpoint`, which never moves the cursor. A
 *    conversation whose `joinedAt` has changed is removed first, and then counts as new.
 * 3. For a known one whose `sequence` or last message differs, fetch `listChangesEndpoint` until
 *    `hasMore` is false. After `cursor_invalid` it counts as new.
 * 4. On `message.new`, `message.updated` or `message.deleted`, compare `message.sequence` with the
 *    cursor. At cursor + 1, apply it and advance. At or below the cursor, ignore it. Above, do step
 *    3: gaps are normal, because another member's "Delete for me" takes a number too.
 * 5. On `conversation.updated`, or an event for an unknown conversation, fetch
 *    `GET /conversations/{id}` and do step 2 or 3. A 404 removes the local copy.
 *
 * An ack, or a response that holds one message, never moves the cursor.
 */
import { z } from 'zod';
import { defineEndpoint, idSchema, publicProfileSchema, timestampSchema } from '../common';
import { conversationParamsSchema, conversationSchema } from './conversations';
import { CHANGE_PAGE_SIZE } from './limits';
import { messageSchema, sequenceSchema } from './messages';

const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  /** The senders of `messages` and the people that they name, former members included. */
  senders: z.array(publicProfileSchema),
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const changePageSchema = messagePageSchema.extend({
  /** The next `after`. It also covers the changes that the caller cannot see. */
  cursor: sequenceSchema,
});
export type ChangePage = z.infer<typeof changePageSchema>;

const conversationVersionSchema = conversationSchema
  .pick({
    id: true,
    sequence: true,
    detailsHash: true,
    sendPermission: true,
    lastReadAt: true,
    readByAllAt: true,
  })
  .extend({ lastMessageId: idSchema.nullable() });
export type ConversationVersion = z.infer<typeof conversationVersionSchema>;

export const listConversationVersionsEndpoint = defineEndpoint({
  method: 'get',
  path: '/conversation-versions',
  summary: "List the fields that show whether a device's conversations are up to date",
  response: z.object({
    /** Time limits and expiry go by this clock. */
    serverTime: timestampSchema,
    versions: z.array(conversationVersionSchema),
  }),
});

/** Omits hidden messages. Without `before`, it returns the newest page. */
export const listMessagesEndpoint = defineEndpoint({
  method: 'get',
  path: '/conversations/{conversationId}/messages',
  summary: 'List the messages created before a time, newest first',
  params: conversationParamsSchema,
  query: z.object({
    before: timestampSchema.optional(),
    /** Defaults to `HISTORY_PAGE_SIZE`. */
    limit: z.coerce.number<number>().int().min(1).max(CHANGE_PAGE_SIZE).optional(),
  }),
  response: messagePageSchema,
});

const sequenceParameterSchema = z.coerce.number<number>().pipe(sequenceSchema);

const changeQuerySchema = z.object({
  after: sequenceParameterSchema,
  /** The message id and sequence number of the last change that the device applied. */
  lastChangeId: idSchema.optional(),
  lastChangeSequence: sequenceParameterSchema.optional(),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

/**
 * Each message is in its current state. A tombstone may be older than the device's oldest history
 * page, so the next `before` comes from that page and not from the oldest stored row.
 *
 * It fails with `cursor_invalid` when the server has lost changes that the device applied, as after
 * a restore from a backup.
 */
export const listChangesEndpoint = defineEndpoint({
  method: 'get',
  path: '/conversations/{conversationId}/changes',
  summary: 'List the messages that changed after a sequence number, in sequence order',
  params: conversationParamsSchema,
  query: changeQuerySchema,
  response: changePageSchema,
});
