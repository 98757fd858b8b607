import { PROVIDER_KINDS, providerKindSchema } from '@wardroom/contracts/computers';
import { and, between, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { computers, providerLinks } from '../tables';
import { customPrices, dailyUsage } from './tables';

const KINDS_BILLED_WHILE_STOPPED = providerKindSchema.options.filter(
  kind => PROVIDER_KINDS[kind].isBilledWhileStopped,
);

export interface UsageSum {
  /** A computer's id or a day. */
  key: string;
  /** Null for usage without a price. */
  currency: string | null;
  cost: string | null;
  runningMinutes: number;
  idleMinutes: number;
  stoppedMinutes: number;
}

export interface UsageFilter {
  matchComputers: SQL | undefined;
  /** The first and last day of one month. */
  firstDay: string;
  lastDay: string;
}

/** Sums a month's usage by currency, for each computer and for each day. Costs are not rounded. */
export function sumUsage(
  executor: Executor,
  { matchComputers, firstDay, lastDay }: UsageFilter,
): Promise<UsageSum[]> {
  const { computerId, day, runningMinutes, idleMinutes, stoppedMinutes } = dailyUsage;
  const isBilledWhileStopped = inArray(providerLinks.kind, KINDS_BILLED_WHILE_STOPPED);
  const billedMinutes = sql`(${runningMinutes} + CASE WHEN ${isBilledWhileStopped} THEN ${stoppedMinutes} ELSE 0 END)`;
  const uncappedCost = sql`(${billedMinutes} * coalesce(${customPrices.amount}, ${dailyUsage.hourlyAmount}) / 60)`;
  const monthToDateCost = sql`sum(${uncappedCost}) OVER (PARTITION BY ${computerId} ORDER BY ${day})`;
  // What earlier days have left of the provider's monthly maximum. `least` ignores it when null.
  const maxCost = sql`CASE WHEN ${customPrices.amount} IS NULL THEN ${dailyUsage.maxMonthlyCost} END - (${monthToDateCost} - ${uncappedCost})`;

  const days = executor
    .select({
      computerId,
      day,
      runningMinutes,
      idleMinutes,
      stoppedMinutes,
      currency: sql<string | null>`coalesce(${customPrices.currency}, ${dailyUsage.currency})`.as(
        'cost_currency',
      ),
      cost: sql`greatest(0, least(${uncappedCost}, ${maxCost}))`.as('cost'),
    })
    .from(dailyUsage)
    .innerJoin(computers, eq(computers.id, computerId))
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .leftJoin(customPrices, eq(customPrices.computerId, computerId))
    .where(and(matchComputers, between(day, firstDay, lastDay)))
    .as('days');

  return executor
    .select({
      key: sql<string>`coalesce(${days.computerId}::text, to_char(${days.day}, 'YYYY-MM-DD'))`,
      currency: days.currency,
      cost: sum(days.cost),
      runningMinutes: sum(days.runningMinutes).mapWith(Number),
      idleMinutes: sum(days.idleMinutes).mapWith(Number),
      stoppedMinutes: sum(days.stoppedMinutes).mapWith(Number),
    })
    .from(days)
    .groupBy(sql`${days.currency}, GROUPING SETS (${days.computerId}, ${days.day})`);
}
