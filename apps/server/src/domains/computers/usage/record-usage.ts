import { MINUTE_MS } from '@wardroom/contracts/common';
import { IDLE_DURATION_MS } from '@wardroom/contracts/computers';
import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { isBilledWhileStopped } from './usage-sums';

/** An older listing no longer counts as an observation. */
const LISTING_MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * Counts the current minute for every computer whose state is known, once however often it is called.
 * A new idle period also counts the time that it took to become idle. It is one SQL statement
 * because it covers every team's computers.
 */
export async function recordUsage(executor: Executor, now: Date): Promise<void> {
  const minuteStart = DateTime.fromJSDate(now).toUTC().startOf('minute');
  const [day, recordedAt] = [minuteStart.toISODate(), minuteStart.toISO()];
  const isBelowMaxMonthlyCost = sql`(details ->> 'maxMonthlyCost' IS NULL OR
    (details ->> 'maxMonthlyCost')::numeric > (
      SELECT coalesce(sum(billed_minutes * hourly_amount) / 60, 0) FROM daily_usage
      WHERE computer_id = computers.id AND day >= ${minuteStart.startOf('month').toISODate()}))`;
  await executor.execute(sql`
    INSERT INTO daily_usage AS stored (computer_id, day, running_minutes, idle_minutes,
      stopped_minutes, billed_minutes, hourly_amount, currency, recorded_at, idle_since)
    SELECT computers.id, ${day}::date,
      (reported_state = 'running')::integer,
      (reported_state = 'running' AND idle_since IS NOT NULL)::integer,
      (reported_state <> 'running')::integer,
      ((reported_state = 'running' OR ${isBilledWhileStopped}) AND ${isBelowMaxMonthlyCost})::integer,
      (details -> 'hourlyPrice' ->> 'amount')::numeric,
      details -> 'hourlyPrice' ->> 'currency',
      ${recordedAt}::timestamptz, idle_since
    FROM computers JOIN provider_links ON provider_links.id = link_id
    WHERE hidden_at IS NULL AND reported_state NOT IN ('unknown', 'node_offline')
      AND failure_reason IS NULL AND last_success_at > ${addMilliseconds(now, -LISTING_MAX_AGE_MS)}
      AND NOT EXISTS (SELECT FROM daily_usage
        WHERE computer_id = computers.id AND day = ${day} AND recorded_at >= ${recordedAt})
    ORDER BY computers.id
    FOR KEY SHARE OF computers SKIP LOCKED
    ON CONFLICT (computer_id, day) DO UPDATE SET
      running_minutes = stored.running_minutes + excluded.running_minutes,
      idle_minutes = least(
        stored.running_minutes + excluded.running_minutes,
        stored.idle_minutes + excluded.idle_minutes * CASE
          WHEN stored.idle_since = excluded.idle_since THEN 1
          ELSE ${IDLE_DURATION_MS / MINUTE_MS}::integer END),
      stopped_minutes = stored.stopped_minutes + excluded.stopped_minutes,
      billed_minutes = stored.billed_minutes + excluded.billed_minutes,
      hourly_amount = coalesce(excluded.hourly_amount, stored.hourly_amount),
      currency = coalesce(excluded.currency, stored.currency),
      recorded_at = excluded.recorded_at,
      idle_since = coalesce(excluded.idle_since, stored.idle_since)
    WHERE stored.recorded_at < excluded.recorded_at`);
}
