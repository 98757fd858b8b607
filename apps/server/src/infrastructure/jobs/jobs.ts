import { sql } from 'drizzle-orm';
import { Logger as JobLogger, run, type TaskList } from 'graphile-worker';
import type { z } from 'zod';
import type { Database, Executor } from '../database/connection';
import type { Logger } from '../logger';
import { superviseRunner } from './supervisor';
import type { BackgroundWorker } from './periodic-task';

const POLL_INTERVAL_MS = 200;

interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
  maxAttempts?: number;
}

export async function enqueueJob<Payload>(
  executor: Executor,
  jobType: JobType<Payload>,
  payload: Payload,
  { jobKey, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    SELECT graphile_worker.add_job(
      ${jobType.name}::text,
      payload => ${JSON.stringify(payload)}::json,
      max_attempts => ${maxAttempts ?? null}::int,
      job_key => ${jobKey ?? null}::text
    )`);
}

/** Returns a task list of one entry; spread several into the `taskList` of `startJobRunner`. */
export function createTask<Payload>(
  jobType: JobType<Payload>,
  handler: (payload: Payload) => Promise<void>,
): TaskList {
  return { [jobType.name]: payload => handler(jobType.payloadSchema.parse(payload)) };
}

/** Forwards only the error object, because graphile-worker's log text quotes error messages. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, _text, metadata) => {
    if (String(level) !== 'error') return;
    logger.error({ error: metadata?.error, task: scope.taskIdentifier }, 'job runner error');
  });
}

interface JobRunnerOptions {
  taskList: TaskList;
  concurrency: number;
  crontab?: string;
}

/** A runner takes only the jobs in its `taskList`, so one runner's slow jobs never delay another's. */
export function startJobRunner(
  { database, logger }: { database: Database; logger: Logger },
  { taskList, concurrency, crontab }: JobRunnerOptions,
): Promise<BackgroundWorker> {
  return superviseRunner(logger, () =>
    run({
      pgPool: database.$client,
      logger: createJobLogger(logger),
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      taskList,
      concurrency,
      preset: {
        worker: {
          // With a local queue the runner polls once, instead of once for each worker.
          localQueue: { size: concurrency },
          // Without batching, a failure to store a job's result is an unhandled rejection.
          completeJobBatchDelay: 0,
          failJobBatchDelay: 0,
        },
      },
      ...(crontab ? { crontab } : { parsedCronItems: [] }),
    }),
  );
}
