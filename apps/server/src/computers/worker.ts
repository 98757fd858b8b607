import { SECOND_MS } from '@wardroom/contracts/common';
import { lte } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { BackgroundWorker } from '../domain-module';
import { handleJob, startJobRunner } from '../jobs/jobs';
import { checkAction } from './actions/track-action';
import type { ComputersContext } from './context';
import { checkActionJob, enqueueActionCheck, enqueuePoll, pollLinkJob } from './jobs';
import { pollLink } from './polling/poll-link';
import { computerActions, providerLinks } from './tables';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;
export const POLL_CONCURRENCY = 16;
const ACTION_CHECK_CONCURRENCY = 16;

/** Enqueues every overdue listing and action check, oldest first, in case its job was lost. */
export async function sweepOverdueJobs({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const actions = await database
    .select({ id: computerActions.id })
    .from(computerActions)
    .where(lte(computerActions.nextCheckAt, now))
    .orderBy(computerActions.nextCheckAt);
  for (const action of actions) await enqueueActionCheck(database, action.id);

  const links = await database
    .select({ id: providerLinks.id })
    .from(providerLinks)
    .where(lte(providerLinks.nextPollAt, now))
    .orderBy(providerLinks.nextPollAt);
  for (const link of links) await enqueuePoll(database, link.id);
}

function startSweep(context: ServerContext): BackgroundWorker {
  let runningSweep: Promise<void> | undefined;
  const timer = setInterval(() => {
    runningSweep ??= sweepOverdueJobs(context)
      .catch((error: unknown) => context.logger.error({ error }, 'computer job sweep failed'))
      .finally(() => (runningSweep = undefined));
  }, SWEEP_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await runningSweep;
    },
  };
}

/** Listings and action checks have separate runners, so that hanging listings delay no action. */
export async function startComputersWorker(context: ComputersContext): Promise<BackgroundWorker> {
  const workers = [
    await startJobRunner(context, {
      taskList: handleJob(pollLinkJob, ({ linkId }) => pollLink(context, linkId)),
      concurrency: POLL_CONCURRENCY,
    }),
    await startJobRunner(context, {
      taskList: handleJob(checkActionJob, ({ actionId }) => checkAction(context, actionId)),
      concurrency: ACTION_CHECK_CONCURRENCY,
    }),
    startSweep(context),
  ];
  return {
    async stop() {
      await Promise.all(workers.map(worker => worker.stop()));
      context.providers.closeConnections();
    },
  };
}
