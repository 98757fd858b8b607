import { SECOND_MS } from '@wardroom/contracts/common';
import { z } from 'zod';
import { parseRows, quantitySchema, rowsSchema, toPercent } from '../fields';
import type { MetricSample } from '../provider';

const SERIES_MAX_COUNT = 20;

/** Unix seconds and a value. */
const pointSchema = z.tuple([z.number(), quantitySchema.pipe(z.number())]);
const seriesSchema = z.object({
  metric: z.object({ mode: z.string().optional() }),
  values: rowsSchema.transform(rows => parseRows(pointSchema, rows)),
});
export type Series = z.infer<typeof seriesSchema>;

export const seriesListSchema = z
  .object({ data: z.object({ result: z.array(seriesSchema).max(SERIES_MAX_COUNT) }) })
  .transform(body => body.data.result);

function sumByTime(seriesList: Series[]): Map<number, number> {
  const sums = new Map<number, number>();
  for (const [time, value] of seriesList.flatMap(series => series.values))
    sums.set(time, (sums.get(time) ?? 0) + value);
  return sums;
}

/** `cpuCounters` has the cumulative seconds that all cores have spent in each mode. */
export function toSamples(
  cpuCounters: Series[],
  availableMemory: Series[],
  totalMemoryBytes: number | null,
): MetricSample[] {
  const totalSeconds = sumByTime(cpuCounters);
  const busySeconds = sumByTime(cpuCounters.filter(series => series.metric.mode !== 'idle'));
  const availableBytes = sumByTime(availableMemory);
  const times = [...totalSeconds.keys()].sort((first, second) => first - second);

  return times.flatMap((time, index) => {
    const previousTime = times[index - 1];
    if (previousTime === undefined) return [];
    const getIncrease = (counter: Map<number, number>): number =>
      (counter.get(time) ?? 0) - (counter.get(previousTime) ?? 0);
    // A restart resets the counters.
    const wasReset = getIncrease(totalSeconds) < 0 || getIncrease(busySeconds) < 0;
    const available = availableBytes.get(time);
    const usedBytes =
      totalMemoryBytes && available !== undefined
        ? Math.max(0, totalMemoryBytes - available)
        : null;
    return {
      timeMs: time * SECOND_MS,
      cpuPct: wasReset ? null : toPercent(getIncrease(busySeconds), getIncrease(totalSeconds)),
      memPct: toPercent(usedBytes, totalMemoryBytes),
    };
  });
}
