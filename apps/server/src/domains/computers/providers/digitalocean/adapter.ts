import { SECOND_MS } from '@wardroom/contracts/common';
import { COMPUTERS_PER_TEAM_MAX_COUNT, getDefaultEndpoint } from '@wardroom/contracts/computers';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { parseRows, quantitySchema, rowsSchema } from '../fields';
import { createApiRequestSender, type ProviderHttpClient } from '../http-client';
import { fetchAllPages, mergeListings, type ListingPage } from '../listing';
import {
  createMetrics,
  type ComputerProvider,
  type ComputerReference,
  type Metrics,
  type ProviderCredentials,
  type TimeRange,
} from '../provider';
import { catchStatus, getResultOrNull } from '../provider-error';
import { dropletSchema, toListedComputer } from './droplets';
import { seriesListSchema, toSamples, type Series } from './metrics';

export const DIGITALOCEAN_PAGE_SIZE = 200;
const TOKEN_INFO_ORIGIN = 'https://cloud.digitalocean.com';
const CONTROL_SCOPES = ['droplet:update', 'write', 'api:write'];

const ACTION_TYPES = {
  start: 'power_on',
  stop: 'shutdown',
  restart: 'reboot',
  force_stop: 'power_off',
};
const TASK_STATUSES = {
  'in-progress': 'running',
  completed: 'succeeded',
  errored: 'failed',
} as const;

const tokenInfoSchema = z.object({ scopes: z.array(z.string()) });
const pageSchema = z.object({
  droplets: rowsSchema.max(DIGITALOCEAN_PAGE_SIZE),
  links: z.object({ pages: z.object({ next: z.string().optional() }).optional() }).optional(),
  meta: z.object({ total: quantitySchema }).optional(),
});
const actionSchema = z.object({
  action: z.object({ id: z.int(), status: z.enum(['in-progress', 'completed', 'errored']) }),
});

export function createDigitalOceanAdapter(
  client: ProviderHttpClient,
  { endpoint, token }: ProviderCredentials,
): ComputerProvider {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const sendRequest = createApiRequestSender(client, '/v2', { headers });
  // A Droplet's total changes only with its size, and reading it once saves a third of the requests.
  const totalMemoryBytes = new LRUCache<string, number>({ max: COMPUTERS_PER_TEAM_MAX_COUNT });

  async function fetchPage(filter: string, cursor: string | null): Promise<ListingPage> {
    const pageNumber = Number(cursor ?? 1);
    const path = `/droplets?per_page=${DIGITALOCEAN_PAGE_SIZE}&page=${pageNumber}${filter}`;
    const {
      droplets: rows,
      links,
      meta,
    } = await sendRequest(path, pageSchema, { privilege: 'droplet:read' });
    const droplets = parseRows(dropletSchema, rows);
    return {
      computers: droplets.filter(droplet => droplet.status !== 'archive').map(toListedComputer),
      isComplete: droplets.length === rows.length,
      nextCursor: links?.pages?.next ? String(pageNumber + 1) : null,
      totalCount: meta?.total,
    };
  }

  async function fetchMetrics(
    { providerComputerId, memoryGb }: ComputerReference,
    { startMs, endMs }: TimeRange,
  ): Promise<Metrics> {
    const query = `host_id=${providerComputerId}&start=${Math.floor(startMs / SECOND_MS)}&end=${Math.floor(endMs / SECOND_MS)}`;
    const fetchSeries = (metricName: string): Promise<Series[]> =>
      sendRequest(`/monitoring/metrics/droplet/${metricName}?${query}`, seriesListSchema, {
        isDeferrable: true,
      });

    const cpuCounters = await fetchSeries('cpu');
    if (cpuCounters.length === 0) return createMetrics([], 'agent_missing');
    const availableMemory = await fetchSeries('memory_available');
    if (availableMemory.length === 0)
      return createMetrics(toSamples(cpuCounters, [], null), null, 'agent_missing');
    const sizeKey = `${providerComputerId}:${memoryGb}`;
    if (!totalMemoryBytes.has(sizeKey)) {
      const [totalMemory] = await fetchSeries('memory_total');
      totalMemoryBytes.set(sizeKey, totalMemory?.values.at(-1)?.[1]);
    }
    return createMetrics(
      toSamples(cpuCounters, availableMemory, totalMemoryBytes.get(sizeKey) ?? null),
    );
  }

  return {
    // When the scopes cannot be read, actions are offered and DigitalOcean decides on each.
    async checkAccess() {
      const origin = endpoint === getDefaultEndpoint('digitalocean') ? TOKEN_INFO_ORIGIN : endpoint;
      const tokenInfo = await getResultOrNull(
        client.sendRequest(
          { method: 'GET', origin, path: '/v1/oauth/token/info', headers },
          tokenInfoSchema,
        ),
      );
      return {
        isViewOnly: tokenInfo?.scopes.every(scope => !CONTROL_SCOPES.includes(scope)) ?? false,
      };
    },

    async listComputers() {
      return mergeListings(
        await fetchAllPages(cursor => fetchPage('', cursor)),
        await fetchAllPages(cursor => fetchPage('&type=gpus', cursor)),
      );
    },

    async getStatus({ providerPath }) {
      const { droplet } = await sendRequest(providerPath, z.object({ droplet: dropletSchema }));
      return toListedComputer(droplet).status;
    },

    // The task's id is its path.
    async requestAction({ providerPath }, action) {
      const path = `${providerPath}/actions`;
      const body = JSON.stringify({ type: ACTION_TYPES[action] });
      const response = await sendRequest(path, actionSchema, { method: 'POST', body });
      return `${path}/${response.action.id}`;
    },

    async getTaskStatus(taskId) {
      const { action } = await sendRequest(taskId, actionSchema);
      return { status: TASK_STATUSES[action.status], failureReason: null };
    },

    getMetrics: (computer, range) =>
      catchStatus(fetchMetrics(computer, range), 403, () => createMetrics([], 'not_permitted')),
  };
}
