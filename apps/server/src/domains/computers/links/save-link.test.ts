import { saveScheduleEndpoint } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createGuest, startFakeProxmox } from '../../../../../../test/fakes/proxmox-server';
import { startTestProvider } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

const server = await setUpComputersServer();

/** The ids are 100, 101 and so on, as in every Proxmox VE cluster. */
function createGuests(names) {
  return names.map((name, index) => createGuest({ vmid: 100 + index, name }));
}

/** `router` has one activity entry, and is silenced. */
async function createTeamWithHistory() {
  const { team } = await createProxmoxTeam(server, createGuests(['router', 'build', 'render']));
  await team.silenceComputer('router');
  return team;
}

async function linkCluster(team, names, fields = {}) {
  const { credentials } = await startFakeProxmox(createGuests(names));
  return team.linkProvider({ ...credentials, ...fields });
}

describe('an edit without the secret', () => {
  it('renames the link, with the stored secret and certificate', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { kind, endpoint } = provider.credentials;

    const link = await team.linkProvider({ kind, endpoint, name: ' Render  farm ' });

    expect(link).toMatchObject({ id: team.linkId, name: 'Render farm', status: 'ok' });
  });

  it('sends nothing to a new endpoint', async () => {
    const { team } = await createLinkedTeam(server);
    const { credentials, requests } = await startTestProvider(server);

    await expect(team.linkProvider({ ...credentials, token: undefined })).rejects.toMatchObject({
      code: 'provider_secret_required',
    });
    expect(requests).toEqual([]);
  });

  it('is rejected for a new region', async () => {
    const { team, provider } = await createLinkedTeam(server, { kind: 'ec2' });
    const body = { ...provider.credentials, region: 'us-east-1', secretAccessKey: undefined };

    await expect(team.linkProvider(body)).rejects.toMatchObject({
      code: 'provider_secret_required',
    });
  });

  it('is rejected when another device replaces the secret during its test', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { credentials, overrides } = provider;
    overrides.set('GET /computers', async handleRequest => {
      overrides.clear();
      await team.linkProvider({ ...credentials, token: 'dev-empty', replaceComputers: true });
      return handleRequest();
    });

    await expect(team.linkProvider({ ...credentials, token: undefined })).rejects.toMatchObject({
      code: 'provider_secret_required',
    });
    expect((await team.listComputers()).computers).toEqual([]);
  });

  it('keeps billed metrics off', async () => {
    const { team, provider } = await createLinkedTeam(server, { kind: 'ec2' });
    await team.linkProvider({ ...provider.credentials, isMetricsEnabled: false });

    const link = await team.linkProvider({ ...provider.credentials, secretAccessKey: undefined });

    expect(link.isMetricsEnabled).toBe(false);
  });
});

describe('an edit with new credentials', () => {
  it.each([
    { listing: 'the same computers', names: ['router', 'build', 'render'] },
    { listing: 'some of them', names: ['router', 'build'] },
    { listing: 'them and others', names: ['router', 'build', 'render', 'a', 'b', 'c', 'd'] },
  ])('keeps the history when another address lists $listing', async ({ names }) => {
    const team = await createTeamWithHistory();

    await linkCluster(team, names);

    expect((await team.listActivity('router')).activity).toHaveLength(1);
  });

  it.each([
    { names: ['mail', 'web', 'database'], replacedCount: 3 },
    { names: ['router', 'web', 'database'], replacedCount: 3 },
    { names: ['router', 'build', 'database'], replacedCount: 1 },
    { names: [], replacedCount: 3 },
  ])('asks before $names replace $replacedCount computers', async ({ names, replacedCount }) => {
    const team = await createTeamWithHistory();
    const list = await team.listComputers(team.owner);

    await expect(linkCluster(team, names)).rejects.toMatchObject({
      code: 'provider_computers_differ',
      details: { replacedCount },
    });
    expect(await team.listComputers(team.owner)).toEqual(list);
  });

  it.each([
    { uptime: 11_520 + 60, expected: 'saved' },
    { uptime: 30, expected: 'saved' },
    { uptime: 500, expected: 'provider_computers_differ' },
    { uptime: 50_000, expected: 'provider_computers_differ' },
  ])(
    'returns $expected when an uptime of 11,520 s reads $uptime s a minute later',
    async ({ uptime, expected }) => {
      const { team, proxmox } = await createProxmoxTeam(server, [createGuest({ uptime: 11_520 })]);
      await proxmox.replaceCertificate();
      await advanceAndRunJobs(server);
      const { credentials } = await startFakeProxmox([createGuest({ uptime })]);

      const result = await team.linkProvider(credentials).then(
        () => 'saved',
        error => error.code,
      );

      expect(result).toBe(expected);
    },
  );

  it("lets another account's computer inherit nothing, although its id and name are equal", async () => {
    const team = await createTeamWithHistory();
    const { id } = await team.getComputer('router');
    await team.admin.request(saveScheduleEndpoint, {
      params: { computerId: id },
      body: { stopTime: '19:00', weekdays: [1], timeZone: 'UTC' },
    });

    await linkCluster(team, ['router', 'web', 'database'], { replaceComputers: true });

    expect(await team.getComputer('router')).toMatchObject({
      id: expect.not.stringContaining(id),
      isSilenced: false,
      schedule: null,
    });
  });

  it('raises no alert for a running computer that they cannot see', async () => {
    const team = await createTeamWithHistory();

    await linkCluster(team, ['router', 'build']);
    await advanceAndRunJobs(server);

    expect(await team.listAlerts()).toEqual([]);
  });

  it('keeps the old ones when the new ones fail their test', async () => {
    const { team, provider } = await createLinkedTeam(server);

    const [result] = await Promise.allSettled([
      team.linkProvider({ ...provider.credentials, token: 'invalid' }),
    ]);
    await advanceAndRunJobs(server);

    expect(result.reason.code).toBe('provider_token_rejected');
    expect((await team.getLink()).status).toBe('ok');
  });
});
