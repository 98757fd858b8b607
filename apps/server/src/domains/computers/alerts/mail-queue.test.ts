import { HOUR_MS, SECOND_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createFleet } from '../../../../../../test/factories/providers';
import { createGuest } from '../../../../../../test/fakes/proxmox-server';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { createLogger } from '../../../infrastructure/logger';
import { users } from '../../account/tables';
import { teamMembers } from '../../teams/tables';
import { MAIL_BATCH_DELAY_MS, MAIL_LEASE_MS, TEAM_MAIL_INTERVAL_MS } from './mail-queue';

const server = await setUpComputersServer({ logger: createLogger('silent') });

function listMails(user) {
  return server.mailbox.mails.filter(mail => mail.to === user.email);
}

async function crashComputer(provider, name = 'render-01') {
  provider.changeExternally(name, 'force_stop');
  await advanceAndRunJobs(server, 5 * SECOND_MS);
}

function rejectDeliveries(error) {
  const sendMail = vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(error);
  onTestFinished(() => sendMail.mockRestore());
  return sendMail;
}

it('e-mails the owner and the admin within 30 s, and not the member', async () => {
  const { team, provider } = await createLinkedTeam(server);

  await crashComputer(provider);
  await advanceAndRunJobs(server, 25 * SECOND_MS);

  const mail = { subject: 'Test Team: render-01 stopped unexpectedly' };
  expect([team.owner, team.admin, team.member].map(listMails)).toMatchObject([[mail], [mail], []]);
});

it('sends one e-mail for a node with 30 guests', async () => {
  const guests = Array.from({ length: 30 }, (_, index) => createGuest({ vmid: 100 + index }));
  const { team, proxmox } = await createProxmoxTeam(server, guests);

  proxmox.cluster.offlineNodes = ['pve1'];
  for (let count = 0; count < 3; count++) await advanceAndRunJobs(server, TEAM_MAIL_INTERVAL_MS);

  expect(listMails(team.owner)).toMatchObject([
    { subject: 'Test Team: pve1 went offline with 30 computers' },
  ]);
});

it('batches the alerts of consecutive listings', async () => {
  const { team, provider } = await createLinkedTeam(server);

  await crashComputer(provider, 'render-01');
  await crashComputer(provider, 'render-03');
  await advanceAndRunJobs(server, MAIL_BATCH_DELAY_MS);

  expect(listMails(team.owner)).toMatchObject([
    { text: expect.stringMatching(/render-01 stopped.*render-03 stopped/s) },
  ]);
});

it('sends one e-mail with two instances and a restart', async () => {
  const { team, provider } = await createLinkedTeam(server);
  await server.startInstance();

  await crashComputer(provider);
  await advanceAndRunJobs(server, MAIL_BATCH_DELAY_MS);
  await server.restartServer();
  await advanceAndRunJobs(server, HOUR_MS);

  expect(listMails(team.owner)).toHaveLength(1);
});

it.each([
  { sinceFirstMs: HOUR_MS - 1, expectedCount: 3 },
  { sinceFirstMs: HOUR_MS, expectedCount: 4 },
])(
  'has sent $expectedCount of 4 e-mails $sinceFirstMs ms after the first',
  async ({ sinceFirstMs, expectedCount }) => {
    const fleet = createFleet(4);
    const { team, provider } = await createLinkedTeam(server, { fleet });
    const sendTimesMs = [];

    for (const { name } of fleet) {
      await crashComputer(provider, name);
      await advanceAndRunJobs(server, TEAM_MAIL_INTERVAL_MS);
      sendTimesMs.push(server.clock.now().getTime());
    }
    await advanceAndRunJobs(server, sendTimesMs[0] + sinceFirstMs - sendTimesMs[3]);

    expect(listMails(team.owner)).toHaveLength(expectedCount);
  },
);

it("applies a recipient's limit across teams", async () => {
  const user = await server.createUser();
  for (let count = 0; count < 4; count++) {
    const { team, provider } = await createLinkedTeam(server);
    await server.database
      .insert(teamMembers)
      .values({ teamId: team.id, userId: user.id, role: 'admin', joinedAt: server.clock.now() });
    provider.changeExternally('render-01', 'force_stop');
  }

  await advanceAndRunJobs(server);
  await advanceAndRunJobs(server, MAIL_BATCH_DELAY_MS);

  expect(listMails(user)).toHaveLength(3);
});

it.each([
  {
    cause: 'turns the e-mails off',
    changeUser: ({ id }) =>
      server.database.update(users).set({ alertEmailsEnabled: false }).where(eq(users.id, id)),
  },
  {
    cause: 'leaves the team',
    changeUser: ({ id }) => server.database.delete(teamMembers).where(eq(teamMembers.userId, id)),
  },
])('drops the waiting e-mail of an admin who $cause', async ({ changeUser }) => {
  const { team, provider } = await createLinkedTeam(server);
  await crashComputer(provider);

  await changeUser(team.admin);
  await advanceAndRunJobs(server, MAIL_BATCH_DELAY_MS);

  expect([team.owner, team.admin].map(user => listMails(user).length)).toEqual([1, 0]);
});

it.each([
  { failure: { code: 'ECONNECTION' }, expectedCount: 1 },
  { failure: { command: 'RCPT TO', responseCode: 550 }, expectedCount: 0 },
])(
  'delivers $expectedCount e-mails after the failure $failure',
  async ({ failure, expectedCount }) => {
    const { team, provider } = await createLinkedTeam(server);
    await crashComputer(provider);
    const sendMail = rejectDeliveries(Object.assign(new Error('delivery failed'), failure));
    server.clock.advanceTime(MAIL_BATCH_DELAY_MS);
    await vi.waitUntil(
      () =>
        [team.owner, team.admin].every(user =>
          sendMail.mock.calls.some(([mail]) => mail.to === user.email),
        ),
      10_000,
    );
    // A restart waits for the deliveries in progress.
    await server.restartServer();

    sendMail.mockRestore();
    await advanceAndRunJobs(server, MAIL_LEASE_MS);

    expect(listMails(team.owner)).toHaveLength(expectedCount);
  },
);

it("keeps markup in a computer's name as text", async () => {
  const name = '<img src=x>';
  const { team, provider } = await createLinkedTeam(server, { fleet: createFleet(1, { name }) });

  await crashComputer(provider, name);
  await advanceAndRunJobs(server, MAIL_BATCH_DELAY_MS);

  expect(listMails(team.owner)[0].html).toContain('&lt;img src=x&gt; stopped unexpectedly');
});
