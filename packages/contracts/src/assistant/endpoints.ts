import { z } from 'zod';
import { defineEndpoint, timestampSchema } from '../common';

const assistantStatusSchema = z.object({
  /** False when the server has no model. */
  isAvailable: z.boolean(),
  remainingCount: z.int(),
  resetsAt: timestampSchema,
});
export type AssistantStatus = z.infer<typeof assistantStatusSchema>;

export const getAssistantStatusEndpoint = defineEndpoint({
  method: 'get',
  path: '/assistant',
  summary: "Get the assistant's availability and the caller's remaining messages for the day",
  response: assistantStatusSchema,
});

export const clearAssistantHistoryEndpoint = defineEndpoint({
  method: 'delete',
  path: '/assistant/messages',
  summary: "Erase the caller's assistant messages, without resetting the daily count",
});
