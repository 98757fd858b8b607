import { SECOND_MS } from '@wardroom/contracts/common';
import {
  HISTORY_RANGES,
  type CpuHistory,
  type CpuSample,
  type HistoryRange,
  type Sparkline,
} from '@wardroom/contracts/computers';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import { getFirstRow, matchAnyId } from '../../../infrastructure/database/rows';
import type { ServerContext } from '../../context';
import { requireTeamRole } from '../../teams/membership';
import { requireViewAccess, type ComputerRequest, type LinkedComputer } from '../computer-rows';
import type { ComputersContext } from '../context';
import { runWithComputerLock } from '../locked-computer';
import { hasListedMetrics } from '../polling-intervals';
import { getResultOrNull } from '../providers/provider-error';
import { computers, cpuHistories } from '../tables';
import { loadAverages } from './averages';
import { loadMarkers } from './markers';
import { createGrid, resampleCpu, SPARKLINE_RANGE, type TimeGrid } from './resample';

const CACHE_LIFETIME_MS = 30 * SECOND_MS;

function toSamples(cpuPcts: (number | null)[], { startMs, intervalMs }: TimeGrid): CpuSample[] {
  return cpuPcts.map((cpuPct, index) => ({
    time: new Date(startMs + (index + 1) * intervalMs).toISOString(),
    cpuPct,
  }));
}

/** Serves the last copy while it is fresh, while the link is failing, and when the request fails. */
async function getProviderSamples(
  context: ComputersContext,
  { computer, link }: LinkedComputer,
  grid: TimeGrid,
): Promise<CpuSample[]> {
  const { database, clock, providers } = context;
  const [cached] = await database
    .select()
    .from(cpuHistories)
    .where(eq(cpuHistories.computerId, computer.id));
  const now = clock.now();
  const isFresh = cached && addMilliseconds(cached.fetchedAt, CACHE_LIFETIME_MS) > now;
  if (isFresh || link.failureReason) return cached?.samples ?? [];

  const range = { startMs: grid.startMs, endMs: now.getTime() };
  const metrics = await getResultOrNull(
    providers.callProvider(link, provider => provider.getMetrics(computer, range)),
  );
  if (!metrics) return cached?.samples ?? [];

  const samples =
    metrics.samples.length > 0 ? toSamples(resampleCpu(metrics.samples, grid), grid) : [];
  await runWithComputerLock(context, computer.id, async ({ transaction }) => {
    // A lost copy is fetched again, so the response does not wait for the disk.
    await transaction.execute(sql`SET LOCAL synchronous_commit = off`);
    await transaction
      .insert(cpuHistories)
      .values({ computerId: computer.id, samples, fetchedAt: now })
      .onConflictDoUpdate({ target: cpuHistories.computerId, set: { samples, fetchedAt: now } });
  });
  return samples;
}

/** Uses the stored averages, except where the provider's own hour is free to read and finer. */
export async function getCpuHistory(
  context: ComputersContext,
  request: ComputerRequest,
  range: HistoryRange,
): Promise<CpuHistory> {
  const { database, clock } = context;
  const access = await requireViewAccess(database, request);
  const now = clock.now();
  const grid = createGrid(HISTORY_RANGES[range], now);
  const hasProviderSamples = range === 'hour' && hasListedMetrics(access.link);
  const providerSamples = hasProviderSamples ? await getProviderSamples(context, access, grid) : [];
  const providerSamplesByTime = new Map(providerSamples.map(sample => [sample.time, sample]));
  const { cpuPcts } = await loadAverages(database, [access.computer], grid).then(getFirstRow);
  return {
    samples: toSamples(cpuPcts, grid).map(
      sample => providerSamplesByTime.get(sample.time) ?? sample,
    ),
    intervalMs: grid.intervalMs,
    ...(await loadMarkers(database, access.computer, {
      startMs: grid.startMs,
      endMs: now.getTime(),
    })),
    fetchedAt: now.toISOString(),
  };
}

/** Makes no provider request. Omits an id that is not one of the team's computers. */
export async function listSparklines(
  { database, clock }: ServerContext,
  { teamId, userId }: { teamId: string; userId: string },
  computerIds: string[],
): Promise<{ sparklines: Sparkline[] }> {
  await requireTeamRole(database, teamId, userId);
  const rows = await database
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.teamId, teamId),
        isNull(computers.hiddenAt),
        matchAnyId(computers.id, computerIds),
      ),
    );
  return {
    sparklines: await loadAverages(database, rows, createGrid(SPARKLINE_RANGE, clock.now())),
  };
}
