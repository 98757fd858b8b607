import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

export const PROXMOX_TOKEN = 'ops@example.com@pve!wardroom=5f1c7a52-93d4-4c0e-8a6b-2e7d9b41c3f8';

const GUEST_PATH = '/nodes/:node/:type{qemu|lxc}/:vmid';

function throwApiError(status, body) {
  throw new HTTPException(status, { res: Response.json({ data: null, ...body }) });
}

/** The part of the Proxmox VE API that the adapter uses, served from the mutable `cluster`. */
export function createProxmoxApi(cluster) {
  const app = new Hono().basePath('/api2/json');

  function getGuest(http) {
    const { node, type, vmid } = http.req.param();
    const guest = cluster.guests.find(
      guest => guest.vmid === Number(vmid) && guest.node === node && guest.type === type,
    );
    // A deleted or migrated guest gets 500, not 404.
    return (
      guest ?? throwApiError(500, { message: `Configuration file '${vmid}.conf' does not exist\n` })
    );
  }

  app.use(async (http, next) => {
    if (http.req.header('Authorization') !== `PVEAPIToken=${PROXMOX_TOKEN}`)
      return http.body(null, 401);
    if (http.req.header('Transfer-Encoding')) return http.body(null, 501);
    return next();
  });

  // The value 0 means that the privilege is granted and does not propagate.
  app.get('/access/permissions', http => {
    const privileges = Object.fromEntries(cluster.privileges.map(privilege => [privilege, 0]));
    return http.json({ data: cluster.privileges.length > 0 ? { '/vms': privileges } : {} });
  });

  app.get('/cluster/resources', http => {
    const guests = cluster.privileges.includes('VM.Audit')
      ? (cluster.staleGuests ?? cluster.guests)
      : [];
    const nodes = ['pve1', 'pve2'].map(node => ({
      id: `node/${node}`,
      type: 'node',
      node,
      status: cluster.offlineNodes.includes(node) ? 'offline' : 'online',
    }));
    const storage = {
      id: 'storage/pve1/local',
      type: 'storage',
      node: 'pve1',
      status: 'available',
    };
    return http.json({
      data: [
        ...guests.map(guest => ({ id: `${guest.type}/${guest.vmid}`, ...guest })),
        ...nodes,
        storage,
      ],
    });
  });

  app.use('/nodes/:node/*', async (http, next) =>
    cluster.offlineNodes.includes(http.req.param('node')) ? http.body(null, 595) : next(),
  );

  app.get(`${GUEST_PATH}/status/current`, http => {
    const { type, status, lock, hastate, maxcpu, mem, maxmem, uptime } = getGuest(http);
    const runState = {
      status: status === 'stopped' ? 'stopped' : 'running',
      qmpstatus: type === 'qemu' ? status : undefined,
      lock,
      ha: { managed: hastate ? 1 : 0 },
    };
    return http.json({ data: { ...runState, cpu: 0, cpus: String(maxcpu), mem, maxmem, uptime } });
  });

  app.post(`${GUEST_PATH}/status/:command{start|shutdown|reboot|stop}`, async http => {
    const guest = getGuest(http);
    const { command } = http.req.param();
    const form = await http.req.text();
    if (http.req.header('Content-Type')?.includes('json') && !form)
      throwApiError(500, { message: 'malformed JSON string' });
    if (guest.type === 'lxc' && command === 'start' && form.includes('timeout'))
      throwApiError(400, { errors: { timeout: 'property is not defined in schema' } });
    if (form.includes('overrule-shutdown') && (guest.hastate || cluster.majorVersion < 8))
      throwApiError(400, { errors: { 'overrule-shutdown': 'property is not applicable' } });
    if (guest.type === 'lxc' && command !== 'start' && guest.status === 'stopped')
      throwApiError(500, { message: `CT ${guest.vmid} not running\n` });
    if (command === 'shutdown' && guest.status === 'paused')
      throwApiError(500, { message: 'VM is paused - cannot shutdown\n' });
    const upid = `UPID:${guest.node}:0000A${cluster.tasks.length}:01B2:6A3F:qm${command}:${guest.vmid}:ops@example.com@pve!wardroom:`;
    cluster.tasks.push({ upid, node: guest.node, guest, command, form });
    return http.json({ data: upid });
  });

  app.get('/nodes/:node/tasks/:upid/status', http => {
    const { node, upid } = http.req.param();
    const task =
      cluster.tasks.find(task => task.upid === upid && task.node === node) ??
      throwApiError(400, { errors: { upid: 'no such task' } });
    return http.json({
      data: { status: task.exitstatus ? 'stopped' : 'running', exitstatus: task.exitstatus },
    });
  });

  app.get(`${GUEST_PATH}/rrddata`, http => {
    if (!['hour', 'day', 'week'].includes(http.req.query('timeframe')))
      throwApiError(400, { errors: { timeframe: 'property is missing' } });
    return http.json({ data: cluster.historyRows ?? throwApiError(500, { message: 'RRD error' }) });
  });

  app.get(`${GUEST_PATH}/interfaces`, http =>
    http.json({ data: getGuest(http).interfaces ?? null }),
  );

  app.get(`${GUEST_PATH}/agent/network-get-interfaces`, http => {
    if (!cluster.privileges.includes('VM.GuestAgent.Audit'))
      throwApiError(403, { message: 'Permission check failed' });
    const result =
      getGuest(http).interfaces ??
      throwApiError(500, { message: 'QEMU guest agent is not running' });
    return http.json({ data: { result } });
  });

  return app;
}
