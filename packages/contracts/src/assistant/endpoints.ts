import { z } from 'zod';
import { clientIdSchema, defineEndpoint, timestampSchema } from '../common';

const assistantStatusSchema = z.object({
  /** False when the server has no model. */
  isAvailable: z.boolean(),
  /** Who receives the content that is sent to the model. Null without a model. */
  providerName: z.string().nullable(),
  /** The `clientId` of each question whose reply is in progress. */
  activeClientIds: z.array(clientIdSchema),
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
