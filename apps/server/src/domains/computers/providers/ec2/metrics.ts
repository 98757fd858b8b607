import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { z } from 'zod';
import { parseRows, percentSchema, rowsSchema } from '../fields';
import { createMetrics, type Metrics, type TimeRange } from '../provider';
import { catchStatus } from '../provider-error';
import type { AwsClient } from './aws-client';

/** The resolution of basic monitoring. A response has at most 1,440 periods, or 5 days. */
const PERIOD_MS = 5 * MINUTE_MS;

const pointsSchema = z
  .object({
    GetMetricStatisticsResult: z.object({
      Datapoints: z.object({ member: rowsSchema }).catch({ member: [] }),
    }),
  })
  .transform(body => body.GetMetricStatisticsResult.Datapoints.member);
const pointSchema = z.object({ Timestamp: z.coerce.date(), Average: percentSchema });

/** `GetMetricData` could batch instances, but it is billed for each one and has no free tier. */
export async function fetchMetrics(
  aws: AwsClient,
  instanceId: string,
  { startMs, endMs }: TimeRange,
): Promise<Metrics> {
  const parameters = {
    Namespace: 'AWS/EC2',
    MetricName: 'CPUUtilization',
    'Dimensions.member.1.Name': 'InstanceId',
    'Dimensions.member.1.Value': instanceId,
    'Statistics.member.1': 'Average',
    StartTime: new Date(startMs - (startMs % PERIOD_MS)).toISOString(),
    EndTime: new Date(endMs).toISOString(),
    Period: String(PERIOD_MS / SECOND_MS),
  };
  const rows = await catchStatus<unknown[] | null>(
    aws.callCloudWatch('GetMetricStatistics', parameters, pointsSchema),
    403,
    () => null,
  );
  if (!rows) return createMetrics([], 'not_permitted', 'not_provided');
  const samples = parseRows(pointSchema, rows).map(({ Timestamp, Average }) => ({
    // A timestamp is the start of its period, and the last period may not have ended.
    timeMs: Math.min(Timestamp.getTime() + PERIOD_MS, endMs),
    cpuPct: Average,
    memPct: null,
  }));
  return createMetrics(samples, null, 'not_provided');
}
