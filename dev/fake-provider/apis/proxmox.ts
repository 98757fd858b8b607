import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import type { ComputerReport, FakeComputer } from '../fake-computer';
import { beginTask, createFakeApi, throwApiError, type FakeApiContext } from './fake-api';

const NODE = 'pve1';
const GUEST_PATH = `/nodes/${NODE}/qemu/:vmid`;
const FIRST_VMID = 100;
const GIB_BYTES = 2 ** 30;
/** Far below the 120 s that Wardroom asks for, so that the preview reaches Force stop quickly. */
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

const ACTIONS: Record<string, ProviderAction> = {
  start: 'start',
  shutdown: 'stop',
  reboot: 'restart',
  stop: 'force_stop',
};

function getGuest(http: FakeApiContext): FakeComputer {
  const vmid = Number(http.req.param('vmid'));
  return (
    http.var.account.computers[vmid - FIRST_VMID] ??
    throwApiError(500, `Configuration file '${vmid}.conf' does not exist`)
  );
}

function toMetrics({ cpuPct, memPct, memoryGb }: ComputerReport): object {
  const maxmem = memoryGb * GIB_BYTES;
  return { cpu: cpuPct && cpuPct / 100, mem: memPct && (memPct / 100) * maxmem, maxmem };
}

function toGuest(report: ComputerReport): object {
  const { name, state, lock, vcpus, uptimeSeconds = 0 } = report;
  return { ...toMetrics(report), name, status: state, lock, maxcpu: vcpus, uptime: uptimeSeconds };
}

/** A one-node cluster of VMs. The tests of Proxmox VE's special cases have a fake of their own. */
export const proxmoxApi = createFakeApi((status, message) =>
  Response.json({ data: null, message }, { status }),
);

proxmoxApi.get('/access/permissions', http => {
  const controlPrivileges = http.var.account.isViewOnly ? {} : { 'VM.PowerMgmt': 1 };
  return http.json({ data: { '/vms': { 'VM.Audit': 1, ...controlPrivileges } } });
});

proxmoxApi.get('/cluster/resources', http => {
  const guests = http.var.account.computers.map((computer, index) => ({
    ...toGuest(computer.getReport(http.env.nowMs)),
    type: 'qemu',
    vmid: FIRST_VMID + index,
    node: NODE,
  }));
  return http.json({ data: [...guests, { type: 'node', node: NODE, status: 'online' }] });
});

proxmoxApi.get(`${GUEST_PATH}/status/current`, http =>
  http.json({ data: toGuest(getGuest(http).getReport(http.env.nowMs)) }),
);

proxmoxApi.post(`${GUEST_PATH}/status/:command`, http => {
  const task = beginTask(http, getGuest(http), ACTIONS[http.req.param('command')], 500);
  return http.json({ data: `UPID:${NODE}:${task.id}:` });
});

proxmoxApi.get(`/nodes/${NODE}/tasks/:upid/status`, http => {
  const [, , taskId = ''] = http.req.param('upid').split(':');
  const task = http.var.account.findTask(taskId) ?? throwApiError(400, 'no such task');
  const isIgnored = task.action === 'stop' && task.computer.ignoresShutdown;
  const endMs = isIgnored ? task.startMs + SHUTDOWN_TIMEOUT_MS : task.endMs;
  if (http.env.nowMs < endMs) return http.json({ data: { status: 'running' } });
  const exitstatus = isIgnored ? 'VM quit/powerdown failed - got timeout' : 'OK';
  return http.json({ data: { status: 'stopped', exitstatus } });
});

proxmoxApi.get(`${GUEST_PATH}/rrddata`, http => {
  const { nowMs } = http.env;
  if (http.req.query('timeframe') !== 'hour') throwApiError(400, 'invalid timeframe');
  const reports = getGuest(http).listReports(nowMs - HOUR_MS, nowMs, MINUTE_MS);
  return http.json({
    data: reports.map(report => ({ ...toMetrics(report), time: report.timeMs / SECOND_MS })),
  });
});

proxmoxApi.get(`${GUEST_PATH}/agent/network-get-interfaces`, http => {
  const addresses = ['127.0.0.1', getGuest(http).privateAddress];
  const result = addresses.map(address => ({ 'ip-addresses': [{ 'ip-address': address }] }));
  return http.json({ data: { result } });
});
