import { SECOND_MS } from '@wardroom/contracts/common';
import { z } from 'zod';
import {
  failureReasonSchema,
  nameSchema,
  parseRows,
  providerIdSchema,
  quantitySchema,
  rowsSchema,
  toAddresses,
  toPercent,
} from '../fields';
import { createApiRequestSender, type ProviderHttpClient } from '../http-client';
import {
  createMetrics,
  type ComputerProvider,
  type ProviderAction,
  type ProviderCredentials,
  type TaskStatus,
} from '../provider';
import {
  catchProviderError,
  catchStatus,
  createRejectionError,
  ProviderError,
} from '../provider-error';
import { liveStatusSchema, parseResources } from './resources';

const TOKEN_PREFIX = 'PVEAPIToken=';
/** Without it, Proxmox kills a container that has not shut down for its reboot within 60 s. */
const TIMEOUT_FORM = 'timeout=120';

const permissionsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));
const preconditionsSchema = z.object({
  lock: nameSchema,
  ha: z.object({ managed: quantitySchema }).catch({ managed: null }),
});
const acceptedTaskSchema = z.object({ data: providerIdSchema });
const taskSchema = z
  .object({ status: z.string(), exitstatus: failureReasonSchema })
  .transform(({ status, exitstatus }): TaskStatus => {
    if (status !== 'stopped') return { status: 'running', failureReason: null };
    if (/^(OK|WARNINGS: \d+)$/.test(exitstatus ?? ''))
      return { status: 'succeeded', failureReason: null };
    return { status: 'failed', failureReason: exitstatus };
  });
const sampleSchema = z
  .object({ time: z.number(), cpu: quantitySchema, mem: quantitySchema, maxmem: quantitySchema })
  .transform(({ time, cpu, mem, maxmem }) => ({
    timeMs: time * SECOND_MS,
    cpuPct: toPercent(cpu, 1),
    memPct: toPercent(mem, maxmem),
  }));

const agentInterfaceSchema = z.object({
  'ip-addresses': z.array(z.object({ 'ip-address': z.string() })),
});
const vmAddressesSchema = z.object({ result: rowsSchema }).transform(({ result }) =>
  parseRows(agentInterfaceSchema, result)
    .flatMap(row => row['ip-addresses'])
    .map(entry => entry['ip-address']),
);
const containerInterfaceSchema = z.object({ inet: nameSchema, inet6: nameSchema });
const containerAddressesSchema = rowsSchema.catch([]).transform(rows =>
  parseRows(containerInterfaceSchema, rows)
    .flatMap(({ inet, inet6 }) => [inet, inet6])
    .map(cidr => cidr?.split('/')[0]),
);

export function createProxmoxAdapter(
  client: ProviderHttpClient,
  { token }: ProviderCredentials,
): ComputerProvider {
  const headers = { Authorization: token.startsWith(TOKEN_PREFIX) ? token : TOKEN_PREFIX + token };
  const sendRequest = createApiRequestSender(client, '/api2/json', { headers });

  async function getData<Data>(
    path: string,
    dataSchema: z.ZodType<Data>,
    privilege?: string,
  ): Promise<Data> {
    return (await sendRequest(path, z.object({ data: dataSchema }), { privilege })).data;
  }

  async function beginTask(guestPath: string, command: string, form = ''): Promise<string> {
    const response = await sendRequest(`${guestPath}/status/${command}`, acceptedTaskSchema, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' },
      body: form,
    });
    return response.data;
  }

  async function checkAccess(): Promise<{ isViewOnly: boolean }> {
    const privilegesByPath = await getData('/access/permissions', permissionsSchema);
    // A privilege's presence grants it. Its value is only the propagation flag.
    const privileges = Object.values(privilegesByPath).flatMap(values => Object.keys(values));
    if (!privileges.includes('VM.Audit'))
      throw new ProviderError('privileges_missing', 'token lacks the privilege VM.Audit', {
        missingPrivileges: ['VM.Audit'],
      });
    return { isViewOnly: !privileges.includes('VM.PowerMgmt') };
  }

  /** Proxmox accepts a reboot during a backup, and then leaves the guest stopped. */
  async function requireUnlockedGuest(guestPath: string): Promise<{ isHighlyAvailable: boolean }> {
    const guest = await catchProviderError(
      getData(`${guestPath}/status/current`, preconditionsSchema),
    );
    // The action has not been sent, whatever became of this request.
    if (guest instanceof ProviderError)
      throw new ProviderError(guest.reason, guest.message, {
        ...guest.details,
        isOutcomeUnknown: false,
      });
    if (guest.lock) throw createRejectionError(`The computer is locked (${guest.lock})`);
    return { isHighlyAvailable: guest.ha.managed === 1 };
  }

  async function beginAction(guestPath: string, action: ProviderAction): Promise<string> {
    if (action === 'start') return beginTask(guestPath, 'start');
    if (action === 'stop') return beginTask(guestPath, 'shutdown', TIMEOUT_FORM);
    const { isHighlyAvailable } = await requireUnlockedGuest(guestPath);
    if (action === 'restart') return beginTask(guestPath, 'reboot', TIMEOUT_FORM);
    if (isHighlyAvailable) return beginTask(guestPath, 'stop');
    // The parameter aborts a running shutdown. Older versions reject it, and begin no task.
    return catchStatus(beginTask(guestPath, 'stop', 'overrule-shutdown=1'), 400, () =>
      beginTask(guestPath, 'stop'),
    );
  }

  return {
    checkAccess,

    async listComputers() {
      const listing = parseResources(await getData('/cluster/resources', rowsSchema));
      // A token that has lost its privileges also gets 200 and no guests.
      if (listing.computers.length === 0) await checkAccess();
      return listing;
    },

    getStatus: ({ providerPath }) => getData(`${providerPath}/status/current`, liveStatusSchema),

    // Proxmox rejects an action with 500, as in "CT 100 not running" and "VM is paused".
    requestAction: ({ providerPath }, action) =>
      catchStatus(beginAction(providerPath, action), 500, error => {
        throw createRejectionError(error.details.providerMessage);
      }),

    getTaskStatus(taskId) {
      // `UPID:<node>:…` names the task's node, which the guest may have left since.
      const [, node = ''] = taskId.split(':');
      const path = `/nodes/${encodeURIComponent(node)}/tasks/${encodeURIComponent(taskId)}/status`;
      return getData(path, taskSchema);
    },

    // Longer ranges come from the listings' stored averages.
    async getMetrics({ providerPath }) {
      const request = getData(`${providerPath}/rrddata?timeframe=hour`, rowsSchema);
      // A guest that has no history yet gets 500.
      return createMetrics(parseRows(sampleSchema, await catchStatus(request, 500, () => [])));
    },

    async getAddresses({ providerPath }) {
      const request = /\/lxc\/\d+$/.test(providerPath)
        ? getData(`${providerPath}/interfaces`, containerAddressesSchema)
        : getData(
            `${providerPath}/agent/network-get-interfaces`,
            vmAddressesSchema,
            'VM.GuestAgent.Audit',
          );
      // A VM whose agent is not running gets 500.
      return toAddresses(await catchStatus(request, 500, () => []));
    },
  };
}
