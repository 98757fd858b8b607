import { SECOND_MS } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../../test/factories/computers';
import { createFleet, createJsonOverride } from '../../../../../../test/factories/providers';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

// Each test reproduces what users of a provider's API have reported.

const server = await setUpComputersServer();

// https://github.com/hetznercloud/cli/issues/489
// https://github.com/digitalocean/api-v2/issues/79
it.each(['hetzner', 'digitalocean'])(
  'stays stopping when %s completes a shutdown and the computer still runs',
  async kind => {
    const { team, provider } = await createLinkedTeam(server, { kind });
    provider.account.computersById.get('render-01').ignoresShutdown = true;

    await team.runAction('render-01', 'stop');
    await advanceAndRunJobs(server);

    expect(await team.getComputer('render-01')).toMatchObject({
      state: 'stopping',
      lastAction: { outcome: 'pending' },
    });
  },
);

// https://github.com/digitalocean/droplet_kit/issues/50
it('stays stopping while a Droplet that is off still reads active', async () => {
  const { team, provider } = await createLinkedTeam(server, {
    kind: 'digitalocean',
    fleet: createFleet(1),
  });
  const [{ numericId }] = provider.account.computers;
  const reportActive = createJsonOverride(({ droplet, droplets = [droplet] }) => {
    for (const row of droplets) row.status = 'active';
  });
  provider.overrides
    .set('GET /v2/droplets', reportActive)
    .set(`GET /v2/droplets/${numericId}`, reportActive);

  await team.runAction('render-01', 'stop');
  await advanceAndRunJobs(server);

  expect((await team.getComputer('render-01')).state).toBe('stopping');
});

// https://github.com/jenkinsci/hetzner-cloud-plugin/pull/92
// https://github.com/hashicorp/packer/issues/1786
it.each(['hetzner', 'digitalocean'])(
  'fails only the action that %s rejects during another one',
  async kind => {
    const { team, provider } = await createLinkedTeam(server, { kind, fleet: createFleet(1) });
    provider.account.beginTask(provider.account.computers[0], 'stop', server.clock.now().getTime());

    const { lastAction } = await team.runAction('render-01', 'stop');

    expect(lastAction).toMatchObject({
      outcome: 'failed',
      failureReason: 'Another operation is in progress.',
    });
    expect((await team.getLink()).status).toBe('ok');
  },
);

// https://github.com/boto/boto3/issues/4386
it('stays starting while EC2 still reports the state before the start', async () => {
  const { team, provider } = await createLinkedTeam(server, { kind: 'ec2' });
  provider.overrides.set(
    'StartInstances',
    () => new Response('<StartInstancesResponse><requestId>1</requestId></StartInstancesResponse>'),
  );

  await team.runAction('render-02', 'start');
  await advanceAndRunJobs(server);

  expect((await team.getComputer('render-02')).state).toBe('starting');
});

// https://github.com/aws/aws-sdk-go/issues/3096
it("fails a start with EC2's reason when the instance returns to stopped", async () => {
  const { team } = await createLinkedTeam(server, { kind: 'ec2' });

  await team.runAction('qa-windows', 'start');
  await advanceAndRunJobs(server);

  expect(await team.getComputer('qa-windows')).toMatchObject({
    state: 'stopped',
    lastAction: { outcome: 'failed', failureReason: 'Client.InternalError' },
  });
});

// AWS bills each metric, batched or not: https://github.com/prometheus/cloudwatch_exporter/issues/134
it("reads only a running instance's metrics, once in 5 minutes, however often it is viewed", async () => {
  const fleet = [
    ...createFleet(1),
    ...createFleet(1, { name: 'render-02', stoppedAgoMs: SECOND_MS }),
  ];
  const { team, provider } = await createLinkedTeam(server, { kind: 'ec2', fleet });

  for (const delaySeconds of [0, 100, 100, 99]) {
    await advanceAndRunJobs(server, delaySeconds * SECOND_MS);
    await Promise.all(fleet.map(({ name }) => team.getCpuHistory(name)));
  }

  expect(provider.countRequests('GetMetricStatistics')).toBe(1);
});
