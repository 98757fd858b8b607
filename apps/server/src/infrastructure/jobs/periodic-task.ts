import type { Logger } from '../logger';

export interface BackgroundWorker {
  stop(): Promise<void>;
}

/** Runs `task` on this instance every `intervalMs`, one run at a time, and logs its failures. */
export function startPeriodicTask(
  logger: Logger,
  name: string,
  intervalMs: number,
  task: () => Promise<void>,
): BackgroundWorker {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= task()
      .catch((error: unknown) => logger.error({ error }, `${name} failed`))
      .finally(() => (currentRun = undefined));
  }, intervalMs);
  return {
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
