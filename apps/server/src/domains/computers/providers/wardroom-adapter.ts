import { z } from 'zod';
import {
  createListing,
  failureReasonSchema,
  nameSchema,
  parseRows,
  providerIdSchema,
  quantitySchema,
  rowsSchema,
  toPercent,
  uptimeSchema,
} from './fields';
import type { ProviderHttpClient, ProviderRequest } from './http-client';
import type { ComputerProvider, ComputerStatus, ListedComputer } from './provider';

const BASE_PATH = '/wardroom/v1';

const percentSchema = quantitySchema.transform(percent => toPercent(percent, 100));

const computerSchema = z.object({
  id: providerIdSchema,
  name: nameSchema,
  state: z.enum(['running', 'stopped', 'paused', 'unknown']).catch('unknown'),
  vcpus: quantitySchema,
  memoryGb: quantitySchema,
  cpuPct: percentSchema,
  memPct: percentSchema,
  uptimeSeconds: uptimeSchema,
});
type ProtocolComputer = z.infer<typeof computerSchema>;

const listingSchema = z.object({ computers: rowsSchema });
const acceptedActionSchema = z.object({ taskId: providerIdSchema });
const taskSchema = z.object({
  status: z.enum(['running', 'succeeded', 'failed']),
  message: failureReasonSchema,
});
const historySchema = z.object({ samples: rowsSchema });
const sampleSchema = z.object({ time: z.iso.datetime({ offset: true }), cpuPct: percentSchema });

function toStatus({ state, cpuPct, memPct, uptimeSeconds }: ProtocolComputer): ComputerStatus {
  return { reportedState: state, cpuPct, memPct, uptimeSeconds };
}

function toListedComputer(computer: ProtocolComputer): ListedComputer {
  return {
    providerComputerId: computer.id,
    providerPath: `/computers/${encodeURIComponent(computer.id)}`,
    name: computer.name,
    vcpus: computer.vcpus || null,
    memoryGb: computer.memoryGb || null,
    status: toStatus(computer),
  };
}

/** The adapter for Wardroom's own protocol, which docs/providers.md specifies. */
export function createWardroomAdapter(client: ProviderHttpClient, token: string): ComputerProvider {
  const headers = { Authorization: `Bearer ${token}` };
  const requestJson = <Body>(
    method: ProviderRequest['method'],
    path: string,
    bodySchema: z.ZodType<Body>,
  ): Promise<Body> => client.requestJson({ method, path: BASE_PATH + path, headers }, bodySchema);

  return {
    // The protocol has no privileges.
    checkPrivileges: () => Promise.resolve(),

    async listComputers() {
      const { computers: rows } = await requestJson('GET', '/computers', listingSchema);
      const computers = parseRows(computerSchema, rows).map(toListedComputer);
      return createListing(computers, computers.length === rows.length);
    },

    async getStatus({ providerPath }) {
      return toStatus(await requestJson('GET', providerPath, computerSchema));
    },

    async requestAction({ providerPath }, action) {
      const { taskId } = await requestJson(
        'POST',
        `${providerPath}/${action}`,
        acceptedActionSchema,
      );
      return taskId;
    },

    async getTaskStatus(taskId) {
      const task = await requestJson('GET', `/tasks/${encodeURIComponent(taskId)}`, taskSchema);
      return { status: task.status, failureReason: task.message };
    },

    async getCpuHistory({ providerPath }) {
      const { samples } = await requestJson('GET', `${providerPath}/cpu-history`, historySchema);
      return parseRows(sampleSchema, samples).map(({ time, cpuPct }) => ({
        timeMs: Date.parse(time),
        cpuPct,
      }));
    },
  };
}
