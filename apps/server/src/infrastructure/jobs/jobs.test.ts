import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { terminateBlockedQueries } from '../../../../../test/server/blocked-queries';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { connectDatabase } from '../database/connection';
import { createLogger } from '../logger';
import { enqueueJob, createTask, startJobRunner } from './jobs';

const server = await setUpTestServer();

/** Starts a runner on a pool of its own, which a test can make fail. */
async function startRunner(handler) {
  const logger = createLogger('silent');
  const database = connectDatabase(server.context.config.DATABASE_URL, logger);
  const jobType = { name: randomUUID(), payloadSchema: z.object({}) };
  const taskList = createTask(jobType, handler);
  const runner = await startJobRunner({ database, logger }, { taskList, concurrency: 1 });
  onTestFinished(async () => {
    await runner.stop();
    await database.$client.end();
  });
  return {
    connectSpy: vi.spyOn(database.$client, 'connect'),
    errorSpy: vi.spyOn(logger, 'error'),
    enqueueTestJob: () => enqueueJob(server.database, jobType, {}, { maxAttempts: 1 }),
  };
}

it.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('job failed'))],
])("runs jobs again after an outage that prevented storing a job's %s", async (_case, endJob) => {
  const handler = vi.fn();
  const { connectSpy, errorSpy, enqueueTestJob } = await startRunner(handler);
  handler.mockImplementationOnce(() => {
    connectSpy.mockRejectedValue(new Error('connection refused'));
    return endJob();
  });
  await enqueueTestJob();
  await expect.poll(() => errorSpy.mock.calls.flat()).toContain('job runner restart failed');

  connectSpy.mockRestore();
  await enqueueTestJob();

  await expect.poll(() => handler).toHaveBeenCalledTimes(2);
});

it('runs jobs after losing a connection while it registers its tasks', async () => {
  const handler = vi.fn();
  const { enqueueTestJob } = await server.database.transaction(async transaction => {
    await transaction.execute(sql`LOCK graphile_worker._private_tasks IN SHARE MODE`);
    const runner = await startRunner(handler);
    await expect.poll(() => terminateBlockedQueries(server.database)).toBe(1);
    return runner;
  });

  await enqueueTestJob();

  await expect.poll(() => handler).toHaveBeenCalledOnce();
});
