import { MINUTE_MS } from '@wardroom/contracts/common';
import { JOB_LEASE_MS } from '@wardroom/server/domains/computers/jobs';
import { computerActions, providerLinks } from '@wardroom/server/domains/computers/tables';
import { sweepOverdueJobs } from '@wardroom/server/domains/computers/sweep';
import { gte, lte, or } from 'drizzle-orm';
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

async function countDueOrRunningJobs({ database, clock }) {
  const now = clock.now();
  const { nextPollAt, isPolling } = providerLinks;
  const { nextCheckAt } = computerActions;
  const leaseEnd = new Date(now.getTime() + JOB_LEASE_MS);
  return (
    (await database.$count(providerLinks, or(lte(nextPollAt, now), isPolling))) +
    (await database.$count(computerActions, or(lte(nextCheckAt, now), gte(nextCheckAt, leaseEnd))))
  );
}

/** Advances the clock, and resolves when the listings and checks that became due have ended. */
export async function advanceAndRunJobs(server, durationMs = MINUTE_MS) {
  server.clock.advanceTime(durationMs);
  await vi.waitUntil(
    async () => {
      await sweepOverdueJobs(server.context);
      return (await countDueOrRunningJobs(server)) === 0;
    },
    { timeout: 20_000, interval: 10 },
  );
}
