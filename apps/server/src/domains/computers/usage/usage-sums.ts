import { PROVIDER_KINDS, providerKindSchema } from '@wardroom/contracts/computers';
import { eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { computers, providerLinks } from '../tables';
import { customPrices, dailyUsage } from './tables';

export const isBilledWhileStopped = inArray(
  providerLinks.kind,
  providerKindSchema.options.filter(kind => PROVIDER_KINDS[kind].isBilledWhileStopped),
);

/** The usage in one currency. Its costs are not rounded. */
export interface UsageSum {
  /** Like `cost`, null for usage without a price. */
  currency: string | null;
  cost: string | null;
  /** Null without idle time that a stop would have made free. */
  idleCost: string | null;
  runningMinutes: number;
  idleMinutes: number;
  stoppedMinutes: number;
  /** Of the running and stopped minutes, those that have not ended: at most one for each computer. */
  unfinishedMinutes: number;
}

/** Resolves to the sums by computer id or by day. `condition` may refer to `computers`. */
export async function sumUsage(
  executor: Executor,
  groupKey: 'computerId' | 'day',
  condition: SQL | undefined,
  minuteStart: Date,
): Promise<Map<string, UsageSum[]>> {
  const { computerId, runningMinutes, idleMinutes, stoppedMinutes, recordedAt } = dailyUsage;
  const hourlyAmount = sql`coalesce(${customPrices.amount}, ${dailyUsage.hourlyAmount})`;
  const currency = sql<string | null>`coalesce(${customPrices.currency}, ${dailyUsage.currency})`;
  // An admin's price has no monthly maximum.
  const billedMinutes = sql`CASE
    WHEN ${customPrices.amount} IS NULL THEN ${dailyUsage.billedMinutes}
    WHEN ${isBilledWhileStopped} THEN ${runningMinutes} + ${stoppedMinutes}
    ELSE ${runningMinutes} END`;

  const rows = await executor
    .select({
      key: dailyUsage[groupKey],
      currency,
      cost: sql<string | null>`sum(${billedMinutes} * ${hourlyAmount}) / 60`,
      idleCost: sql<string | null>`sum(${idleMinutes} * ${hourlyAmount})
        FILTER (WHERE ${idleMinutes} > 0 AND NOT ${isBilledWhileStopped}) / 60`,
      runningMinutes: sum(runningMinutes).mapWith(Number),
      idleMinutes: sum(idleMinutes).mapWith(Number),
      stoppedMinutes: sum(stoppedMinutes).mapWith(Number),
      unfinishedMinutes: sql`count(*) FILTER (WHERE ${eq(recordedAt, minuteStart)})`.mapWith(
        Number,
      ),
    })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .leftJoin(customPrices, eq(customPrices.computerId, computers.id))
    .innerJoin(dailyUsage, eq(computerId, computers.id))
    .where(condition)
    .groupBy(dailyUsage[groupKey], currency);

  const sumsByKey = new Map<string, UsageSum[]>();
  for (const row of rows) sumsByKey.set(row.key, [...(sumsByKey.get(row.key) ?? []), row]);
  return sumsByKey;
}
