import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  CPU_AVERAGE_INTERVAL_MS,
  HISTORY_RANGES,
  IDLE_CPU_PCT,
} from '@wardroom/contracts/computers';
import { appendAverages } from '@wardroom/server/domains/computers/history/averages';
import { floorTime } from '@wardroom/server/domains/computers/history/resample';
import {
  computers,
  cpuAverages,
  type ComputerRow,
} from '@wardroom/server/domains/computers/tables';
import { dailyUsage } from '@wardroom/server/domains/computers/usage/tables';
import type { ServerContext } from '@wardroom/server/domains/context';
import { eq } from 'drizzle-orm';
import {
  HISTORY_DAY_COUNT,
  type ComputerReport,
  type FakeComputer,
} from '../fake-provider/fake-computer';

/** A period in which the server was down, so that some time is unknown. */
const OUTAGE = { daysAgo: 12, durationMs: 3 * HOUR_MS };

/** For a provider with a monthly maximum, which also bills stopped time. Null for any other. */
function countBilledMinutes(
  { hourlyPrice, maxMonthlyCost }: ComputerRow['details'],
  dayStart: Date,
  observedMinutes: number,
): number | null {
  if (!hourlyPrice || !maxMonthlyCost) return null;
  const maxHours = Number(maxMonthlyCost) / Number(hourlyPrice.amount);
  return 24 * dayStart.getUTCDate() <= Math.round(maxHours) ? observedMinutes : 0;
}

/** Each report stands for the minute that ends at its time. */
function toDailyUsage(
  { id, details }: ComputerRow,
  dayStart: Date,
  reports: (ComputerReport & { timeMs: number })[],
  isIdle: boolean,
): typeof dailyUsage.$inferInsert {
  const runningMinutes = reports.filter(({ state }) => state === 'running').length;
  return {
    computerId: id,
    day: dayStart.toISOString().slice(0, 10),
    runningMinutes,
    idleMinutes: isIdle ? runningMinutes : 0,
    stoppedMinutes: reports.length - runningMinutes,
    billedMinutes: countBilledMinutes(details, dayStart, reports.length) ?? runningMinutes,
    hourlyAmount: details.hourlyPrice?.amount,
    currency: details.hourlyPrice?.currency,
    recordedAt: new Date((reports.at(-1)?.timeMs ?? 0) - MINUTE_MS),
  };
}

/** Stores what the server would have recorded of `fakeComputer` in the past weeks. */
export function seedUsage(
  { database, clock }: ServerContext,
  computer: ComputerRow,
  fakeComputer: FakeComputer,
): Promise<void> {
  const nowMs = clock.now().getTime();
  const isIdle = Math.max(...fakeComputer.definition.cpuProfile) < IDLE_CPU_PCT;
  const todayMs = floorTime(nowMs, DAY_MS);
  const days = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, daysAgo) => {
    const startMs = todayMs - daysAgo * DAY_MS;
    const observedFromMs = startMs + (daysAgo === OUTAGE.daysAgo ? OUTAGE.durationMs : 0);
    const reports = fakeComputer.listReports(
      observedFromMs,
      Math.min(startMs + DAY_MS, nowMs + MINUTE_MS),
      MINUTE_MS,
    );
    return toDailyUsage(computer, new Date(startMs), reports, isIdle);
  });
  const weekStartMs = todayMs - HISTORY_RANGES.week.durationMs;
  const cpuPcts = fakeComputer
    .listReports(weekStartMs, nowMs, CPU_AVERAGE_INTERVAL_MS)
    .map(report => report.cpuPct ?? null);

  return database.transaction(async transaction => {
    const createdAt = new Date(todayMs - HISTORY_DAY_COUNT * DAY_MS);
    await transaction.update(computers).set({ createdAt }).where(eq(computers.id, computer.id));
    // The running server may have recorded the first values already.
    await transaction.delete(dailyUsage).where(eq(dailyUsage.computerId, computer.id));
    await transaction.delete(cpuAverages).where(eq(cpuAverages.computerId, computer.id));
    await transaction.insert(dailyUsage).values(days);
    await appendAverages(transaction, [{ computerId: computer.id, startMs: weekStartMs, cpuPcts }]);
  });
}
