import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';
import { REQUEST_NOTE_LENGTH } from './limits';

const requestParamsSchema = z.object({ requestId: idSchema });

/** A pending request. It has no state, so that its sender cannot detect that it was declined. */
const chatRequestSchema = z.object({
  id: idSchema,
  /** The sender of an incoming request, and the recipient of an outgoing one. */
  peer: publicProfileSchema,
  note: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

const chatRequestListsSchema = z.object({
  incoming: z.array(chatRequestSchema),
  outgoing: z.array(chatRequestSchema),
});
export type ChatRequestLists = z.infer<typeof chatRequestListsSchema>;

export const newChatRequestSchema = z.object({
  toId: idSchema,
  /** Line breaks become spaces, so that a note cannot push Accept and Decline off the screen. */
  note: createSingleLineSchema(REQUEST_NOTE_LENGTH).optional(),
  /** From the recipient's contact link. It reaches a recipient who is not discoverable. */
  contactToken: z.string().optional(),
});
export type NewChatRequest = z.infer<typeof newChatRequestSchema>;

const sendRequestResultSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending'), requestId: idSchema }),
  z.object({ state: z.literal('accepted'), conversationId: idSchema }),
]);
export type SendRequestResult = z.infer<typeof sendRequestResultSchema>;

export const listChatRequestsEndpoint = defineEndpoint({
  method: 'get',
  path: '/requests',
  summary: "List the caller's pending chat requests, newest first",
  response: chatRequestListsSchema,
});

export const sendChatRequestEndpoint = defineEndpoint({
  method: 'post',
  path: '/requests',
  summary: "Send a chat request, or accept the recipient's own; a repeat returns the first result",
  body: newChatRequestSchema,
  response: sendRequestResultSchema,
});

export const acceptChatRequestEndpoint = defineEndpoint({
  method: 'post',
  path: '/requests/{requestId}/accept',
  summary: 'Accept an incoming request, which creates the direct conversation',
  params: requestParamsSchema,
  response: z.object({ conversationId: idSchema }),
});

export const declineChatRequestEndpoint = defineEndpoint({
  method: 'post',
  path: '/requests/{requestId}/decline',
  summary: 'Hide an incoming request without notifying its sender',
  params: requestParamsSchema,
});

export const restoreChatRequestEndpoint = defineEndpoint({
  method: 'delete',
  path: '/requests/{requestId}/decline',
  summary: 'Undo a decline, so that the request is listed again',
  params: requestParamsSchema,
});

export const withdrawChatRequestEndpoint = defineEndpoint({
  method: 'delete',
  path: '/requests/{requestId}',
  summary: "Withdraw an outgoing request, which still counts towards the day's limit",
  params: requestParamsSchema,
});

export const requestNewEvent = defineEvent('request.new', { requestId: idSchema });
export type RequestNewEvent = z.infer<typeof requestNewEvent>;
