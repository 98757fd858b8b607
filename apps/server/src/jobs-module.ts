import type { TaskList } from 'graphile-worker';
import type { ServerContext } from './domains/context';
import type { DomainModule } from './domains/domain-module';
import { startJobRunner } from './infrastructure/jobs/jobs';
import { deleteExpiredRateLimits } from './infrastructure/rate-limits/rate-limits';

const RUNNER_CONCURRENCY = 4;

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

/**
 * Runs the `tasks` of `modules`, and deletes expired data hourly on one instance. They share a
 * runner, because each runner holds a LISTEN connection that PostgreSQL wakes for every NOTIFY.
 */
export function createJobsModule(context: ServerContext, modules: DomainModule[]): DomainModule {
  const taskList = modules.reduce<TaskList>((all, module) => ({ ...all, ...module.tasks }), {
    delete_expired_data: () => deleteExpiredData(context, modules),
  });
  return {
    startWorker: () =>
      startJobRunner(context, {
        taskList,
        concurrency: RUNNER_CONCURRENCY,
        crontab: '17 * * * * delete_expired_data',
      }),
  };
}
