import { z } from 'zod';
import { createTextSchema, defineEndpoint, idSchema } from '../common';
import { REPORT_COMMENT_LENGTH } from './limits';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'impersonation',
  'harmful',
  'inaccurate',
  'other',
] as const;

export const reportDetailsSchema = z.object({
  /** A repeat with this id replaces the report. */
  id: idSchema.optional(),
  reason: z.enum(REPORT_REASONS),
  comment: createTextSchema(REPORT_COMMENT_LENGTH).optional(),
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

export const reportUserEndpoint = defineEndpoint({
  method: 'post',
  path: '/reports',
  summary: 'Store a report about a user and e-mail it to the operator',
  body: reportDetailsSchema.extend({ reportedId: idSchema }),
});

export const reportMessageEndpoint = defineEndpoint({
  method: 'post',
  path: '/messages/{messageId}/report',
  summary: "Report another user's message or an assistant reply to the operator",
  params: z.object({ messageId: idSchema }),
  body: reportDetailsSchema.extend({
    /** The reporter's agreement that the operator receives the message's text. */
    includesText: z.boolean(),
  }),
});
