// The endpoints of the sync protocol, which docs/api.md describes.
import { z } from 'zod';
import { defineEndpoint, idSchema, publicProfileSchema, timestampSchema } from '../common';
import { conversationParamsSchema, conversationSchema } from './conversations';
import { CHANGE_PAGE_SIZE } from './limits';
import { messageSchema, sequenceSchema } from './messages';

const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  /** The senders of `messages` and the users that they name, former members included. */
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
  query: z.object({ cursor: idSchema.optional() }),
  response: z.object({
    /** Time limits and expiry go by this clock. */
    serverTime: timestampSchema,
    versions: z.array(conversationVersionSchema),
    nextCursor: idSchema.nullable(),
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
  /** The latest `createdAt` that the device has received. */
  lastSentAt: timestampSchema.optional(),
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
