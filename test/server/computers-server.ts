import { MINUTE_MS } from '@wardroom/contracts/common';
import { ACTION_LEASE_MS } from '@wardroom/server/domains/computers/actions/track-action';
import { MAIL_LEASE_MS } from '@wardroom/server/domains/computers/alerts/mail-queue';
import { LINK_LEASE_MS } from '@wardroom/server/domains/computers/links/link-rows';
import { EXPIRY_LEASE_MS } from '@wardroom/server/domains/computers/reservations/reservations';
import { reservations } from '@wardroom/server/domains/computers/reservations/tables';
import { SCHEDULE_LEASE_MS } from '@wardroom/server/domains/computers/schedules/run-schedule';
import { schedules } from '@wardroom/server/domains/computers/schedules/tables';
import {
  alertMails,
  computerActions,
  providerLinks,
} from '@wardroom/server/domains/computers/tables';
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
const LEASES_MS = [
  [providerLinks.nextPollAt, LINK_LEASE_MS],
  [providerLinks.nextReadAt, LINK_LEASE_MS],
  [reservations.nextCheckAt, EXPIRY_LEASE_MS],
  [schedules.nextCheckAt, SCHEDULE_LEASE_MS],
  [computerActions.nextCheckAt, ACTION_LEASE_MS],
  [alertMails.nextAttemptAt, MAIL_LEASE_MS],
];

async function hasDueOrClaimedRows({ database, clock }) {
  const now = clock.now();
  for (const [column, leaseMs] of LEASES_MS) {
    const isDueOrClaimed = or(lte(column, now), eq(column, new Date(now.getTime() + leaseMs)));
    if ((await database.$count(column.table, isDueOrClaimed)) > 0) return true;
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
