import { setTimeout } from 'node:timers/promises';
import type { Logger } from '../../infrastructure/logger';

const WORKER_RELEASE_DELAY_MS = 100;

/**
 * Lets a job that waits for a slow provider continue without its worker, so that hanging providers
 * cannot occupy a runner. This is safe because the row's lease, not the runner, recovers a lost job.
 * Claim the row before tracking the job, so that a busy database still slows the runner down.
 */
export class JobTracker {
  readonly #runningJobs = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  /** Resolves when `job` ends or after `WORKER_RELEASE_DELAY_MS`, whichever is first. */
  trackJob(job: Promise<void>): Promise<void> {
    const trackedJob = job
      .catch((error: unknown) => this.logger.error({ error }, 'computer job failed'))
      .finally(() => this.#runningJobs.delete(trackedJob));
    this.#runningJobs.add(trackedJob);
    return Promise.race([trackedJob, setTimeout(WORKER_RELEASE_DELAY_MS)]);
  }

  async waitForJobs(): Promise<void> {
    await Promise.all(this.#runningJobs);
  }
}
