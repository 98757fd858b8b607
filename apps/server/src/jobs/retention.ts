import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { deleteExpiredRateLimits } from '../rate-limits/rate-limits';
import { startJobRunner } from './jobs';

export async function deleteExpiredData(
  context: ServerContext,
  modules: DomainModule[],
): Promise<void> {
  await deleteExpiredRateLimits(context.database, context.clock.now());
  // One domain's failure must not suspend the retention of the others.
  for (const module of modules) {
    await module
      .deleteExpiredData?.()
      .catch((error: unknown) => context.logger.error({ error }, 'retention failed'));
  }
}

/** Deletes expired data hourly, on one instance. */
export function createRetentionModule(
  context: ServerContext,
  modules: DomainModule[],
): DomainModule {
  return {
    startWorker: () =>
      startJobRunner(context, {
        taskList: { delete_expired_data: () => deleteExpiredData(context, modules) },
        concurrency: 1,
        crontab: '17 * * * * delete_expired_data',
      }),
  };
}
