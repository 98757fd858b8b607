import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { HISTORY_RANGES } from '@wardroom/contracts/computers';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ComputersContext } from '../context';
import { appendAverages } from '../history/averages';
import { trackSampledCpu } from '../history/cpu-tracking';
import { createGrid, resampleCpu, SPARKLINE_RANGE } from '../history/resample';
import { runWithComputerLock } from '../locked-computer';
import { getReadIntervalMs, getReadSpacingMs, hasListedMetrics } from '../polling-intervals';
import type { ComputerProvider, MetricSample } from '../providers/provider';
import { catchProviderError, getResultOrNull, ProviderError } from '../providers/provider-error';
import { saveUpdates } from '../save-updates';
import { computers, providerLinks, type ComputerRow, type ProviderLinkRow } from '../tables';

// What a listing lacks is read for one running computer at a time: a public cloud's metrics,
// Proxmox VE's addresses, and the hour before a computer was first listed.

/** Samples arrive late, so each read overlaps the previous one. */
const METRICS_OVERLAP_MS = 15 * MINUTE_MS;
/** An older sample is not shown as the current value. */
const SAMPLE_MAX_AGE_MS = 20 * MINUTE_MS;
/** Only for a provider without a rate limit. */
const FIRST_READ_SPACING_MS = 100;
const IDLE_DELAY_MS = 10 * SECOND_MS;

/** Sets `lastReadAt` before the request, so that a crash cannot repeat a billed read. */
async function claimComputer(
  executor: Executor,
  link: ProviderLinkRow,
  isRepeated: boolean,
  now: Date,
): Promise<ComputerRow | undefined> {
  const isOverdue = lte(computers.lastReadAt, addMilliseconds(now, -getReadIntervalMs(link)));
  const [computer] = await executor
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.linkId, link.id),
        eq(computers.reportedState, 'running'),
        isNull(computers.hiddenAt),
        or(isNull(computers.lastReadAt), isRepeated ? isOverdue : undefined),
      ),
    )
    .orderBy(sql`${computers.lastReadAt} NULLS FIRST`)
    .limit(1);
  if (computer)
    await executor.update(computers).set({ lastReadAt: now }).where(eq(computers.id, computer.id));
  return computer;
}

function getCurrentValue(
  computer: ComputerRow,
  samples: MetricSample[],
  key: 'cpuPct' | 'memPct',
  now: Date,
): number | null {
  if (computer.reportedState !== 'running') return null;
  const minTimeMs = Math.max(
    now.getTime() - SAMPLE_MAX_AGE_MS,
    computer.stateChangedAt?.getTime() ?? 0,
  );
  return (
    samples.findLast(sample => sample.timeMs > minTimeMs && sample[key] !== null)?.[key] ?? null
  );
}

async function readMetrics(
  context: ComputersContext,
  provider: ComputerProvider,
  computer: ComputerRow,
): Promise<void> {
  const now = context.clock.now();
  const earliestMs = now.getTime() - HISTORY_RANGES.day.durationMs;
  const startMs = Math.max(
    earliestMs,
    (computer.cpuAveragedUntil?.getTime() ?? 0) - METRICS_OVERLAP_MS,
  );
  const range = { startMs, endMs: now.getTime() };
  const result = await catchProviderError(provider.getMetrics(computer, range));
  // After a failure the values are unknown, so the previous ones are cleared.
  const { samples, ...missingReasons } = result instanceof ProviderError ? { samples: [] } : result;

  await runWithComputerLock(context, computer.id, async ({ transaction, computer: previous }) => {
    const current = {
      ...previous,
      ...missingReasons,
      cpuPct: getCurrentValue(previous, samples, 'cpuPct', now),
      memPct: getCurrentValue(previous, samples, 'memPct', now),
    };
    await appendAverages(transaction, [trackSampledCpu(current, samples, range)]);
    await saveUpdates(transaction, computer.teamId, [{ previous, current }], now);
  });
  if (result instanceof ProviderError) throw result;
}

async function readPastHour(
  context: ComputersContext,
  provider: ComputerProvider,
  computer: ComputerRow,
): Promise<void> {
  const now = context.clock.now();
  const grid = createGrid(SPARKLINE_RANGE, now);
  const { startMs } = grid;
  const { samples } = await provider.getMetrics(computer, { startMs, endMs: now.getTime() });
  const series = { computerId: computer.id, startMs, cpuPcts: resampleCpu(samples, grid) };
  await runWithComputerLock(context, computer.id, ({ transaction }) =>
    appendAverages(transaction, [series]),
  );
}

async function readAddresses(
  { database }: ComputersContext,
  provider: ComputerProvider,
  computer: ComputerRow,
): Promise<void> {
  const addresses =
    provider.getAddresses && (await getResultOrNull(provider.getAddresses(computer)));
  if (!addresses) return;
  await database
    .update(computers)
    .set({ details: sql`${computers.details} || ${JSON.stringify({ addresses })}::jsonb` })
    .where(eq(computers.id, computer.id));
}

/** Resolves to the delay before the link's next read, or to null when it has nothing to read. */
async function readDueComputer(
  context: ComputersContext,
  provider: ComputerProvider,
  link: ProviderLinkRow,
): Promise<number | null> {
  if (!link.isMetricsEnabled) return null;
  if (link.failureReason) return IDLE_DELAY_MS;
  const isRepeated = !hasListedMetrics(link) || provider.getAddresses !== undefined;
  const computer = await claimComputer(context.database, link, isRepeated, context.clock.now());
  if (!computer) return isRepeated ? IDLE_DELAY_MS : null;

  const readsPastHour = hasListedMetrics(link) && computer.lastReadAt === null;
  if (readsPastHour) await readPastHour(context, provider, computer);
  if (!hasListedMetrics(link)) await readMetrics(context, provider, computer);
  await readAddresses(context, provider, computer);
  return readsPastHour ? FIRST_READ_SPACING_MS : getReadSpacingMs(link);
}

/** Reads the most overdue computer of a claimed link, and schedules the next read. */
export async function readNextComputer(
  context: ComputersContext,
  link: ProviderLinkRow,
): Promise<void> {
  const { database, clock, providers } = context;
  const requestedAt = clock.now();
  const result = await catchProviderError(
    providers.callProvider(link, provider => readDueComputer(context, provider, link)),
  );
  const delayMs =
    result instanceof ProviderError
      ? Math.max(result.details.retryAfterMs ?? 0, getReadSpacingMs(link))
      : result;
  await database
    .update(providerLinks)
    .set({ nextReadAt: delayMs === null ? null : addMilliseconds(requestedAt, delayMs) })
    .where(
      and(
        eq(providerLinks.id, link.id),
        eq(providerLinks.credentialsVersion, link.credentialsVersion),
      ),
    );
}
