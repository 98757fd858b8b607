import type { BackgroundWorker } from '../domain-module';
import { handleJob, startJobRunner } from '../jobs/jobs';
import { checkAction } from './actions/track-action';
import type { ComputersContext } from './context';
import { JobTracker } from './job-tracker';
import { checkActionJob, pollLinkJob } from './jobs';
import { pollLink } from './polling/poll-link';
import { startSweep } from './sweep';

export const RUNNER_CONCURRENCY = 16;

/** Listings and action checks have separate runners, so that a backlog of listings delays no action. */
export async function startComputersWorker(context: ComputersContext): Promise<BackgroundWorker> {
  const tracker = new JobTracker(context.logger);
  const workers = [
    await startJobRunner(context, {
      taskList: handleJob(pollLinkJob, ({ linkId }) => tracker.trackJob(pollLink(context, linkId))),
      concurrency: RUNNER_CONCURRENCY,
    }),
    await startJobRunner(context, {
      taskList: handleJob(checkActionJob, ({ actionId }) =>
        tracker.trackJob(checkAction(context, actionId)),
      ),
      concurrency: RUNNER_CONCURRENCY,
    }),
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
