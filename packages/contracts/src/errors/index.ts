import { z } from 'zod';
import { assistantErrorStatuses } from '../assistant/errors';
import { attachmentsErrorStatuses } from '../attachments/errors';
import { authErrorStatuses } from '../auth/errors';
import { chatErrorStatuses } from '../chat/errors';
import { commonErrorStatuses } from '../common/errors';
import { computersErrorStatuses } from '../computers/errors';
import { discoveryErrorStatuses } from '../discovery/errors';
import { receiptsErrorStatuses } from '../receipts/errors';
import { teamsErrorStatuses } from '../teams/errors';

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  ...commonErrorStatuses,
  ...authErrorStatuses,
  ...teamsErrorStatuses,
  ...computersErrorStatuses,
  ...chatErrorStatuses,
  ...discoveryErrorStatuses,
  ...attachmentsErrorStatuses,
  ...assistantErrorStatuses,
  ...receiptsErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(ERROR_STATUSES).includes(code);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    /** For developers. The app shows its own text for `code`. */
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
