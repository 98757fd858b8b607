import { SECOND_MS } from '@wardroom/contracts/common';
import {
  CPU_HISTORY_WINDOW_MS,
  CPU_SAMPLE_INTERVAL_MS,
  type CpuHistory,
  type CpuSample,
} from '@wardroom/contracts/computers';
import { eq, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import { lockComputer, requireViewAccess, type ComputerRequest } from './computer-rows';
import type { ComputersContext } from './context';
import type { MetricSample } from './providers/provider';
import { getResultOrNull } from './providers/provider-error';
import { cpuHistories } from './tables';

const CACHE_LIFETIME_MS = 30 * SECOND_MS;
const SAMPLE_COUNT = CPU_HISTORY_WINDOW_MS / CPU_SAMPLE_INTERVAL_MS;

/** Averages `providerSamples` over each of the last 60 complete minutes. */
function resampleCpuHistory(providerSamples: MetricSample[], now: Date): CpuSample[] {
  const lastEndMs = Math.floor(now.getTime() / CPU_SAMPLE_INTERVAL_MS) * CPU_SAMPLE_INTERVAL_MS;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const endMs = lastEndMs - (SAMPLE_COUNT - 1 - index) * CPU_SAMPLE_INTERVAL_MS;
    const values = providerSamples
      .filter(({ timeMs }) => timeMs > endMs - CPU_SAMPLE_INTERVAL_MS && timeMs <= endMs)
      .flatMap(({ cpuPct }) => cpuPct ?? []);
    const sum = values.reduce((total, value) => total + value, 0);
    return {
      time: new Date(endMs).toISOString(),
      cpuPct: values.length > 0 ? sum / values.length : null,
    };
  });
}

/** Serves the last copy while it is fresh, while the link is failing, and when the request fails. */
export async function getCpuHistory(
  { database, clock, providers }: ComputersContext,
  request: ComputerRequest,
): Promise<CpuHistory> {
  const { computer, link } = await requireViewAccess(database, request);
  const [cached] = await database
    .select()
    .from(cpuHistories)
    .where(eq(cpuHistories.computerId, computer.id));
  const lastCopy = {
    samples: cached?.samples ?? [],
    fetchedAt: cached?.fetchedAt.toISOString() ?? null,
  };
  const now = clock.now();
  const isFresh = cached && addMilliseconds(cached.fetchedAt, CACHE_LIFETIME_MS) > now;
  if (isFresh || link.failureReason) return lastCopy;

  const range = { startMs: now.getTime() - CPU_HISTORY_WINDOW_MS, endMs: now.getTime() };
  const metrics = await getResultOrNull(providers.getProvider(link).getMetrics(computer, range));
  if (!metrics) return lastCopy;

  const history = { samples: resampleCpuHistory(metrics.samples, now), fetchedAt: now };
  await database.transaction(async transaction => {
    // A lost copy is fetched again, so the response does not wait for the disk.
    await transaction.execute(sql`SET LOCAL synchronous_commit = off`);
    if (!(await lockComputer(transaction, computer.id))) return;
    await transaction
      .insert(cpuHistories)
      .values({ computerId: computer.id, ...history })
      .onConflictDoUpdate({ target: cpuHistories.computerId, set: history });
  });
  return { samples: history.samples, fetchedAt: now.toISOString() };
}
