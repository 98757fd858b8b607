import { z } from 'zod';
import type { Executor } from '../../infrastructure/database/connection';
import { enqueueJob } from '../../infrastructure/jobs/jobs';
import { PROVIDER_TIMEOUT_MS } from './providers/http-client';

// graphile-worker keeps a killed worker's job locked for hours, so the rows hold the schedule, in
// `nextPollAt` and `nextCheckAt`. A job claims its row by moving that time forward by a lease, makes
// one check and enqueues its successor. If it dies, the sweep finds the row when the lease expires.

/** Longer than the two consecutive provider requests that a job makes at most. */
export const JOB_LEASE_MS = 3 * PROVIDER_TIMEOUT_MS;

export const pollLinkJob = {
  name: 'poll_provider_link',
  payloadSchema: z.object({ linkId: z.string() }),
};

export const checkActionJob = {
  name: 'check_computer_action',
  payloadSchema: z.object({ actionId: z.string() }),
};

export function enqueuePoll(executor: Executor, linkId: string, delayMs = 0): Promise<void> {
  const options = { jobKey: `${pollLinkJob.name}:${linkId}`, delayMs, maxAttempts: 1 };
  return enqueueJob(executor, pollLinkJob, { linkId }, options);
}

export function enqueueActionCheck(
  executor: Executor,
  actionId: string,
  delayMs = 0,
): Promise<void> {
  const options = { jobKey: `${checkActionJob.name}:${actionId}`, delayMs, maxAttempts: 1 };
  return enqueueJob(executor, checkActionJob, { actionId }, options);
}
