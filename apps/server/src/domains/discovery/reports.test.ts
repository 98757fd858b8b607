import { REPORTS_PER_DAY, reportUserEndpoint } from '@wardroom/contracts/discovery';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDiscoverableUsers } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { reports } from './tables';

const server = await setUpTestServer();

const reportUser = (reporter, { id }, comment) =>
  reporter.request(reportUserEndpoint, { body: { reportedId: id, reason: 'spam', comment } });

it('stores a report', async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);

  await reportUser(reporter, peer);

  const rows = await server.database.select().from(reports).where(eq(reports.reportedId, peer.id));
  expect(rows).toMatchObject([{ reporterId: reporter.id, reason: 'spam' }]);
});

it("e-mails a report to the operator's address", async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);

  await reportUser(reporter, peer, 'Sells watches');

  await expect
    .poll(() => server.mailbox.mails.find(mail => mail.text.includes(peer.id)))
    .toMatchObject({
      to: 'operator@wardroom.example',
      text: expect.stringContaining('Sells watches'),
    });
});

it('limits the reports of one user per day', async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);
  await Promise.all(Array.from({ length: REPORTS_PER_DAY }, () => reportUser(reporter, peer)));

  await expect(reportUser(reporter, peer)).rejects.toMatchObject({ code: 'rate_limited' });
});
