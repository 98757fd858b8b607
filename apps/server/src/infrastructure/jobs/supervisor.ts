import { once } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from '../logger';
import type { BackgroundWorker } from './periodic-task';

const FIRST_FETCH_TIMEOUT_MS = 3000;
const RESTART_DELAY_MS = 500;

/**
 * A runner registers its tasks in its first fetch, and graphile-worker caches a failure to do so.
 * Every later fetch of that runner then fails too. Never resolves once a fetch has succeeded.
 */
function waitForStall(runner: Runner): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, FIRST_FETCH_TIMEOUT_MS).unref();
    runner.events.once('localQueue:getJobs:complete', () => clearTimeout(timer));
  });
}

/** Replaces a runner that stalls, or that stops itself because it cannot store a job's result. */
export async function superviseRunner(
  logger: Logger,
  startRunner: () => Promise<Runner>,
): Promise<BackgroundWorker> {
  const shutdownController = new AbortController();
  const shutdownRequested = once(shutdownController.signal, 'abort');

  async function runUntilStopped(runner: Runner): Promise<void> {
    let isStopping = false;
    runner.events.once('stop', () => (isStopping = true));
    await Promise.race([runner.promise, waitForStall(runner), shutdownRequested]);
    if (!isStopping) await runner.stop();
    await runner.promise;
  }

  async function runUntilShutdown(firstRunner: Runner): Promise<void> {
    await runUntilStopped(firstRunner);
    while (!shutdownController.signal.aborted) {
      await waitForDelay(RESTART_DELAY_MS);
      await startRunner()
        .then(runUntilStopped)
        .catch((error: unknown) => logger.error({ error }, 'job runner restart failed'));
    }
  }

  const supervision = runUntilShutdown(await startRunner());
  return {
    stop() {
      shutdownController.abort();
      return supervision;
    },
  };
}
