import { randomUUID } from 'node:crypto';
import { REPORTS_PER_DAY, reportUserEndpoint } from '@wardroom/contracts/discovery';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDiscoverableUsers } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { reports } from './tables';

const server = await setUpTestServer();

const reportUser = (reporter, { id }, fields) =>
  reporter.request(reportUserEndpoint, { body: { reportedId: id, reason: 'spam', ...fields } });

const countMailJobs = () =>
  server.database.$count(sql`graphile_worker.jobs`, sql`task_identifier = 'send_report_mail'`);

it('stores a report', async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);

  await reportUser(reporter, peer);

  const rows = await server.database.select().from(reports).where(eq(reports.reportedId, peer.id));
  expect(rows).toMatchObject([{ reporterId: reporter.id, reason: 'spam' }]);
});

it("e-mails a report to the operator's address", async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);

  await reportUser(reporter, peer, { comment: 'Sells watches' });

  await expect
    .poll(() => server.mailbox.mails.find(mail => mail.text.includes(peer.id)))
    .toMatchObject({
      to: 'operator@wardroom.example',
      text: expect.stringContaining('Sells watches'),
    });
});

it.each([
  ['no change', 1, {}],
  ['another reason', 2, { reason: 'other' }],
  ['another comment', 2, { comment: 'Sells rings' }],
])('e-mails a report that is repeated with %s %i time(s)', async (_title, mailCount, changes) => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);
  const fields = { id: randomUUID(), comment: 'Sells watches' };
  await reportUser(reporter, peer, fields);

  await reportUser(reporter, peer, { ...fields, ...changes });

  await expect.poll(countMailJobs).toBe(0);
  expect(server.mailbox.mails.filter(mail => mail.text.includes(peer.id))).toHaveLength(mailCount);
});

it('limits the reports of one user per day', async () => {
  const [reporter, peer] = await createDiscoverableUsers(server, 2);
  await Promise.all(Array.from({ length: REPORTS_PER_DAY }, () => reportUser(reporter, peer)));

  await expect(reportUser(reporter, peer)).rejects.toMatchObject({ code: 'rate_limited' });
});
