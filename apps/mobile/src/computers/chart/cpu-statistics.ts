import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import type { Computer, CpuSample } from '@wardroom/contracts/computers';

/** Exceeds the sum of the sample interval, the server's cache lifetime and the poll interval. */
const SAMPLE_TIME_TOLERANCE_MS = 3 * MINUTE_MS;

/** A run of missing samples. Both indexes are inclusive. */
interface Gap {
  firstIndex: number;
  lastIndex: number;
}

/** Missing samples count towards neither figure. */
export function summarizeSamples(samples: CpuSample[]): {
  average: number | null;
  peak: number | null;
} {
  const values = samples.flatMap(sample => sample.cpuPct ?? []);
  if (values.length === 0) return { average: null, peak: null };
  return {
    average: values.reduce((sum, value) => sum + value) / values.length,
    peak: Math.max(...values),
  };
}

export function countTrailingSamplesAbove(samples: CpuSample[], thresholdPercent: number): number {
  return samples.reduce(
    (count, { cpuPct }) => (cpuPct !== null && cpuPct > thresholdPercent ? count + 1 : 0),
    0,
  );
}

export function findGaps(samples: CpuSample[]): Gap[] {
  const gaps: Gap[] = [];
  samples.forEach(({ cpuPct }, index) => {
    if (cpuPct !== null) return;
    const lastGap = gaps.at(-1);
    if (lastGap?.lastIndex === index - 1) lastGap.lastIndex = index;
    else gaps.push({ firstIndex: index, lastIndex: index });
  });
  return gaps;
}

export function isSampleNear(sample: CpuSample | undefined, timeMs: number | null): boolean {
  if (!sample || timeMs === null) return false;
  return Math.abs(Date.parse(sample.time) - timeMs) <= SAMPLE_TIME_TOLERANCE_MS;
}

/** The latest time at which the computer is known to have been off: now, or else its boot. */
export function getLastStoppedTimeMs(
  { state, uptimeSeconds, updatedAt }: Computer,
  nowMs: number,
): number | null {
  if (state === 'stopped' || state === 'starting') return nowMs;
  return uptimeSeconds === null ? null : Date.parse(updatedAt) - uptimeSeconds * SECOND_MS;
}
