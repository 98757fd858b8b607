import {
  CPU_AVERAGE_INTERVAL_MS,
  IDLE_CPU_PCT,
  IDLE_DURATION_MS,
} from '@wardroom/contracts/computers';
import type { TimeRange } from '../providers/provider';
import type { ComputerRow } from '../tables';
import type { AverageSeries } from './averages';
import { floorTime, resampleCpu, type CpuPoint } from './resample';

// These functions turn CPU values into five-minute averages and apply the idle rule. They update
// `computer` in place, and return the completed averages for `appendAverages`.

function isLowCpu(cpuPct: number | null): boolean {
  return cpuPct !== null && cpuPct < IDLE_CPU_PCT;
}

/** A gap ends a series of low averages, as a high average does. */
function trackLowCpu(computer: ComputerRow, { startMs, cpuPcts }: AverageSeries): void {
  if (cpuPcts.length === 0) return;
  const endMs = startMs + cpuPcts.length * CPU_AVERAGE_INTERVAL_MS;
  const firstLowIndex = cpuPcts.findLastIndex(cpuPct => !isLowCpu(cpuPct)) + 1;
  const continuesSeries = firstLowIndex === 0 && computer.cpuAveragedUntil?.getTime() === startMs;
  computer.cpuAveragedUntil = new Date(endMs);
  if (continuesSeries && computer.lowCpuSince) return;

  const lowSinceMs = Math.max(
    startMs + firstLowIndex * CPU_AVERAGE_INTERVAL_MS,
    computer.stateChangedAt?.getTime() ?? 0,
  );
  const isLow = computer.reportedState === 'running' && lowSinceMs < endMs;
  computer.lowCpuSince = isLow ? new Date(lowSinceMs) : null;
}

function getIdleSince({ lowCpuSince, cpuAveragedUntil, cpuPct }: ComputerRow): Date | null {
  if (!lowCpuSince || !cpuAveragedUntil || !isLowCpu(cpuPct)) return null;
  return cpuAveragedUntil.getTime() - lowCpuSince.getTime() >= IDLE_DURATION_MS
    ? lowCpuSince
    : null;
}

/** Ends the interval that `cpuSum` covers, if `intervalStartMs` is that of a later one. */
function completeInterval(computer: ComputerRow, intervalStartMs: number): AverageSeries | null {
  const { id: computerId, cpuAveragedUntil, cpuSum, cpuCount } = computer;
  if (!cpuAveragedUntil || cpuAveragedUntil.getTime() >= intervalStartMs) return null;
  const startMs = cpuAveragedUntil.getTime();
  const series = { computerId, startMs, cpuPcts: [cpuCount > 0 ? cpuSum / cpuCount : null] };
  trackLowCpu(computer, series);
  const hasGap = startMs + CPU_AVERAGE_INTERVAL_MS < intervalStartMs || cpuCount === 0;
  if (hasGap) {
    computer.lowCpuSince = null;
    computer.cpuAveragedUntil = null;
  }
  computer.cpuSum = 0;
  computer.cpuCount = 0;
  return series;
}

/** For a provider whose listing has the CPU usage, which `computer.cpuPct` now holds. */
export function trackListedCpu(computer: ComputerRow, now: Date): AverageSeries | null {
  const intervalStartMs = floorTime(now.getTime(), CPU_AVERAGE_INTERVAL_MS);
  const series = completeInterval(computer, intervalStartMs);
  if (computer.cpuPct !== null && !computer.hiddenAt) {
    // The part of the first interval before `now` was not observed.
    if (!computer.cpuAveragedUntil && isLowCpu(computer.cpuPct)) computer.lowCpuSince ??= now;
    computer.cpuAveragedUntil ??= new Date(intervalStartMs);
    computer.cpuSum += computer.cpuPct;
    computer.cpuCount += 1;
  }
  computer.idleSince = getIdleSince(computer);
  return series;
}

/** For a provider whose `samples` were requested for `range`. */
export function trackSampledCpu(
  computer: ComputerRow,
  samples: CpuPoint[],
  range: TimeRange,
): AverageSeries {
  const intervalMs = CPU_AVERAGE_INTERVAL_MS;
  const startMs = Math.max(
    floorTime(range.startMs, intervalMs),
    computer.cpuAveragedUntil?.getTime() ?? 0,
  );
  const lastSampleMs = samples.findLast(sample => sample.cpuPct !== null)?.timeMs ?? 0;
  const count = Math.max(
    0,
    Math.floor((Math.min(lastSampleMs, range.endMs) - startMs) / intervalMs),
  );
  const cpuPcts = resampleCpu(samples, { startMs, intervalMs, count });
  const series = { computerId: computer.id, startMs, cpuPcts };
  trackLowCpu(computer, series);
  computer.idleSince = getIdleSince(computer);
  return series;
}
