import { SECOND_MS } from '@wardroom/contracts/common';
import { z } from 'zod';
import {
  failureReasonSchema,
  parseRows,
  providerIdSchema,
  quantitySchema,
  rowsSchema,
  toPercent,
} from '../fields';
import type { ProviderHttpClient } from '../http-client';
import type { ComputerProvider, TaskStatus } from '../provider';
import { catchProviderError, ProviderError } from '../provider-error';
import { liveStatusSchema, parseResources } from './resources';

const BASE_PATH = '/api2/json';
const TOKEN_PREFIX = 'PVEAPIToken=';
const REQUIRED_PRIVILEGES = ['VM.Audit', 'VM.PowerMgmt'];

const ACTION_REQUESTS = {
  start: { command: 'start', form: '' },
  // Proxmox's own `stop` cuts the power, which can lose data.
  stop: { command: 'shutdown', form: 'timeout=120' },
  restart: { command: 'reboot', form: '' },
};

const permissionsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));
const taskSchema = z.object({ status: z.string(), exitstatus: failureReasonSchema });
const sampleSchema = z.object({ time: z.number(), cpu: quantitySchema });

/** Matches `USER@REALM!TOKENID=SECRET`, with or without the `PVEAPIToken=` prefix. */
export function isProxmoxToken(token: string): boolean {
  return /^[^!]+@[^@!]+![^!=]+=.+$/.test(token);
}

function toTaskStatus({ status, exitstatus }: z.infer<typeof taskSchema>): TaskStatus {
  if (status !== 'stopped') return { status: 'running', failureReason: null };
  if (/^(OK|WARNINGS: \d+)$/.test(exitstatus ?? ''))
    return { status: 'succeeded', failureReason: null };
  return { status: 'failed', failureReason: exitstatus };
}

export function createProxmoxAdapter(client: ProviderHttpClient, token: string): ComputerProvider {
  const headers = { Authorization: token.startsWith(TOKEN_PREFIX) ? token : TOKEN_PREFIX + token };

  async function getData<Data>(path: string, dataSchema: z.ZodType<Data>): Promise<Data> {
    const response = await client.requestJson(
      { method: 'GET', path: BASE_PATH + path, headers },
      z.object({ data: dataSchema }),
    );
    return response.data;
  }

  async function checkPrivileges(): Promise<void> {
    const privilegesByPath = await getData('/access/permissions', permissionsSchema);
    // A privilege's presence grants it. Its value only says whether it propagates.
    const grantedPrivileges = Object.values(privilegesByPath).flatMap(privileges =>
      Object.keys(privileges),
    );
    const missingPrivileges = REQUIRED_PRIVILEGES.filter(
      privilege => !grantedPrivileges.includes(privilege),
    );
    if (missingPrivileges.length > 0)
      throw new ProviderError('privileges_missing', { missingPrivileges });
  }

  return {
    checkPrivileges,

    async listComputers() {
      const listing = parseResources(await getData('/cluster/resources', rowsSchema));
      // A token that has lost its privileges also gets 200 and no guests.
      if (listing.computers.length === 0) await checkPrivileges();
      return listing;
    },

    getStatus: ({ providerPath }) => getData(`${providerPath}/status/current`, liveStatusSchema),

    async requestAction({ providerPath }, action) {
      const { command, form } = ACTION_REQUESTS[action];
      const response = await client.requestJson(
        {
          method: 'POST',
          path: `${BASE_PATH}${providerPath}/status/${command}`,
          headers: { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' },
          body: form,
        },
        z.object({ data: providerIdSchema }),
      );
      return response.data;
    },

    async getTaskStatus(taskId) {
      // `UPID:<node>:…` names the task's node, which the guest may have left since.
      const [, node = ''] = taskId.split(':');
      const path = `/nodes/${encodeURIComponent(node)}/tasks/${encodeURIComponent(taskId)}/status`;
      return toTaskStatus(await getData(path, taskSchema));
    },

    async getCpuHistory({ providerPath }) {
      const rows = await catchProviderError(
        getData(`${providerPath}/rrddata?timeframe=hour`, rowsSchema),
      );
      if (rows instanceof ProviderError) {
        // A guest that has no history yet gets 500.
        if (rows.details.status === 500) return [];
        throw rows;
      }
      return parseRows(sampleSchema, rows).map(({ time, cpu }) => ({
        timeMs: time * SECOND_MS,
        cpuPct: toPercent(cpu, 1),
      }));
    },
  };
}
