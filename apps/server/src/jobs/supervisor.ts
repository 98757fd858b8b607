import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { BackgroundWorker } from '../domain-module';
import type { Logger } from '../logger';

const RESTART_DELAY_MS = 500;

/** A graphile-worker runner stops itself when it cannot store a job's result. This starts another. */
export async function superviseRunner(
  logger: Logger,
  startRunner: () => Promise<Runner>,
): Promise<BackgroundWorker> {
  const shutdownController = new AbortController();
  const shutdownRequested = once(shutdownController.signal, 'abort');

  async function runUntilStopped(runner: Runner): Promise<void> {
    let isStopping = false;
    runner.events.once('stop', () => (isStopping = true));
    await Promise.race([runner.promise, shutdownRequested]);
    if (!isStopping) await runner.stop();
    await runner.promise;
  }

  async function runUntilShutdown(firstRunner: Runner): Promise<void> {
    await runUntilStopped(firstRunner);
    while (!shutdownController.signal.aborted) {
      await setTimeout(RESTART_DELAY_MS);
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
