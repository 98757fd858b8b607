import type { CpuSample } from '@wardroom/contracts/computers';

/** A run of missing samples. Both indexes are inclusive. */
export interface Gap {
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
