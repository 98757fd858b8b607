import { expect, it } from 'vitest';
import {
  createFleet,
  createJsonOverride,
  LAST_HOUR,
  setUpAdapter,
} from '../../../../../../../test/factories/providers';

function createErrorOverride(status, code) {
  return () => Response.json({ error: { code, message: code } }, { status });
}

it("lists the location, type, addresses and the location's net price", async () => {
  const { getComputer, provider } = await setUpAdapter('hetzner');
  const { publicAddress, privateAddress } = provider.account.computersById.get('render-01');

  expect((await getComputer('render-01')).details).toMatchObject({
    region: 'fsn1',
    machineType: 'ccx33',
    addresses: [
      { address: publicAddress, isPublic: true },
      { address: '2001:db8::1', isPublic: true },
      { address: privateAddress, isPublic: false },
    ],
    hourlyPrice: { amount: '0.0777', currency: 'EUR' },
    maxMonthlyCost: '48.4848',
  });
});

it('lists servers without a price when the currency cannot be read', async () => {
  const { getComputer, provider } = await setUpAdapter('hetzner');
  provider.overrides.set('GET /v1/pricing', createErrorOverride(500, 'server_error'));

  expect((await getComputer('render-01')).details.hourlyPrice).toBeNull();
});

it.each([
  { fields: { status: 'migrating' }, expected: { reportedState: 'starting', lock: 'migrate' } },
  { fields: { locked: true }, expected: { reportedState: 'running', lock: 'locked' } },
  { fields: { status: 'constructor' }, expected: { reportedState: 'unknown', lock: null } },
])('reads $fields as $expected', async ({ fields, expected }) => {
  const { getComputer, provider } = await setUpAdapter('hetzner', { fleet: createFleet(1) });
  provider.overrides.set(
    'GET /v1/servers',
    createJsonOverride(body => Object.assign(body.servers[0], fields)),
  );

  expect((await getComputer('render-01')).status).toMatchObject(expected);
});

it('marks a listing as incomplete when a server is deleted between two pages', async () => {
  const { adapter, provider } = await setUpAdapter('hetzner', { fleet: createFleet(60) });
  provider.overrides.set(
    'GET /v1/servers',
    createJsonOverride(() => provider.account.computersById.delete('render-01')),
  );

  expect((await adapter.listComputers()).isComplete).toBe(false);
});

it('reports 403 maintenance as an outage, not as a rejected token', async () => {
  const { adapter, provider } = await setUpAdapter('hetzner');
  provider.overrides.set('GET /v1/servers', createErrorOverride(403, 'maintenance'));

  await expect(adapter.listComputers()).rejects.toMatchObject({ reason: 'unreachable' });
});

it('reads 401 token_readonly as view only', async () => {
  const { adapter, provider } = await setUpAdapter('hetzner');
  provider.overrides.set('POST /v1/ssh_keys', createErrorOverride(401, 'token_readonly'));

  expect(await adapter.checkAccess()).toEqual({ isViewOnly: true });
});

it('reports that memory use is not provided', async () => {
  const { adapter, getComputer } = await setUpAdapter('hetzner');

  expect(await adapter.getMetrics(await getComputer('render-01'), LAST_HOUR)).toMatchObject({
    missingCpuReason: null,
    missingMemoryReason: 'not_provided',
  });
});
