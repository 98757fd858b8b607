import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import type { FakeComputer } from '../fake-computer';
import { beginTask, createFakeApi, throwNotFound, type FakeApiContext } from './fake-api';

const ACTIONS: Record<string, ProviderAction> = {
  start: 'start',
  stop: 'stop',
  restart: 'restart',
  'force-stop': 'force_stop',
};

function getComputer(http: FakeApiContext): FakeComputer {
  return http.var.account.computersById.get(http.req.param('id') ?? '') ?? throwNotFound();
}

function toRow(computer: FakeComputer, nowMs: number): object {
  const { machineType, gpu, hourlyPrice } = computer.definition;
  return {
    ...computer.getReport(nowMs),
    type: machineType,
    gpu: gpu && `NVIDIA ${gpu}`,
    addresses: [computer.publicAddress],
    hourlyPrice: hourlyPrice && { amount: hourlyPrice, currency: 'USD' },
  };
}

/** The protocol that docs/providers.md specifies. */
export const wardroomApi = createFakeApi((status, message) =>
  Response.json({ message }, { status }),
);

wardroomApi.get('/computers', http => {
  const { computers, isViewOnly } = http.var.account;
  return http.json({
    computers: computers.map(computer => toRow(computer, http.env.nowMs)),
    isViewOnly,
  });
});

wardroomApi.get('/computers/:id', http => http.json(toRow(getComputer(http), http.env.nowMs)));

wardroomApi.get('/computers/:id/cpu-history', http => {
  const { nowMs } = http.env;
  const samples = getComputer(http)
    .listReports(nowMs - HOUR_MS, nowMs, MINUTE_MS)
    .map(({ timeMs, cpuPct }) => ({ time: new Date(timeMs).toISOString(), cpuPct }));
  return http.json({ samples });
});

wardroomApi.post('/computers/:id/:action', http => {
  const task = beginTask(http, getComputer(http), ACTIONS[http.req.param('action')], 409);
  return http.json({ taskId: String(task.id) }, 202);
});

wardroomApi.get('/tasks/:id', http => {
  const task = http.var.account.findTask(http.req.param('id')) ?? throwNotFound();
  return http.json({ status: http.env.nowMs < task.endMs ? 'running' : 'succeeded' });
});
