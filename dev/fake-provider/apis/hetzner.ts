import { SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import type { FakeTask } from '../account';
import type { FakeComputer } from '../fake-computer';
import {
  beginTask,
  createFakeApi,
  requireWriteAccess,
  throwApiError,
  throwNotFound,
  type FakeApiContext,
} from './fake-api';

const PAGE_MAX_SIZE = 50;
const BILLED_HOURS_PER_MONTH = 624;
const LOCATION = 'fsn1';

const ACTIONS: Record<string, ProviderAction> = {
  poweron: 'start',
  shutdown: 'stop',
  reboot: 'restart',
  poweroff: 'force_stop',
};
const ERROR_CODES: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  422: 'invalid_input',
  423: 'locked',
};

function getServer(http: FakeApiContext): FakeComputer {
  return http.var.account.findComputer(Number(http.req.param('id'))) ?? throwNotFound();
}

function toServer(computer: FakeComputer, nowMs: number): object {
  const {
    name,
    vcpus,
    memoryGb,
    machineType = 'ccx33',
    hourlyPrice = '0.0777',
  } = computer.definition;
  const state = computer.getPowerState(nowMs);
  const price = {
    location: LOCATION,
    price_hourly: { net: Number(hourlyPrice).toFixed(10) },
    price_monthly: { net: (Number(hourlyPrice) * BILLED_HOURS_PER_MONTH).toFixed(10) },
  };
  return {
    id: computer.numericId,
    name,
    status: state === 'stopped' ? 'off' : state,
    locked: Boolean(computer.lock),
    server_type: { name: machineType, cores: Math.ceil(vcpus), memory: memoryGb, prices: [price] },
    location: { name: LOCATION },
    public_net: { ipv4: { ip: computer.publicAddress }, ipv6: { ip: '2001:db8::/64' } },
    private_net: [{ ip: computer.privateAddress }],
  };
}

/** A shutdown succeeds as soon as its signal is sent. */
function toAction({ id, action, endMs }: FakeTask, nowMs: number): object {
  const isRunning = action !== 'stop' && nowMs < endMs;
  return { action: { id, status: isRunning ? 'running' : 'success', error: null } };
}

/** Its responses have only the fields that the adapter reads. */
export const hetznerApi = createFakeApi((status, message) =>
  Response.json({ error: { code: ERROR_CODES[status] ?? 'unavailable', message } }, { status }),
);

hetznerApi.get('/pricing', http => http.json({ pricing: { currency: 'EUR' } }));

hetznerApi.post('/ssh_keys', http => {
  requireWriteAccess(http);
  return throwApiError(422, "invalid input in fields 'name', 'public_key'");
});

hetznerApi.get('/servers', http => {
  const { computers } = http.var.account;
  const pageSize = Math.min(Number(http.req.query('per_page') ?? 25), PAGE_MAX_SIZE);
  const page = Number(http.req.query('page') ?? 1);
  const endIndex = page * pageSize;
  return http.json({
    servers: computers
      .slice(endIndex - pageSize, endIndex)
      .map(computer => toServer(computer, http.env.nowMs)),
    meta: {
      pagination: {
        next_page: endIndex < computers.length ? page + 1 : null,
        total_entries: computers.length,
      },
    },
  });
});

hetznerApi.get('/servers/:id', http =>
  http.json({ server: toServer(getServer(http), http.env.nowMs) }),
);

hetznerApi.post('/servers/:id/actions/:command', http => {
  const task = beginTask(http, getServer(http), ACTIONS[http.req.param('command')], 423);
  return http.json(toAction(task, http.env.nowMs), 201);
});

hetznerApi.get('/actions/:id', http => {
  const task = http.var.account.findTask(http.req.param('id')) ?? throwNotFound();
  return http.json(toAction(task, http.env.nowMs));
});

hetznerApi.get('/servers/:id/metrics', http => {
  const { start = '', end = '', step } = http.req.query();
  const values = getServer(http)
    .listReports(Date.parse(start), Date.parse(end), Number(step) * SECOND_MS)
    .map(({ timeMs, cpuPct = NaN, vcpus }) => [
      timeMs / SECOND_MS,
      String(cpuPct * Math.ceil(vcpus)),
    ]);
  return http.json({ metrics: { time_series: { cpu: { values } } } });
});
