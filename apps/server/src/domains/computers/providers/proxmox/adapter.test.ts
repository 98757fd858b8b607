import { SECOND_MS } from '@wardroom/contracts/common';
import { ACTION_TIMEOUT_MS } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createProxmoxTeam } from '../../../../../../../test/factories/computers';
import { createGuest, createStoppedGuest } from '../../../../../../../test/fakes/proxmox-server';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../../test/server/computers-server';

const server = await setUpComputersServer();

describe('listing', () => {
  it('lists a guest without a name or metrics beside the others', async () => {
    const bareGuest = { type: 'qemu', vmid: 104, node: 'pve1', status: 'unknown' };
    const { team } = await createProxmoxTeam(server, [bareGuest, createGuest()]);

    expect((await team.listComputers()).computers).toMatchObject([
      {
        name: '#104',
        state: 'error',
        errorReason: 'unknown',
        vcpus: null,
        memoryGb: null,
        cpuPct: null,
      },
      { name: 'render-01', state: 'running', cpuPct: 64, memPct: 50 },
    ]);
  });

  it('does not show a paused VM as running, even after a recheck', async () => {
    const { team } = await createProxmoxTeam(server, [createGuest({ status: 'paused' })]);

    expect(await team.recheckComputer('render-01')).toMatchObject({
      state: 'error',
      errorReason: 'paused',
    });
  });

  it('shows a guest on an offline node as an error, even after a recheck', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    proxmox.cluster.offlineNodes = ['pve1'];
    await advanceAndRunJobs(server);

    expect(await team.recheckComputer('render-01')).toMatchObject({
      state: 'error',
      errorReason: 'node_offline',
      cpuPct: null,
    });
  });

  it('shows a guest as running when its node is online again', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    proxmox.cluster.offlineNodes = ['pve1'];
    await advanceAndRunJobs(server);

    proxmox.cluster.offlineNodes = [];
    await advanceAndRunJobs(server);

    expect((await team.getComputer('render-01')).state).toBe('running');
  });

  it('fails the link and keeps the computers when the token loses its privileges', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    proxmox.cluster.privileges = [];
    await advanceAndRunJobs(server);

    const { links, computers } = await team.listComputers();
    expect(links[0].failureReason).toBe('privileges_missing');
    expect(computers).toHaveLength(2);
  });

  it.each([
    { action: 'stop', expected: { state: 'stopped' } },
    { action: 'restart', expected: { state: 'running', uptimeSeconds: 0 } },
  ])('does not let a stale listing undo a $action', async ({ action, expected }) => {
    const { team, proxmox } = await createProxmoxTeam(server);
    proxmox.cluster.staleGuests = structuredClone(proxmox.cluster.guests);
    await team.runAction('render-01', action);
    proxmox.finishTask();
    await advanceAndRunJobs(server, SECOND_MS);

    await advanceAndRunJobs(server, 14 * SECOND_MS);

    expect(await team.getComputer('render-01')).toMatchObject(expected);
  });

  it('accepts a listing just after an action when the live status confirms it', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    await team.runAction('render-01', 'stop');
    proxmox.finishTask();
    await advanceAndRunJobs(server, SECOND_MS);

    proxmox.cluster.guests[0].status = 'running';
    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect((await team.getComputer('render-01')).state).toBe('running');
  });
});

