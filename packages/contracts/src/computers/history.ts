import { z } from 'zod';
import {
  createTolerantArraySchema,
  DAY_MS,
  defineEndpoint,
  HOUR_MS,
  idSchema,
  MINUTE_MS,
  timestampSchema,
} from '../common';
import { percentSchema } from './computer';
import { CPU_AVERAGE_INTERVAL_MS, SPARKLINES_MAX_COUNT } from './limits';

const historyRangeSchema = z.enum(['hour', 'day', 'week']);
export type HistoryRange = z.infer<typeof historyRangeSchema>;

export const HISTORY_RANGES: Record<HistoryRange, { durationMs: number; intervalMs: number }> = {
  hour: { durationMs: HOUR_MS, intervalMs: MINUTE_MS },
  day: { durationMs: DAY_MS, intervalMs: CPU_AVERAGE_INTERVAL_MS },
  week: { durationMs: 7 * DAY_MS, intervalMs: 30 * MINUTE_MS },
};

/** `cpuPct` is the average over the interval that ends at `time`, or null for a gap. */
const cpuSampleSchema = z.object({ time: timestampSchema, cpuPct: percentSchema.nullable() });
export type CpuSample = z.infer<typeof cpuSampleSchema>;

const historyMarkerSchema = z.object({
  kind: z.enum(['started', 'stopped', 'restarted']),
  time: timestampSchema,
});
export type HistoryMarker = z.infer<typeof historyMarkerSchema>;

const periodSchema = z.object({ start: timestampSchema, end: timestampSchema });

const cpuHistorySchema = z.object({
  /** One sample for each interval of the range that ends at `fetchedAt`, oldest first. */
  samples: z.array(cpuSampleSchema),
  intervalMs: z.int(),
  /** The observed starts, stops and restarts in the range, oldest first. */
  markers: createTolerantArraySchema(historyMarkerSchema),
  /** When the computer was observed to be off. Any other gap is missing data. */
  stoppedPeriods: z.array(periodSchema),
  fetchedAt: timestampSchema,
});
export type CpuHistory = z.infer<typeof cpuHistorySchema>;

export const getCpuHistoryEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}/cpu-history',
  summary: "Get a computer's CPU usage over the last hour, day or week",
  isCompressed: true,
  params: z.object({ computerId: idSchema }),
  query: z.object({ range: historyRangeSchema.default('hour') }),
  response: cpuHistorySchema,
});

const sparklineSchema = z.object({
  computerId: idSchema,
  /** The five-minute averages of the last hour, oldest first. Null is a gap. */
  cpuPcts: z.array(percentSchema.nullable()),
});
export type Sparkline = z.infer<typeof sparklineSchema>;

export const listSparklinesEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams/{teamId}/sparklines',
  summary: "Get the last hour's CPU usage of the computers with these comma-separated ids",
  isCompressed: true,
  params: z.object({ teamId: idSchema }),
  query: z.object({
    ids: z
      .string()
      .transform(ids => ids.split(','))
      .pipe(z.array(idSchema).max(SPARKLINES_MAX_COUNT)),
  }),
  response: z.object({ sparklines: z.array(sparklineSchema) }),
});
