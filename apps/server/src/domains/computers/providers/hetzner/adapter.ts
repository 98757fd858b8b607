import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { findCurrency } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import type { Clock } from '../../../../infrastructure/clock';
import { failureReasonSchema, parseRows, quantitySchema, rowsSchema, toPercent } from '../fields';
import {
  createApiRequestSender,
  JSON_FORMAT,
  type ProviderHttpClient,
  type ResponseFormat,
} from '../http-client';
import { fetchAllPages, type ListingPage } from '../listing';
import { createLookupCache } from '../lookup-cache';
import { createMetrics, type ComputerProvider, type ProviderCredentials } from '../provider';
import { catchProviderError, ProviderError } from '../provider-error';
import { serverSchema, toListedComputer, toStatus } from './servers';

export const HETZNER_PAGE_SIZE = 50;
const METRIC_POINT_MAX_COUNT = 480;

const ACTION_COMMANDS = {
  start: 'poweron',
  stop: 'shutdown',
  restart: 'reboot',
  force_stop: 'poweroff',
};
const TASK_STATUSES = { running: 'running', success: 'succeeded', error: 'failed' } as const;

const errorSchema = z.object({ code: z.string(), message: failureReasonSchema });
const RESPONSE_FORMAT: ResponseFormat = {
  ...JSON_FORMAT,
  errorSchema: z.object({ error: errorSchema }).transform(body => body.error),
  statusesByErrorCode: new Map([
    ['maintenance', 503],
    ['token_readonly', 403],
  ]),
};

const pageSchema = z.object({
  servers: rowsSchema.max(HETZNER_PAGE_SIZE),
  meta: z.object({
    pagination: z.object({ next_page: z.int().nullable(), total_entries: quantitySchema }),
  }),
});
const currencySchema = z
  .object({ pricing: z.object({ currency: z.string().refine(findCurrency) }) })
  .transform(body => body.pricing.currency);
const actionSchema = z.object({
  action: z.object({
    id: z.int(),
    status: z.enum(['running', 'success', 'error']),
    error: errorSchema.nullable().catch(null),
  }),
});
const metricsSchema = z.object({
  metrics: z.object({
    time_series: z.object({ cpu: z.object({ values: rowsSchema }).optional() }),
  }),
});
const pointSchema = z.tuple([z.number(), quantitySchema]);

export function createHetznerAdapter(
  client: ProviderHttpClient,
  { token }: ProviderCredentials,
  clock: Clock,
): ComputerProvider {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const sendRequest = createApiRequestSender(client, '/v1', { headers, format: RESPONSE_FORMAT });
  const lookUpCurrency = createLookupCache<string>(clock);

  async function fetchPage(cursor: string | null): Promise<ListingPage> {
    const path = `/servers?per_page=${HETZNER_PAGE_SIZE}&page=${cursor ?? 1}`;
    const { servers: rows, meta } = await sendRequest(path, pageSchema);
    const currency = await lookUpCurrency('project', () => sendRequest('/pricing', currencySchema));
    const servers = parseRows(serverSchema, rows);
    return {
      computers: servers.map(server => toListedComputer(server, currency)),
      isComplete: servers.length === rows.length,
      nextCursor: meta.pagination.next_page?.toString() ?? null,
      totalCount: meta.pagination.total_entries,
    };
  }

  return {
    // A token cannot be introspected. This request creates nothing, and fails validation only if
    // the token may write.
    async checkAccess() {
      const result = await catchProviderError(
        sendRequest('/ssh_keys', z.unknown(), { method: 'POST', body: '{}' }),
      );
      if (!(result instanceof ProviderError)) return { isViewOnly: false };
      if (!result.isRequestRejected || result.details.retryAfterMs) throw result;
      return { isViewOnly: result.details.status === 403 };
    },

    listComputers: () => fetchAllPages(fetchPage),

    async getStatus({ providerPath }) {
      return toStatus((await sendRequest(providerPath, z.object({ server: serverSchema }))).server);
    },

    async requestAction({ providerPath }, action) {
      const path = `${providerPath}/actions/${ACTION_COMMANDS[action]}`;
      return String((await sendRequest(path, actionSchema, { method: 'POST' })).action.id);
    },

    async getTaskStatus(taskId) {
      const { action } = await sendRequest(`/actions/${taskId}`, actionSchema);
      return { status: TASK_STATUSES[action.status], failureReason: action.error?.message ?? null };
    },

    async getMetrics({ providerPath, vcpus }, { startMs, endMs }) {
      const stepMinutes = Math.max(
        1,
        Math.ceil((endMs - startMs) / MINUTE_MS / METRIC_POINT_MAX_COUNT),
      );
      const query = new URLSearchParams({
        type: 'cpu',
        start: new Date(startMs).toISOString(),
        end: new Date(endMs).toISOString(),
        step: String(60 * stepMinutes),
      }).toString();
      const { metrics } = await sendRequest(`${providerPath}/metrics?${query}`, metricsSchema, {
        isDeferrable: true,
      });
      const points = parseRows(pointSchema, metrics.time_series.cpu?.values ?? []);
      const samples = points.map(([timeSeconds, value]) => ({
        timeMs: timeSeconds * SECOND_MS,
        // 100 is one vCPU.
        cpuPct: toPercent(value, vcpus && 100 * vcpus),
        memPct: null,
      }));
      return createMetrics(samples, null, 'not_provided');
    },
  };
}