describe('actions', () => {
  it('sends Stop as a shutdown with a timeout of 120 s', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    await team.runAction('render-01', 'stop');

    expect(proxmox.cluster.tasks).toMatchObject([{ command: 'shutdown', form: 'timeout=120' }]);
  });

  it.each([
    { changes: { type: 'lxc', status: 'stopped' }, expected: 'CT 101 not running' },
    { changes: { type: 'qemu', status: 'paused' }, expected: 'VM is paused - cannot shutdown' },
  ])(
    'fails only the action when status 500 has the message $expected',
    async ({ changes, expected }) => {
      const { team, proxmox } = await createProxmoxTeam(server, [
        createGuest({ type: changes.type }),
      ]);
      proxmox.cluster.guests[0].status = changes.status;

      const { lastAction } = await team.runAction('render-01', 'stop');

      expect(lastAction).toMatchObject({ outcome: 'failed', failureReason: expected });
      expect((await team.getLink()).status).toBe('ok');
    },
  );

  it('starts a container', async () => {
    const { team, proxmox } = await createProxmoxTeam(server, [
      createStoppedGuest({ type: 'lxc' }),
    ]);

    await team.runAction('render-02', 'start');
    proxmox.finishTask();
    await advanceAndRunJobs(server, SECOND_MS);

    expect((await team.getComputer('render-02')).state).toBe('running');
  });

  it('keeps a migrated guest as the same computer, and acts on its new node', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    const { id } = await team.getComputer('render-01');
    proxmox.cluster.guests[0].node = 'pve2';
    await advanceAndRunJobs(server);

    const computer = await team.runAction('render-01', 'stop');

    expect(computer).toMatchObject({ id, state: 'stopping' });
    expect(proxmox.cluster.tasks).toMatchObject([{ node: 'pve2' }]);
  });

  it('finishes an action on a guest that moves to another node meanwhile', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    await team.runAction('render-02', 'start');

    proxmox.finishTask();
    proxmox.cluster.guests[1].node = 'pve2';
    await advanceAndRunJobs(server, 5 * SECOND_MS);
    await advanceAndRunJobs(server, SECOND_MS);

    expect((await team.getComputer('render-02')).lastAction.outcome).toBe('succeeded');
  });

  it('shows the reason when the guest was deleted after the last listing', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    proxmox.cluster.guests = [];

    const { lastAction } = await team.runAction('render-01', 'stop');

    expect(lastAction.failureReason).toBe("Configuration file '101.conf' does not exist");
  });

  it("fails at once on status 595, when the guest's node was not reached", async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    proxmox.cluster.offlineNodes = ['pve1'];

    expect((await team.runAction('render-01', 'stop')).lastAction.outcome).toBe('failed');
  });

  it('treats a task that ends with warnings as a success, after one POST', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    await team.runAction('render-02', 'start');
    proxmox.finishTask({ exitstatus: 'WARNINGS: 1' });
    await advanceAndRunJobs(server, SECOND_MS);

    expect((await team.getComputer('render-02')).lastAction.outcome).toBe('succeeded');
    expect(proxmox.traffic.requests.filter(line => line.startsWith('POST'))).toHaveLength(1);
  });

  it('shows a lock error and returns the computer to running, with the link ok', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    await team.runAction('render-01', 'stop');
    proxmox.finishTask({ exitstatus: 'VM is locked (backup)', changesGuest: false });
    await advanceAndRunJobs(server, SECOND_MS);

    expect(await team.getDetail('render-01')).toMatchObject({
      link: { status: 'ok' },
      computer: {
        state: 'running',
        cpuPct: 64,
        lastAction: { outcome: 'failed', failureReason: 'VM is locked (backup)' },
      },
    });
  });

  it.each([
    { elapsedMs: ACTION_TIMEOUT_MS - 1, expected: 'starting' },
    { elapsedMs: ACTION_TIMEOUT_MS, expected: 'error' },
  ])(
    'shows $expected at $elapsedMs ms when the task succeeds and the guest stays off',
    async ({ elapsedMs, expected }) => {
      const { team, proxmox } = await createProxmoxTeam(server);

      await team.runAction('render-02', 'start');
      proxmox.finishTask({ changesGuest: false });
      await advanceAndRunJobs(server, elapsedMs);

      expect((await team.getComputer('render-02')).state).toBe(expected);
    },
  );

  it('stays restarting while the VM is off after its reboot task', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    await team.runAction('render-01', 'restart');
    proxmox.finishTask();
    proxmox.cluster.guests[0].status = 'stopped';
    await advanceAndRunJobs(server);

    expect((await team.getComputer('render-01')).state).toBe('restarting');
  });
});

describe('CPU history', () => {
  async function getCpuValues(team) {
    const { samples } = await team.getCpuHistory('render-01');
    return samples.map(sample => sample.cpuPct);
  }

  it('keeps the last hour of 70 rows, with a gap for a row without cpu', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    const lastTime = Math.floor(server.clock.now().getTime() / 60_000) * 60;
    proxmox.cluster.historyRows = Array.from({ length: 70 }, (_, index) => ({
      time: lastTime - index * 60,
      cpu: index === 1 ? undefined : 0.25,
    }));

    expect(await getCpuValues(team)).toEqual([...Array(58).fill(25), null, 25]);
  });

  it('returns only gaps for a guest without history', async () => {
    const { team } = await createProxmoxTeam(server);

    expect(await getCpuValues(team)).toEqual(Array(60).fill(null));
  });
});
