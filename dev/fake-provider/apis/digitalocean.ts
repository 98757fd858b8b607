import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import type { FakeTask } from '../account';
import type { FakeComputer } from '../fake-computer';
import { beginTask, createFakeApi, throwNotFound, type FakeApiContext } from './fake-api';

const PAGE_MAX_SIZE = 200;
const BILLED_HOURS_PER_MONTH = 672;
const METRICS_STEP_MS = 2 * MINUTE_MS;
const GIB_BYTES = 2 ** 30;

const ACTIONS: Record<string, ProviderAction> = {
  power_on: 'start',
  shutdown: 'stop',
  reboot: 'restart',
  power_off: 'force_stop',
};
const ERROR_IDS: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  422: 'unprocessable_entity',
};

function createErrorResponse(status: number, message: string): Response {
  return Response.json({ id: ERROR_IDS[status] ?? 'server_error', message }, { status });
}

function getDroplet(http: FakeApiContext, id = http.req.param('id')): FakeComputer {
  return http.var.account.findComputer(Number(id)) ?? throwNotFound();
}

function toDroplet(computer: FakeComputer, nowMs: number): object {
  const {
    name,
    vcpus,
    memoryGb,
    gpu,
    machineType = 's-2vcpu-4gb',
    hourlyPrice = '0.03571',
  } = computer.definition;
  return {
    id: computer.numericId,
    name,
    status: computer.getReport(nowMs).state === 'running' ? 'active' : 'off',
    locked: Boolean(computer.lock),
    vcpus: Math.ceil(vcpus),
    memory: memoryGb * 1024,
    size_slug: machineType,
    size: {
      price_hourly: Math.fround(Number(hourlyPrice)),
      price_monthly: Math.round(Number(hourlyPrice) * BILLED_HOURS_PER_MONTH),
    },
    gpu_info: gpu && { count: 1, model: `nvidia_${gpu.toLowerCase()}` },
    region: { slug: 'ams3' },
    networks: {
      v4: [
        { ip_address: computer.privateAddress, type: 'private' },
        { ip_address: computer.publicAddress, type: 'public' },
      ],
    },
  };
}

/** A shutdown is completed as soon as it is issued. */
function toAction({ id, action, endMs }: FakeTask, nowMs: number): object {
  const isRunning = action !== 'stop' && nowMs < endMs;
  return { action: { id, status: isRunning ? 'in-progress' : 'completed' } };
}

/** DigitalOcean serves this on another host than its API. */
export const digitalOceanOauthApi = createFakeApi(createErrorResponse);

digitalOceanOauthApi.get('/token/info', http => {
  const controlScopes = http.var.account.isViewOnly ? [] : ['droplet:update'];
  return http.json({ scopes: ['droplet:read', 'monitoring:read', ...controlScopes] });
});

/** Its responses have only the fields that the adapter reads. */
export const digitalOceanApi = createFakeApi(createErrorResponse);

digitalOceanApi.get('/droplets', http => {
  const isGpuListing = http.req.query('type') === 'gpus';
  const computers = http.var.account.computers.filter(
    ({ definition }) => Boolean(definition.gpu) === isGpuListing,
  );
  const pageSize = Math.min(Number(http.req.query('per_page') ?? 20), PAGE_MAX_SIZE);
  const page = Number(http.req.query('page') ?? 1);
  const endIndex = page * pageSize;
  const nextUrl = new URL(http.req.url);
  nextUrl.searchParams.set('page', String(page + 1));
  return http.json({
    droplets: computers
      .slice(endIndex - pageSize, endIndex)
      .map(computer => toDroplet(computer, http.env.nowMs)),
    links: endIndex < computers.length ? { pages: { next: nextUrl.href } } : {},
    meta: { total: computers.length },
  });
});

digitalOceanApi.get('/droplets/:id', http =>
  http.json({ droplet: toDroplet(getDroplet(http), http.env.nowMs) }),
);

digitalOceanApi.post('/droplets/:id/actions', async http => {
  const { type } = await http.req.json<{ type: string }>();
  const task = beginTask(http, getDroplet(http), ACTIONS[type], 422);
  return http.json(toAction(task, http.env.nowMs), 201);
});

digitalOceanApi.get('/droplets/:id/actions/:actionId', http => {
  const task = http.var.account.findTask(http.req.param('actionId')) ?? throwNotFound();
  return http.json(toAction(task, http.env.nowMs));
});

digitalOceanApi.get('/monitoring/metrics/droplet/:metricName', http => {
  const { host_id: hostId, start, end } = http.req.query();
  const reports = getDroplet(http, hostId)
    .listReports(Number(start) * SECOND_MS, Number(end) * SECOND_MS, METRICS_STEP_MS)
    .filter(report => report.state === 'running');
  const createSeries = (
    getValue: (report: (typeof reports)[number]) => number,
    mode?: string,
  ): object => ({
    metric: { host_id: hostId, mode },
    values: reports.map(report => [report.timeMs / SECOND_MS, String(getValue(report))]),
  });

  const counters = { user: 0, idle: 0 };
  const seriesByMetricName: Record<string, object[]> = {
    cpu: [
      createSeries(({ cpuPct = 0 }) => (counters.user += cpuPct), 'user'),
      createSeries(({ cpuPct = 0 }) => (counters.idle += 100 - cpuPct), 'idle'),
    ],
    memory_total: [createSeries(({ memoryGb }) => memoryGb * GIB_BYTES)],
    memory_available: [
      createSeries(({ memoryGb, memPct = 0 }) => memoryGb * GIB_BYTES * (1 - memPct / 100)),
    ],
  };
  const result = seriesByMetricName[http.req.param('metricName')] ?? throwNotFound();
  return http.json({ status: 'success', data: { resultType: 'matrix', result } });
});
