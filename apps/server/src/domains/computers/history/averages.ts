import { DAY_MS } from '@wardroom/contracts/common';
import { CPU_AVERAGE_INTERVAL_MS } from '@wardroom/contracts/computers';
import { and, gte, sql } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { cpuAverages, type ComputerRow } from '../tables';
import { floorTime, resampleCpu, type CpuPoint, type TimeGrid } from './resample';

const AVERAGES_PER_DAY = DAY_MS / CPU_AVERAGE_INTERVAL_MS;

/** Consecutive five-minute averages, of which the first begins at `startMs`. */
export interface AverageSeries {
  computerId: string;
  startMs: number;
  cpuPcts: (number | null)[];
}

interface DaySeries {
  computerId: string;
  dayStart: Date;
  startIndex: number;
  cpuPermilles: (number | null)[];
}

function splitByDay({ computerId, startMs, cpuPcts }: AverageSeries): DaySeries[] {
  if (cpuPcts.every(cpuPct => cpuPct === null)) return [];
  const dayStartMs = floorTime(startMs, DAY_MS);
  const startIndex = (startMs - dayStartMs) / CPU_AVERAGE_INTERVAL_MS;
  const length = AVERAGES_PER_DAY - startIndex;
  const cpuPermilles = cpuPcts.slice(0, length).map(cpuPct => cpuPct && Math.round(cpuPct * 10));
  return [
    { computerId, dayStart: new Date(dayStartMs), startIndex, cpuPermilles },
    ...splitByDay({ computerId, startMs: dayStartMs + DAY_MS, cpuPcts: cpuPcts.slice(length) }),
  ];
}

/** Takes at most one series for each computer. A stored average is never replaced. */
export async function appendAverages(executor: Executor, series: AverageSeries[]): Promise<void> {
  const days = series.flatMap(splitByDay);
  if (days.length === 0) return;
  await executor.execute(sql`
    INSERT INTO ${cpuAverages} AS stored (computer_id, day_start, cpu_permilles)
    SELECT "computerId", "dayStart", array_fill(NULL::smallint, ARRAY["startIndex"]) || "cpuPermilles"
    FROM json_to_recordset(${JSON.stringify(days)})
      AS ("computerId" uuid, "dayStart" timestamptz, "startIndex" integer, "cpuPermilles" smallint[])
    ON CONFLICT (computer_id, day_start) DO UPDATE SET cpu_permilles = ARRAY(
      SELECT coalesce(stored_value, new_value)
      FROM unnest(stored.cpu_permilles, excluded.cpu_permilles) AS pair (stored_value, new_value)
    )`);
}

/** The average of the interval in progress, which is not stored yet. */
function getPartialAverage({ cpuAveragedUntil, cpuSum, cpuCount }: ComputerRow): CpuPoint[] {
  if (!cpuAveragedUntil || cpuCount === 0) return [];
  return [
    { timeMs: cpuAveragedUntil.getTime() + CPU_AVERAGE_INTERVAL_MS, cpuPct: cpuSum / cpuCount },
  ];
}

/** Resolves to each computer's averages, resampled to `grid`. */
export async function loadAverages(
  executor: Executor,
  computers: ComputerRow[],
  grid: TimeGrid,
): Promise<Omit<AverageSeries, 'startMs'>[]> {
  const computerIds = computers.map(computer => computer.id);
  const days = await executor
    .select({
      computerId: cpuAverages.computerId,
      dayStart: cpuAverages.dayStart,
      // Selected as SQL, because Drizzle's array columns cannot hold null.
      cpuPermilles: sql<(number | null)[]>`${cpuAverages.cpuPermilles}`,
    })
    .from(cpuAverages)
    .where(
      and(
        matchAnyId(cpuAverages.computerId, computerIds),
        gte(cpuAverages.dayStart, new Date(floorTime(grid.startMs, DAY_MS))),
      ),
    );
  return computers.map(computer => {
    const points = days
      .filter(day => day.computerId === computer.id)
      .flatMap(({ dayStart, cpuPermilles }) =>
        cpuPermilles.map((cpuPermille, index) => ({
          timeMs: dayStart.getTime() + (index + 1) * CPU_AVERAGE_INTERVAL_MS,
          cpuPct: cpuPermille && cpuPermille / 10,
        })),
      )
      .concat(getPartialAverage(computer));
    return { computerId: computer.id, cpuPcts: resampleCpu(points, grid, CPU_AVERAGE_INTERVAL_MS) };
  });
}
