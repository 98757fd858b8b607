import { getRequestListener } from '@hono/node-server';
import { createProxmoxApi, PROXMOX_TOKEN } from './proxmox-api';
import { startTlsServer } from './tls-server';

export const GIB_BYTES = 2 ** 30;

/** A row of `/cluster/resources`: by default the running VM `render-01`. */
export function createGuest(fields = {}) {
  return {
    type: 'qemu',
    vmid: 101,
    node: 'pve1',
    name: 'render-01',
    status: 'running',
    template: 0,
    cpu: 0.64,
    maxcpu: 16,
    mem: 32 * GIB_BYTES,
    maxmem: 64 * GIB_BYTES,
    uptime: 11_520,
    ...fields,
  };
}

/** By default the VM `render-02`. */
export function createStoppedGuest(fields = {}) {
  return createGuest({
    vmid: 102,
    name: 'render-02',
    status: 'stopped',
    cpu: 0,
    mem: 0,
    uptime: 0,
    ...fields,
  });
}

/** A two-node Proxmox VE stand-in. A task runs until the test calls `finishTask`. */
export async function startFakeProxmox(guests = [createGuest(), createStoppedGuest()]) {
  const cluster = {
    guests,
    privileges: ['VM.Audit', 'VM.PowerMgmt'],
    offlineNodes: [],
    tasks: [],
    /** When set, the listing returns these rows while the live status reads `guests`. */
    staleGuests: undefined,
    historyRows: undefined,
  };
  const server = await startTlsServer(getRequestListener(createProxmoxApi(cluster).fetch));

  return {
    ...server,
    cluster,
    credentials: {
      kind: 'proxmox',
      name: 'Studio rack',
      endpoint: server.url,
      token: PROXMOX_TOKEN,
      fingerprint: server.fingerprint,
    },
    /** Ends the latest task. */
    finishTask({ exitstatus = 'OK', changesGuest = true } = {}) {
      const task = cluster.tasks.at(-1);
      task.exitstatus = exitstatus;
      if (!changesGuest) return;
      task.guest.status = task.command === 'shutdown' ? 'stopped' : 'running';
      task.guest.uptime = 0;
    },
  };
}
