import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { CPU_AVERAGE_INTERVAL_MS } from '@wardroom/contracts/computers';
import type { MetricSample } from '../providers/provider';

/** A wider spacing is a gap, not a coarse resolution. */
const SAMPLE_MAX_DURATION_MS = 10 * MINUTE_MS;

export const SPARKLINE_RANGE = { durationMs: HOUR_MS, intervalMs: CPU_AVERAGE_INTERVAL_MS };

export type CpuPoint = Pick<MetricSample, 'timeMs' | 'cpuPct'>;

/** `count` consecutive intervals, of which the first begins at `startMs`. */
export interface TimeGrid {
  startMs: number;
  intervalMs: number;
  count: number;
}

export function floorTime(timeMs: number, intervalMs: number): number {
  return Math.floor(timeMs / intervalMs) * intervalMs;
}

/** The complete intervals of the range that ends at `now`. */
export function createGrid(
  { durationMs, intervalMs }: typeof SPARKLINE_RANGE,
  now: Date,
): TimeGrid {
  const startMs = floorTime(now.getTime(), intervalMs) - durationMs;
  return { startMs, intervalMs, count: durationMs / intervalMs };
}

/** The median spacing, because providers do not state their resolution. */
function getSampleDurationMs(samples: CpuPoint[]): number {
  const timesMs = [...new Set(samples.map(sample => sample.timeMs))].sort((a, b) => a - b);
  const spacingsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (timesMs[index] ?? timeMs))
    .sort((a, b) => a - b);
  const medianMs = spacingsMs[Math.floor((spacingsMs.length - 1) / 2)] ?? MINUTE_MS;
  return medianMs > SAMPLE_MAX_DURATION_MS ? MINUTE_MS : medianMs;
}

/**
 * The average of each interval of `grid`, or null where no sample covers it. A sample covers the
 * time before it, so one of five minutes fills five intervals of one minute.
 */
export function resampleCpu(
  samples: CpuPoint[],
  { startMs, intervalMs, count }: TimeGrid,
  sampleDurationMs = getSampleDurationMs(samples),
): (number | null)[] {
  const totals = Array.from({ length: count }, () => ({ weightedSum: 0, durationMs: 0 }));
  for (const { timeMs, cpuPct } of samples) {
    if (cpuPct === null) continue;
    const [fromMs, toMs] = [timeMs - sampleDurationMs - startMs, timeMs - startMs];
    const firstIndex = Math.max(0, Math.floor(fromMs / intervalMs));
    const endIndex = Math.max(0, Math.ceil(toMs / intervalMs));
    for (const [offset, total] of totals.slice(firstIndex, endIndex).entries()) {
      const intervalStartMs = (firstIndex + offset) * intervalMs;
      const overlapMs =
        Math.min(toMs, intervalStartMs + intervalMs) - Math.max(fromMs, intervalStartMs);
      total.weightedSum += cpuPct * overlapMs;
      total.durationMs += overlapMs;
    }
  }
  return totals.map(({ weightedSum, durationMs }) =>
    durationMs > 0 ? Math.round((weightedSum / durationMs) * 10) / 10 : null,
  );
}
