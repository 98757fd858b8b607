import {
  CPU_AVERAGE_INTERVAL_MS,
  type CpuHistory,
  type CpuSample,
} from '@wardroom/contracts/computers';

/** A run of missing samples with the same cause. Both indexes are inclusive. */
interface Gap {
  firstIndex: number;
  lastIndex: number;
  /** The computer was observed to be off. Otherwise the cause is unknown. */
  wasStopped: boolean;
}

/** A public cloud reports an average up to 15 minutes late. */
const MAX_DELAYED_AVERAGE_COUNT = 3;

/** Omits the trailing nulls of `averages` if a reporting delay explains them. More are a gap. */
export function appendCurrentValue(
  averages: (number | null)[],
  cpuPct: number | null,
): (number | null)[] {
  const reportedCount = averages.map(average => average !== null).lastIndexOf(true) + 1;
  const isDelayed = averages.length - reportedCount <= MAX_DELAYED_AVERAGE_COUNT;
  return [...(isDelayed ? averages.slice(0, reportedCount) : averages), cpuPct];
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

/**
 * The server repeats a provider's five-minute value for each of its minutes, which would draw as
 * steps. Returns such a history with one sample for each value, and any other unchanged.
 */
export function mergeRepeatedSamples(history: CpuHistory): CpuHistory {
  const values = history.samples.flatMap(sample => sample.cpuPct ?? []);
  const hasRepeats = new Set(values).size < values.length;
  if (!hasRepeats || history.intervalMs >= CPU_AVERAGE_INTERVAL_MS) return history;
  const samplesByPeriod = new Map<number, CpuSample>();
  for (const sample of history.samples) {
    const period = Math.ceil(Date.parse(sample.time) / CPU_AVERAGE_INTERVAL_MS);
    const periodCpuPct = samplesByPeriod.get(period)?.cpuPct ?? sample.cpuPct;
    if (sample.cpuPct !== null && sample.cpuPct !== periodCpuPct) return history;
    samplesByPeriod.set(period, { ...sample, cpuPct: periodCpuPct });
  }
  return {
    ...history,
    samples: [...samplesByPeriod.values()],
    intervalMs: CPU_AVERAGE_INTERVAL_MS,
  };
}

export function findGaps({ samples, stoppedPeriods, intervalMs }: CpuHistory): Gap[] {
  const gaps: Gap[] = [];
  samples.forEach(({ time, cpuPct }, index) => {
    if (cpuPct !== null) return;
    const endMs = Date.parse(time);
    const wasStopped = stoppedPeriods.some(
      ({ start, end }) => Date.parse(start) < endMs && Date.parse(end) > endMs - intervalMs,
    );
    const lastGap = gaps.at(-1);
    if (lastGap?.lastIndex === index - 1 && lastGap.wasStopped === wasStopped)
      lastGap.lastIndex = index;
    else gaps.push({ firstIndex: index, lastIndex: index, wasStopped });
  });
  return gaps;
}
