import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { describe, expect, it } from 'vitest';
import {
  createComputersTeam,
  createLinkedTeam,
  createProxmoxTeam,
} from '../../../../../../test/factories/computers';
import { createFleet } from '../../../../../../test/factories/providers';
import { createGuest } from '../../../../../../test/fakes/proxmox-server';
import { startTestProvider } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

const server = await setUpComputersServer();

async function createCloudTeam(kind, fleet = createFleet(1)) {
  const linkedTeam = await createLinkedTeam(server, { kind, fleet });
  await advanceAndRunJobs(server, 0);
  return linkedTeam;
}

function countMetricRequests(provider) {
  return provider.requests.filter(line => /metric/i.test(line)).length;
}

describe.each(['ec2', 'hetzner', 'digitalocean'])('%s', kind => {
  it('keeps the CPU value of a read through the next listing', async () => {
    const { team } = await createCloudTeam(kind);

    await advanceAndRunJobs(server, 10 * SECOND_MS);

    expect((await team.getComputer('render-01')).cpuPct).toBeGreaterThan(0);
  });

  it('charts the hour as a line, without a provider request', async () => {
    const { team, provider } = await createCloudTeam(kind);
    const requestCount = provider.requests.length;

    const { samples } = await team.getCpuHistory('render-01');

    expect(samples.slice(0, 45).map(sample => sample.cpuPct)).not.toContain(null);
    expect(provider.requests).toHaveLength(requestCount);
  });
});

it('returns the reason for a metric that the provider lacks', async () => {
  const { team } = await createCloudTeam('hetzner');

  expect(await team.getDetail('render-01')).toMatchObject({
    computer: { memPct: null },
    missingMemoryReason: 'not_provided',
  });
});

it("spreads the reads of a link's computers", async () => {
  const { provider } = await createCloudTeam('hetzner', createFleet(10));

  await advanceAndRunJobs(server, SECOND_MS);
  await advanceAndRunJobs(server, SECOND_MS);

  expect(countMetricRequests(provider)).toBe(2);
});

it("reads the next VM's past hour at once when the token may not read addresses", async () => {
  const guests = [101, 102].map(vmid => createGuest({ vmid }));
  const { proxmox } = await createProxmoxTeam(server, guests);

  await advanceAndRunJobs(server, 0);
  await advanceAndRunJobs(server, 100);

  expect(proxmox.traffic.requests.filter(line => line.includes('rrddata'))).toHaveLength(2);
});

describe('billed reads of EC2', () => {
  it.each([
    { elapsedMs: 5 * MINUTE_MS - 1, expectedCount: 1 },
    { elapsedMs: 5 * MINUTE_MS, expectedCount: 2 },
  ])(
    'number $expectedCount within $elapsedMs ms, although the link is saved again',
    async ({ elapsedMs, expectedCount }) => {
      const { team, provider } = await createCloudTeam('ec2');

      await team.linkProvider(provider.credentials);
      await advanceAndRunJobs(server, elapsedMs);

      expect(countMetricRequests(provider)).toBe(expectedCount);
    },
  );

  it('skip a stopped computer', async () => {
    const { provider } = await createCloudTeam('ec2', createFleet(1, { stoppedAgoMs: MINUTE_MS }));

    expect(countMetricRequests(provider)).toBe(0);
  });

  it('are not made when they are turned off', async () => {
    const provider = await startTestProvider(server, { kind: 'ec2' });
    const team = await createComputersTeam(server);

    await team.linkProvider({ ...provider.credentials, isMetricsEnabled: false });
    await advanceAndRunJobs(server);

    expect(countMetricRequests(provider)).toBe(0);
    expect((await team.getDetail('render-01')).missingCpuReason).toBe('disabled');
  });
});

describe('a computer with three hours of low CPU', () => {
  const fleet = createFleet(1, { cpuProfile: [1] });

  it('is idle', async () => {
    const { team } = await createCloudTeam('ec2', fleet);

    expect((await team.getComputer('render-01')).idleSince).toEqual(expect.any(String));
  });

  it('is not idle while its link is failing', async () => {
    const { team, provider } = await createCloudTeam('ec2', fleet);

    provider.account.isDown = true;
    await advanceAndRunJobs(server);

    expect((await team.getComputer('render-01')).idleSince).toBeNull();
  });
});
