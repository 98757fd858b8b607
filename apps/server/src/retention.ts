import type { ServerContext } from './domains/context';
import type { DomainModule } from './domains/domain-module';
import { deleteExpiredRateLimits } from './infrastructure/rate-limits/rate-limits';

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
