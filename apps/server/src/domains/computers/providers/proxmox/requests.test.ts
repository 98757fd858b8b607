import { PROVIDER_KINDS } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createAdapter } from '../../../../../../../test/factories/providers';
import { createGuest, startFakeProxmox } from '../../../../../../../test/fakes/proxmox-server';

async function setUpGuest(fields) {
  const { credentials, cluster, traffic } = await startFakeProxmox([createGuest(fields)]);
  const { adapter, getComputer } = createAdapter({ ...credentials, kind: 'proxmox' });
  return { adapter, cluster, traffic, computer: await getComputer('render-01') };
}

describe('actions', () => {
  it("sends a container's reboot with a timeout of 120 s", async () => {
    const { adapter, cluster, computer } = await setUpGuest({ type: 'lxc' });

    await adapter.requestAction(computer, 'restart');

    expect(cluster.tasks).toMatchObject([{ command: 'reboot', form: 'timeout=120' }]);
  });

  it.each(['restart', 'force_stop'])(
    'rejects a %s when a backup began after the listing',
    async action => {
      const { adapter, cluster, computer } = await setUpGuest();
      cluster.guests[0].lock = 'backup';

      await expect(adapter.requestAction(computer, action)).rejects.toMatchObject({
        isRequestRejected: true,
        details: { providerMessage: 'The computer is locked (backup)' },
      });
      expect(cluster.tasks).toEqual([]);
    },
  );

  it.each([
    { description: 'a guest', expected: 'overrule-shutdown=1' },
    { description: 'an HA guest', fields: { hastate: 'started' }, expected: '' },
    { description: 'a guest on version 7', majorVersion: 7, expected: '' },
  ])('force-stops $description with one task', async ({ fields, majorVersion, expected }) => {
    const { adapter, cluster, computer } = await setUpGuest(fields);
    cluster.majorVersion = majorVersion;

    await adapter.requestAction(computer, 'force_stop');

    expect(cluster.tasks).toMatchObject([{ command: 'stop', form: expected }]);
  });
});

it.each([
  { hastate: 'started', expected: ['high_availability_forces'] },
  { hastate: 'ignored', expected: [] },
  { hastate: undefined, expected: [] },
])('lists the stop warnings $expected for hastate $hastate', async ({ hastate, expected }) => {
  const { computer } = await setUpGuest({ hastate });

  expect(computer.details.stopWarnings).toEqual(expected);
});

describe('addresses', () => {
  it("reads a container's addresses without prefix lengths or local addresses", async () => {
    const interfaces = [
      { inet: '127.0.0.1/8', inet6: '::1/128' },
      { inet: '10.0.0.5/24', inet6: 'fe80::1/64' },
    ];
    const { adapter, computer } = await setUpGuest({ type: 'lxc', interfaces });

    expect(await adapter.getAddresses(computer)).toEqual([
      { address: '10.0.0.5', isPublic: false },
    ]);
  });

  it.each([
    {
      agent: 'running',
      interfaces: [{ name: 'down' }, { 'ip-addresses': [{ 'ip-address': '203.0.113.5' }] }],
      expected: [{ address: '203.0.113.5', isPublic: true }],
    },
    { agent: 'not running', expected: [] },
  ])('reads the addresses of a VM whose agent is $agent', async ({ interfaces, expected }) => {
    const { adapter, cluster, computer } = await setUpGuest({ interfaces });
    cluster.privileges.push('VM.GuestAgent.Audit');

    expect(await adapter.getAddresses(computer)).toEqual(expected);
  });

  // https://github.com/emersonfelipesp/netbox-proxbox/issues/356
  it('reports a 403 as a missing privilege, not as an empty list', async () => {
    const { adapter, computer } = await setUpGuest();

    await expect(adapter.getAddresses(computer)).rejects.toMatchObject({
      details: { missingPrivileges: ['VM.GuestAgent.Audit'] },
    });
  });
});

// Version 9 rejects a role with VM.Monitor: https://github.com/NX211/traefik-proxmox-provider/issues/28
it('has full access with the documented role, which lacks VM.Monitor', async () => {
  const { adapter, cluster } = await setUpGuest();
  cluster.privileges = /--privs (\S+)/.exec(PROVIDER_KINDS.proxmox.privileges)[1].split(',');

  expect(cluster.privileges).not.toContain('VM.Monitor');
  expect(await adapter.checkAccess()).toEqual({ isViewOnly: false });
});
