import { z } from 'zod';
import {
  nameSchema,
  parseRows,
  providerIdSchema,
  quantitySchema,
  toPercent,
  uptimeSchema,
} from '../fields';
import { createListing, EMPTY_DETAILS } from '../listing';
import type { ComputerStatus, ListedComputer, Listing, ReportedState } from '../provider';

const GIB_BYTES = 2 ** 30;

const resourceSchema = z.object({ type: z.string() });
const guestTypeSchema = z.enum(['qemu', 'lxc']);
const offlineNodeSchema = z.object({
  type: z.literal('node'),
  node: z.string(),
  status: z.literal('offline'),
});

const guestSchema = z.object({
  type: guestTypeSchema,
  vmid: z.int(),
  node: providerIdSchema,
  status: z.string().catch('unknown'),
  template: quantitySchema,
  name: nameSchema,
  lock: nameSchema,
  /** Set for a guest under high availability. */
  hastate: nameSchema,
  cpu: quantitySchema,
  maxcpu: quantitySchema,
  mem: quantitySchema,
  maxmem: quantitySchema,
  uptime: uptimeSchema,
});

function toReportedState(runState: string): ReportedState {
  if (runState === 'running' || runState === 'stopped') return runState;
  return runState === 'paused' || runState === 'suspended' ? 'paused' : 'unknown';
}

/** The response of `status/current`. Its `cpu` is ignored, because it can falsely read 0. */
export const liveStatusSchema = guestSchema
  .pick({ lock: true, mem: true, maxmem: true, uptime: true })
  .extend({ status: z.string(), qmpstatus: z.string().optional() })
  .transform((guest): ComputerStatus => ({
    // A paused VM reads `status: running` with `qmpstatus: paused`.
    reportedState: toReportedState(guest.qmpstatus ?? guest.status),
    lock: guest.lock,
    cpuPct: null,
    memPct: toPercent(guest.mem, guest.maxmem),
    uptimeSeconds: guest.uptime,
  }));

function toListedComputer(
  guest: z.infer<typeof guestSchema>,
  isNodeOffline: boolean,
): ListedComputer {
  const isHighlyAvailable = guest.hastate !== null && guest.hastate !== 'ignored';
  // The HA manager stops a guest to relocate it, and holds no lock meanwhile.
  const isRelocating = guest.hastate === 'migrate' || guest.hastate === 'relocate';
  return {
    providerComputerId: String(guest.vmid),
    providerPath: `/nodes/${encodeURIComponent(guest.node)}/${guest.type}/${guest.vmid}`,
    name: guest.name,
    vcpus: guest.maxcpu || null,
    memoryGb: guest.maxmem ? guest.maxmem / GIB_BYTES : null,
    details: {
      ...EMPTY_DETAILS,
      node: guest.node,
      machineType: guest.type === 'qemu' ? 'VM' : 'Container',
      addresses: null,
      stopWarnings: isHighlyAvailable ? ['high_availability_forces'] : [],
    },
    status: {
      // The guests of a failed node keep their last state for 300 s.
      reportedState: isNodeOffline ? 'node_offline' : toReportedState(guest.status),
      lock: guest.lock ?? (isRelocating ? 'migrate' : null),
      cpuPct: toPercent(guest.cpu, 1),
      memPct: toPercent(guest.mem, guest.maxmem),
      uptimeSeconds: guest.uptime,
    },
  };
}

/** True for a node, a storage or any other resource that is known not to be a guest. */
function isOtherResource(row: unknown): boolean {
  const resource = resourceSchema.safeParse(row);
  return resource.success && !guestTypeSchema.safeParse(resource.data.type).success;
}

/** Converts the rows of `/cluster/resources`. */
export function parseResources(rows: unknown[]): Listing {
  const offlineNodes = parseRows(offlineNodeSchema, rows.filter(isOtherResource));
  const offlineNodeNames = new Set(offlineNodes.map(({ node }) => node));
  const guestRows = rows.filter(row => !isOtherResource(row));
  const guests = parseRows(guestSchema, guestRows);
  const computers = guests
    .filter(guest => guest.template !== 1)
    .map(guest => toListedComputer(guest, offlineNodeNames.has(guest.node)));
  return createListing(computers, guests.length === guestRows.length);
}
