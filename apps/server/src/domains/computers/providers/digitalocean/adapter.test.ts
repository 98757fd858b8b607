import { expect, it } from 'vitest';
import {
  createFleet,
  createJsonOverride,
  LAST_HOUR,
  setUpAdapter,
} from '../../../../../../../test/factories/providers';
import { toSamples } from './metrics';

const CPU_REQUEST = 'GET /v2/monitoring/metrics/droplet/cpu';

it('lists a GPU Droplet, which only the second listing has', async () => {
  const { getComputer } = await setUpAdapter('digitalocean', {
    fleet: createFleet(1, { gpu: 'H100' }),
  });

  expect((await getComputer('render-01')).details.gpu).toBe('NVIDIA H100');
});

it('reads the single-precision price 0.00743999984115362 as 0.00744', async () => {
  const { getComputer } = await setUpAdapter('digitalocean', {
    fleet: createFleet(1, { hourlyPrice: '0.00744' }),
  });

  expect((await getComputer('render-01')).details.hourlyPrice).toEqual({
    amount: '0.00744',
    currency: 'USD',
  });
});

it('omits an archived Droplet', async () => {
  const { adapter, provider } = await setUpAdapter('digitalocean');
  provider.overrides.set(
    'GET /v2/droplets',
    createJsonOverride(body => body.droplets.forEach(droplet => (droplet.status = 'archive'))),
  );

  expect(await adapter.listComputers()).toEqual({ computers: [], isComplete: true });
});

it('returns the scope that a forbidden listing lacks', async () => {
  const { adapter, provider } = await setUpAdapter('digitalocean');
  provider.overrides.set('GET /v2/droplets', () =>
    Response.json({ id: 'forbidden' }, { status: 403 }),
  );

  await expect(adapter.listComputers()).rejects.toMatchObject({
    reason: 'privileges_missing',
    details: { missingPrivileges: ['droplet:read'] },
  });
});

it('derives memory use from the available and total bytes', async () => {
  const { adapter, getComputer } = await setUpAdapter('digitalocean');

  const { samples } = await adapter.getMetrics(await getComputer('render-01'), LAST_HOUR);

  expect(samples.at(-1).memPct).toBe(58);
});

it.each([
  { expected: 'agent_missing', override: createJsonOverride(body => (body.data.result = [])) },
  {
    expected: 'not_permitted',
    override: () => Response.json({ id: 'forbidden' }, { status: 403 }),
  },
])('returns the reason $expected for missing metrics', async ({ expected, override }) => {
  const { adapter, getComputer, provider } = await setUpAdapter('digitalocean');
  provider.overrides.set(CPU_REQUEST, override);

  expect(await adapter.getMetrics(await getComputer('render-01'), LAST_HOUR)).toEqual({
    samples: [],
    missingCpuReason: expected,
    missingMemoryReason: expected,
  });
});

it('leaves a gap where a restart reset the CPU counters', () => {
  const createCounter = (mode, values) => ({
    metric: { mode },
    values: values.map((value, index) => [index * 120, value]),
  });
  const counters = [
    createCounter('idle', [1000, 1090, 10, 70]),
    createCounter('user', [500, 530, 5, 65]),
  ];

  expect(toSamples(counters, [], null).map(sample => sample.cpuPct)).toEqual([25, null, 50]);
});
