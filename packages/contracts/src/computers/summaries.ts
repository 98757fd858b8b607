import { z } from 'zod';
import { defineEndpoint, idSchema } from '../common';

const computerSummarySchema = z.object({
  teamId: idSchema,
  computerCount: z.int(),
  runningCount: z.int(),
  /** Computers that are in the error state or have an open alert. */
  problemCount: z.int(),
  hasFailingLink: z.boolean(),
});
export type ComputerSummary = z.infer<typeof computerSummarySchema>;

export const listComputerSummariesEndpoint = defineEndpoint({
  method: 'get',
  path: '/computer-summaries',
  summary: "Count the computers of each of the caller's teams that has a provider link",
  response: z.array(computerSummarySchema),
});
