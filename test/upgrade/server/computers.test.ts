import { HOUR_MS } from '@wardroom/contracts/common';
import { listAlertsEndpoint, listComputersEndpoint } from '@wardroom/contracts/computers';
import { applyListing } from '@wardroom/server/domains/computers/polling/apply-listing';
import { readCredentials } from '@wardroom/server/domains/computers/links/provider-cache';
import { computers, providerLinks } from '@wardroom/server/domains/computers/tables';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { setUpUpgradedServer } from './upgraded-server';

const { server, maya } = await setUpUpgradedServer('1.0.0');
const [link] = await server.database.select().from(providerLinks);

it('names the link after its host, and keeps its computers', async () => {
  const list = await maya.request(listComputersEndpoint, { params: { teamId: link.teamId } });

  expect(list.links).toMatchObject([{ kind: 'wardroom', name: '127.0.0.1', computerCount: 8 }]);
  expect(list.computers.map(computer => computer.linkId)).toEqual(Array(8).fill(link.id));
});

it('keeps the token, as that of the user who entered it', () => {
  expect(readCredentials(server.context.keyring, link).token).toBe('dev-northlight');
  expect(link.tokenOwnerId).toBe(TEST_LOGINS.maya.id);
});

it('deletes the jobs of the former scheduler', async () => {
  const { rows } = await server.database.execute(
    sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'poll_provider_link'`,
  );

  expect(rows).toEqual([]);
});

it('raises no alert for computers that stopped before the first listing', async () => {
  const rows = await server.database.select().from(computers);
  const listing = {
    computers: rows.map(row => ({ ...row, status: { reportedState: 'stopped', lock: null } })),
    confirmedIds: new Set(rows.map(row => row.providerComputerId)),
    isComplete: true,
    requestedAt: new Date(server.clock.now().getTime() + HOUR_MS),
  };

  await server.database.transaction(transaction =>
    applyListing(server.context, transaction, link, listing),
  );

  expect(rows.map(row => row.state)).toContain('running');
  expect(await maya.request(listAlertsEndpoint)).toEqual({ alerts: [] });
});
