import { MINUTE_MS } from '@wardroom/contracts/common';
import { QUEUES } from '@wardroom/server/domains/computers/worker';
import { eq, lte, or } from 'drizzle-orm';
import { vi } from 'vitest';
import { createTestEndpointPolicy } from '../fakes/endpoint-policy';
import { createFrozenClock } from '../fakes/test-clock';
import { setUpTestServer } from './test-server';

/** Its clock is frozen, so a listing or an action check runs only when a test advances the time. */
export function setUpComputersServer(overrides = {}) {
  return setUpTestServer({
    clock: createFrozenClock(),
    endpointPolicy: createTestEndpointPolicy({ allowedCidrs: ['127.0.0.1/32'] }),
    ...overrides,
  });
}

/** The clock is frozen, so a row whose time is exactly one lease away has been claimed. */
async function hasDueOrClaimedRows({ database, clock }) {
  const now = clock.now();
  for (const { table, dueAtKey, leaseMs } of Object.values(QUEUES)) {
    const column = table[dueAtKey];
    const isDueOrClaimed = or(lte(column, now), eq(column, new Date(now.getTime() + leaseMs)));
    if ((await database.$count(table, isDueOrClaimed)) > 0) return true;
  }
  return false;
}

/** Advances the clock, and resolves when the claim loops have processed the rows that became due. */
export async function advanceAndRunJobs(server, durationMs = MINUTE_MS) {
  server.clock.advanceTime(durationMs);
  await vi.waitUntil(async () => !(await hasDueOrClaimedRows(server)), {
    timeout: 20_000,
    interval: 25,
  });
}
