import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { deleteExpiredRateLimits } from '../rate-limits/rate-limits';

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
