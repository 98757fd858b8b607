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
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { requireTeamRole } from '../../teams/membership';
import { computerName } from '../computer-views';
import type { LargeTeamCache } from '../large-team-cache';
import type { TimeRange } from '../providers/provider';
import { computers, providerLinks } from '../tables';
import { customPrices, dailyUsage } from './tables';
import { sumUsage, type UsageSum } from './usage-sums';

const MONTH_FORMAT = 'yyyy-MM';
const DAY_FORMAT = 'yyyy-MM-dd';

interface UsageRequest {
  teamId: string;
  userId: string;
  month?: string;
  computerId?: string;
}

export type MonthUsage = Omit<UsageReport, 'role'>;

interface PricedComputer {
  id: string;
  name: string;
  kind: ProviderKind;
  createdAt: Date;
  hiddenAt: Date | null;
  providerPrice: Price | null;
  customPrice: Price | null;
}

function listPricedComputers(
  executor: Executor,
  condition: SQL | undefined,
): Promise<PricedComputer[]> {
  return executor
    .select({
      id: computers.id,
      name: computerName,
      kind: providerLinks.kind,
      createdAt: computers.createdAt,
      hiddenAt: computers.hiddenAt,
      providerPrice: sql<Price | null>`${computers.details} -> 'hourlyPrice'`,
      customPrice: { amount: customPrices.amount, currency: customPrices.currency },
    })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .leftJoin(customPrices, eq(customPrices.computerId, computers.id))
    .where(condition)
    .orderBy(computers.name);
}

function roundCost(amount: Big.BigSource, currency: string): Price {
  return { amount: new Big(amount).toFixed(findCurrency(currency)?.decimalCount), currency };
}

function sortByAmount(costs: Price[]): Price[] {
  return costs.sort((first, second) => Number(second.amount) - Number(first.amount));
}

function sumCosts(costs: Price[]): Price[] {
  const sums = [...new Set(costs.map(cost => cost.currency))].map(currency => {
    const amounts = costs.filter(cost => cost.currency === currency).map(cost => cost.amount);
    return roundCost(sumAmounts(amounts), currency);
  });
  return sortByAmount(sums);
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
  const sumMinutes = (name: keyof UsageSum & `${string}Minutes`): number =>
    sums.reduce((total, row) => total + row[name], 0);
  const runningMinutes = sumMinutes('runningMinutes');
  const stoppedMinutes = sumMinutes('stoppedMinutes');
  const listedMinutes = listedComputers.reduce(
    (total, computer) => total + countListedMinutes(computer, range),
    0,
  );
  const observedMinutes = runningMinutes + stoppedMinutes - sumMinutes('unfinishedMinutes');
  return {
    runningMinutes,
    idleMinutes: sumMinutes('idleMinutes'),
    stoppedMinutes,
    unknownMinutes: Math.max(0, listedMinutes - observedMinutes),
    costs: sortByAmount(
      sums.flatMap(({ cost, currency }) => (cost && currency ? roundCost(cost, currency) : [])),
    ),
  };
}

function toComputerUsage(
  computer: PricedComputer,
  sums: UsageSum[],
  range: TimeRange,
): ComputerUsage {
  const { id, name, providerPrice, customPrice } = computer;
  const { idleCost, currency } = sums.find(row => row.idleCost) ?? {};
  return {
    id,
    name,
    isRemoved: computer.hiddenAt !== null,
    isBilledWhileStopped: PROVIDER_KINDS[computer.kind].isBilledWhileStopped,
    hourlyPrice: customPrice ?? providerPrice,
    providerPrice,
    hasCustomPrice: customPrice !== null,
    idleCost: idleCost && currency ? roundCost(idleCost, currency) : null,
    ...toTotals(sums, [computer], range),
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

async function loadMonthUsage(
  { database, clock }: ServerContext,
  { teamId, month, computerId }: UsageRequest,
): Promise<MonthUsage> {
  const now = DateTime.fromJSDate(clock.now()).toUTC();
  const monthStart = month ? DateTime.fromISO(month, { zone: 'utc' }) : now.startOf('month');
  const range = {
    startMs: monthStart.toMillis(),
    endMs: Math.min(monthStart.plus({ months: 1 }).toMillis(), now.toMillis()),
  };
  const isRequested = and(
    eq(computers.teamId, teamId),
    computerId ? eq(computers.id, computerId) : undefined,
  );
  const monthEnd = monthStart.endOf('month');
  const isInMonth = between(
    dailyUsage.day,
    monthStart.toFormat(DAY_FORMAT),
    monthEnd.toFormat(DAY_FORMAT),
  );
  const minuteStart = now.startOf('minute').toJSDate();
  const [sumsByDay, sumsByComputerId, allComputers] = await Promise.all([
    sumUsage(database, 'day', and(isRequested, isInMonth), minuteStart),
    sumUsage(database, 'computerId', and(isRequested, isInMonth), minuteStart),
    listPricedComputers(database, isRequested),
  ]);
  if (computerId && allComputers.length === 0)
    throw new AppError('not_found', `computer ${computerId} does not exist`);

  const usages = allComputers
    .filter(
      ({ createdAt, hiddenAt }) =>
        createdAt.getTime() <= range.endMs && (hiddenAt?.getTime() ?? range.endMs) >= range.startMs,
    )
    .map(computer => toComputerUsage(computer, sumsByComputerId.get(computer.id) ?? [], range));
  const days = Array.from({ length: monthEnd.day }, (_, index) => monthStart.plus({ days: index }))
    .filter(dayStart => dayStart <= now)
    .map(dayStart => {
      const day = dayStart.toFormat(DAY_FORMAT);
      const startMs = dayStart.toMillis();
      const dayRange = { startMs, endMs: Math.min(startMs + DAY_MS, range.endMs) };
      return { day, ...toTotals(sumsByDay.get(day) ?? [], allComputers, dayRange) };
    });
  // The sum of the rounded rows, so that the list adds up to it.
  const costs = sumCosts(usages.flatMap(usage => usage.costs));

  return {
    ...toTotals([...sumsByDay.values()].flat(), allComputers, range),
    costs,
    month: monthStart.toFormat(MONTH_FORMAT),
    availableMonths: listAvailableMonths(allComputers, now),
    days,
    computers: sortByCost(usages, costs),
  };
}

export async function getUsageReport(
  context: ServerContext,
  getCachedUsage: LargeTeamCache<MonthUsage>,
  request: UsageRequest,
): Promise<UsageReport> {
  const { teamId, userId, month, computerId } = request;
  const role = await requireTeamRole(context.database, teamId, userId);
  const usage = computerId
    ? await loadMonthUsage(context, request)
    : await getCachedUsage({ teamId, variant: month }, () => loadMonthUsage(context, request));
  return { ...usage, role };
}
