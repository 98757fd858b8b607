import type { BackgroundWorker } from '../../infrastructure/jobs/periodic-task';
import { createTask, startJobRunner } from '../../infrastructure/jobs/jobs';
import { checkAction, claimActionCheck } from './actions/track-action';
import type { ComputersContext } from './context';
import { JobTracker } from './job-tracker';
import { checkActionJob, pollLinkJob } from './jobs';
import { claimPoll, pollLink } from './polling/poll-link';
import { startSweep } from './sweep';

export const RUNNER_CONCURRENCY = 16;

/** Listings and action checks have separate runners, so that a backlog of listings delays no action. */
export async function startComputersWorker(context: ComputersContext): Promise<BackgroundWorker> {
  const tracker = new JobTracker(context.logger);
  const pollTasks = createTask(pollLinkJob, async ({ linkId }) => {
    const link = await claimPoll(context, linkId);
    if (link) await tracker.trackJob(pollLink(context, link));
  });
  const checkTasks = createTask(checkActionJob, async ({ actionId }) => {
    const action = await claimActionCheck(context, actionId);
    if (action) await tracker.trackJob(checkAction(context, action));
  });
  const workers = [
    await startJobRunner(context, { taskList: pollTasks, concurrency: RUNNER_CONCURRENCY }),
    await startJobRunner(context, { taskList: checkTasks, concurrency: RUNNER_CONCURRENCY }),
    startSweep(context),
  ];
  return {
    async stop() {
      await Promise.all(workers.map(worker => worker.stop()));
      await tracker.waitForJobs();
      context.providers.closeConnections();
    },
  };
}
