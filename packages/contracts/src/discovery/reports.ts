import { z } from 'zod';
import { createTextSchema, defineEndpoint, idSchema } from '../common';
import { REPORT_COMMENT_LENGTH } from './limits';

export const REPORT_REASONS = ['spam', 'harassment', 'impersonation', 'other'] as const;

export const newReportSchema = z.object({
  reportedId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: createTextSchema(REPORT_COMMENT_LENGTH).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportUserEndpoint = defineEndpoint({
  method: 'post',
  path: '/reports',
  summary: 'Store a report about a user and e-mail it to the operator',
  body: newReportSchema,
});
