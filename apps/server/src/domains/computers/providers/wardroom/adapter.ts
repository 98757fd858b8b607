import { COMPUTERS_PER_TEAM_MAX_COUNT } from '@wardroom/contracts/computers';
import { findCurrency } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import {
  failureReasonSchema,
  nameSchema,
  parseRows,
  percentSchema,
  priceAmountSchema,
  providerIdSchema,
  quantitySchema,
  rowsSchema,
  toAddresses,
  uptimeSchema,
} from '../fields';
import { createApiRequestSender, type ProviderHttpClient } from '../http-client';
import { createListing, EMPTY_DETAILS } from '../listing';
import {
  createMetrics,
  type ComputerProvider,
  type ListedComputer,
  type ProviderCredentials,
} from '../provider';

const ACTION_PATHS = { start: 'start', stop: 'stop', restart: 'restart', force_stop: 'force-stop' };

const computerSchema = z
  .object({
    id: providerIdSchema,
    name: nameSchema,
    state: z
      .enum(['running', 'stopped', 'starting', 'stopping', 'paused', 'unknown'])
      .catch('unknown'),
    lock: nameSchema,
    vcpus: quantitySchema,
    memoryGb: quantitySchema,
    cpuPct: percentSchema,
    memPct: percentSchema,
    uptimeSeconds: uptimeSchema,
    region: nameSchema,
    type: nameSchema,
    gpu: nameSchema,
    addresses: rowsSchema.default([]).catch([]),
    hourlyPrice: z
      .object({
        amount: priceAmountSchema.pipe(z.string()),
        currency: z.string().refine(findCurrency),
      })
      .nullable()
      .default(null)
      .catch(null),
  })
  .transform((computer): ListedComputer => {
    const { id, state, lock, cpuPct, memPct, uptimeSeconds, region, gpu, hourlyPrice } = computer;
    const addresses = toAddresses(computer.addresses);
    return {
      providerComputerId: id,
      providerPath: `/computers/${encodeURIComponent(id)}`,
      name: computer.name,
      vcpus: computer.vcpus || null,
      memoryGb: computer.memoryGb || null,
      details: {
        ...EMPTY_DETAILS,
        region,
        machineType: computer.type,
        gpu,
        addresses,
        hourlyPrice,
      },
      status: { reportedState: state, lock, cpuPct, memPct, uptimeSeconds },
    };
  });

const listingSchema = z.object({
  computers: rowsSchema.max(COMPUTERS_PER_TEAM_MAX_COUNT),
  isViewOnly: z.boolean().catch(false),
});
const acceptedActionSchema = z.object({ taskId: providerIdSchema });
const taskSchema = z.object({
  status: z.enum(['running', 'succeeded', 'failed']),
  message: failureReasonSchema,
});
const historySchema = z.object({ samples: rowsSchema });
const sampleSchema = z
  .object({ time: z.iso.datetime({ offset: true }), cpuPct: percentSchema, memPct: percentSchema })
  .transform(({ time, ...values }) => ({ timeMs: Date.parse(time), ...values }));

/** The adapter for Wardroom's own protocol, which docs/providers.md specifies. */
export function createWardroomAdapter(
  client: ProviderHttpClient,
  { token }: ProviderCredentials,
): ComputerProvider {
  const headers = { Authorization: `Bearer ${token}` };
  const sendRequest = createApiRequestSender(client, '/wardroom/v1', { headers });
  /** From the latest listing. */
  let isViewOnly = false;

  return {
    checkAccess: () => Promise.resolve({ isViewOnly }),

    async listComputers() {
      const body = await sendRequest('/computers', listingSchema);
      isViewOnly = body.isViewOnly;
      const computers = parseRows(computerSchema, body.computers);
      return createListing(computers, computers.length === body.computers.length);
    },

    async getStatus({ providerPath }) {
      return (await sendRequest(providerPath, computerSchema)).status;
    },

    async requestAction({ providerPath }, action) {
      const path = `${providerPath}/${ACTION_PATHS[action]}`;
      return (await sendRequest(path, acceptedActionSchema, { method: 'POST' })).taskId;
    },

    async getTaskStatus(taskId) {
      const task = await sendRequest(`/tasks/${encodeURIComponent(taskId)}`, taskSchema);
      return { status: task.status, failureReason: task.message };
    },

    // The protocol has the last hour only.
    async getMetrics({ providerPath }) {
      const history = await sendRequest(`${providerPath}/cpu-history`, historySchema);
      return createMetrics(parseRows(sampleSchema, history.samples));
    },
  };
}
