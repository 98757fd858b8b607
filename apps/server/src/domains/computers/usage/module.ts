import { getUsageEndpoint, setComputerPriceEndpoint } from '@wardroom/contracts/computers';
import { createRoute } from '../../../infrastructure/http/route';
import type { ServerContext } from '../../context';
import type { DomainModule } from '../../domain-module';
import { createLargeTeamCache } from '../large-team-cache';
import { setCustomPrice } from './custom-prices';
import { startUsageRecorder } from './record-usage';
import { getUsageReport, type MonthUsage } from './usage-report';

export function createUsageModule(context: ServerContext): DomainModule {
  const getCachedUsage = createLargeTeamCache<MonthUsage>(context.database);
  return {
    routes: [
      createRoute(getUsageEndpoint, ({ caller: { userId }, params, query }) =>
        getUsageReport(context, getCachedUsage, { ...params, ...query, userId }),
      ),
      createRoute(setComputerPriceEndpoint, ({ caller: { userId }, params, body }) =>
        setCustomPrice(context, { ...params, userId }, body.hourlyPrice),
      ),
    ],
    startWorker: () => Promise.resolve(startUsageRecorder(context)),
  };
}
