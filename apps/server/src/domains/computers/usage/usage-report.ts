import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  PROVIDER_KINDS,
  USAGE_RETENTION_MONTHS,
  type ComputerUsage,
  type Price,
  type ProviderKind,
  type UsageReport,
  type UsageTotals,
} from '@wardroom/contracts/computers';
import { findCurrency, sumAmounts } from '@wardroom/contracts/receipts';
import Big from 'big.js';
import { and, eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { requireTeamRole } from '../../teams/membership';
import type { TimeRange } from '../providers/provider';
import { computers, providerLinks } from '../tables';
import { customPrices } from './tables';
import { sumUsage, type UsageFilter, type UsageSum } from './usage-sums';

const MONTH_FORMAT = 'yyyy-MM';
const DAY_FORMAT = 'yyyy-MM-dd';

interface UsageRequest {
  teamId: string;
  userId: string;
  month?: string;
  computerId?: string;
}

interface PricedComputer {
  id: string;
  name: string;
  kind: ProviderKind;
  createdAt: Date;
  hiddenAt: Date | null;
  providerPrice: Price | null;
  customPrice: Price | null;
}

function listPricedComputers(executor: Executor, filter: UsageFilter): Promise<PricedComputer[]> {
  return executor
    .select({
      id: computers.id,
      name: sql<string>`coalesce(${computers.name}, '#' || ${computers.providerComputerId})`,
      kind: providerLinks.kind,
      createdAt: computers.createdAt,
      hiddenAt: computers.hiddenAt,
      providerPrice: sql<Price | null>`${computers.details} -> 'hourlyPrice'`,
      customPrice: { amount: customPrices.amount, currency: customPrices.currency },
    })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .leftJoin(customPrices, eq(customPrices.computerId, computers.id))
    .where(filter.matchComputers)
    .orderBy(computers.name);
}

function roundCost(amount: Big.BigSource, currency: string): Price {
  return { amount: new Big(amount).toFixed(findCurrency(currency)?.decimalCount), currency };
}

/** One rounded sum for each currency, the largest amount first. */
function sumCosts(costs: Price[]): Price[] {
  return [...new Set(costs.map(cost => cost.currency))]
    .map(currency => {
      const amounts = costs.filter(cost => cost.currency === currency).map(cost => cost.amount);
      return roundCost(sumAmounts(amounts), currency);
    })
    .sort((first, second) => new Big(second.amount).cmp(first.amount));
}

/** The whole minutes of `range` between a computer's first listing and its removal. */
function countListedMinutes({ createdAt, hiddenAt }: PricedComputer, range: TimeRange): number {
  const startMs = Math.max(range.startMs, createdAt.getTime());
  const endMs = Math.min(range.endMs, hiddenAt?.getTime() ?? Infinity);
  return Math.max(0, Math.floor(endMs / MINUTE_MS) - Math.ceil(startMs / MINUTE_MS));
}

function toTotals(
  sums: UsageSum[],
  listedComputers: PricedComputer[],
  range: TimeRange,
): UsageTotals {
  const sumMinutes = (name: 'runningMinutes' | 'idleMinutes' | 'stoppedMinutes'): number =>
    sums.reduce((total, row) => total + row[name], 0);
  const [runningMinutes, stoppedMinutes] = [
    sumMinutes('runningMinutes'),
    sumMinutes('stoppedMinutes'),
  ];
  const listedMinutes = listedComputers.reduce(
    (total, computer) => total + countListedMinutes(computer, range),
    0,
  );
  return {
    runningMinutes,
    idleMinutes: sumMinutes('idleMinutes'),
    stoppedMinutes,
    unknownMinutes: Math.max(0, listedMinutes - runningMinutes - stoppedMinutes),
    costs: sumCosts(
      sums.flatMap(({ cost, currency }) => (cost && currency ? { amount: cost, currency } : [])),
    ),
  };
}

function toComputerUsage(computer: PricedComputer, totals: UsageTotals): ComputerUsage {
  const { id, name, providerPrice, customPrice } = computer;
  const { isBilledWhileStopped } = PROVIDER_KINDS[computer.kind];
  const hourlyPrice = customPrice ?? providerPrice;
  const idleCost =
    hourlyPrice &&
    roundCost(new Big(hourlyPrice.amount).times(totals.idleMinutes).div(60), hourlyPrice.currency);
  return {
    ...totals,
    id,
    name,
    isRemoved: computer.hiddenAt !== null,
    isBilledWhileStopped,
    hourlyPrice,
    providerPrice,
    hasCustomPrice: customPrice !== null,
    idleCost: isBilledWhileStopped ? null : idleCost,
  };
}

/** Amounts in different currencies are never compared. */
function sortByCost(usages: ComputerUsage[], totalCosts: Price[]): ComputerUsage[] {
  const currencies = [...totalCosts.map(cost => cost.currency), undefined];
  return usages.toSorted(
    (first, second) =>
      currencies.indexOf(first.costs[0]?.currency) -
        currencies.indexOf(second.costs[0]?.currency) ||
      Number(second.costs[0]?.amount ?? 0) - Number(first.costs[0]?.amount ?? 0) ||
      second.runningMinutes - first.runningMinutes,
  );
}

function groupByKey(sums: UsageSum[]): Map<string, UsageSum[]> {
  const groups = new Map<string, UsageSum[]>();
  for (const row of sums) groups.set(row.key, [...(groups.get(row.key) ?? []), row]);
  return groups;
}

function listAvailableMonths(allComputers: PricedComputer[], now: DateTime): string[] {
  const firstListedMs = allComputers.reduce(
    (timeMs, { createdAt }) => Math.min(timeMs, createdAt.getTime()),
    now.toMillis(),
  );
  return Array.from({ length: USAGE_RETENTION_MONTHS + 1 }, (_, index) =>
    now.minus({ months: index }),
  )
    .filter(month => month.endOf('month').toMillis() >= firstListedMs)
    .map(month => month.toFormat(MONTH_FORMAT));
}

export async function getUsageReport(
  { database, clock }: ServerContext,
  { teamId, userId, month, computerId }: UsageRequest,
): Promise<UsageReport> {
  const role = await requireTeamRole(database, teamId, userId);
  const now = DateTime.fromJSDate(clock.now()).toUTC();
  const monthStart = month ? DateTime.fromISO(month, { zone: 'utc' }) : now.startOf('month');
  const range = {
    startMs: monthStart.toMillis(),
    endMs: Math.min(monthStart.plus({ months: 1 }).toMillis(), now.toMillis()),
  };
  const filter = {
    matchComputers: and(
      eq(computers.teamId, teamId),
      computerId ? eq(computers.id, computerId) : undefined,
    ),
    firstDay: monthStart.toFormat(DAY_FORMAT),
    lastDay: monthStart.endOf('month').toFormat(DAY_FORMAT),
  };
  const allComputers = await listPricedComputers(database, filter);
  if (computerId && allComputers.length === 0)
    throw new AppError('not_found', `computer ${computerId} does not exist`);
  const sumsByKey = groupByKey(await sumUsage(database, filter));

  const usages = allComputers
    .filter(
      ({ createdAt, hiddenAt }) =>
        createdAt.getTime() <= range.endMs && (hiddenAt?.getTime() ?? range.endMs) >= range.startMs,
    )
    .map(computer =>
      toComputerUsage(computer, toTotals(sumsByKey.get(computer.id) ?? [], [computer], range)),
    );
  const days = Array.from({ length: monthStart.endOf('month').day }, (_, index) =>
    monthStart.plus({ days: index }),
  )
    .filter(dayStart => dayStart <= now)
    .map(dayStart => {
      const day = dayStart.toFormat(DAY_FORMAT);
      const startMs = dayStart.toMillis();
      const dayRange = { startMs, endMs: Math.min(startMs + DAY_MS, range.endMs) };
      return {
        day,
        ...toTotals(sumsByKey.get(day) ?? [], allComputers, dayRange),
      };
    });
  // The sum of the rounded rows, so that the list adds up to it.
  const costs = sumCosts(usages.flatMap(usage => usage.costs));

  return {
    ...toTotals(
      days.flatMap(({ day }) => sumsByKey.get(day) ?? []),
      allComputers,
      range,
    ),
    costs,
    month: monthStart.toFormat(MONTH_FORMAT),
    availableMonths: listAvailableMonths(allComputers, now),
    role,
    days,
    computers: sortByCost(usages, costs),
  };
}
