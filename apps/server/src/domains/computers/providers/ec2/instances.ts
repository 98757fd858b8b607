import type { Price, StopWarning } from '@wardroom/contracts/computers';
import { z } from 'zod';
import {
  failureReasonSchema,
  formatGpu,
  nameSchema,
  quantitySchema,
  rowsSchema,
  toAddresses,
} from '../fields';
import { createStatus, EMPTY_DETAILS } from '../listing';
import type { ComputerStatus, ListedComputer } from '../provider';

const MEBIBYTES_PER_GB = 1024;
const API_MAX_PAGE_SIZE = 1000;

const STATUSES = new Map([
  ['pending', createStatus('starting', null)],
  ['running', createStatus('running', null)],
  ['stopping', createStatus('stopping', null)],
  ['stopped', createStatus('stopped', null)],
  ['shutting-down', createStatus('stopping', 'delete')],
]);

/** An XML element of `item` elements. An empty one parses as an empty string. */
function createSetSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.union([
    z.literal('').transform(() => []),
    z.object({ item: rowsSchema.pipe(z.array(itemSchema)) }).transform(set => set.item),
  ]);
}

export const instanceSchema = z.object({
  instanceId: z.string().regex(/^[\w-]{1,100}$/),
  instanceType: nameSchema,
  instanceState: z.object({ name: z.string() }).catch({ name: 'unknown' }),
  stateReason: z.object({ code: nameSchema, message: failureReasonSchema }).nullable().catch(null),
  instanceLifecycle: nameSchema,
  /** Identifies the licences in the price, such as `RunInstances:0002` for Windows. */
  usageOperation: nameSchema,
  placement: z.object({ availabilityZone: nameSchema }).catch({ availabilityZone: null }),
  ipAddress: nameSchema,
  ipv6Address: nameSchema,
  privateIpAddress: nameSchema,
  tagSet: createSetSchema(z.object({ key: z.string(), value: nameSchema })).catch([]),
  networkInterfaceSet: createSetSchema(
    z.object({
      association: z.object({ publicIp: z.string(), ipOwnerId: z.string() }).nullable().catch(null),
    }),
  ).catch([]),
});
export type Instance = z.infer<typeof instanceSchema>;

export const instancePageSchema = z
  .object({
    reservationSet: createSetSchema(z.object({ instancesSet: createSetSchema(z.unknown()) })),
    nextToken: z.string().optional(),
  })
  .transform(({ reservationSet, nextToken }) => ({
    rows: reservationSet.flatMap(reservation => reservation.instancesSet),
    nextToken: nextToken || null,
  }))
  .refine(page => page.rows.length <= API_MAX_PAGE_SIZE);

const instanceTypeSchema = z.object({
  vCpuInfo: z.object({ defaultVCpus: quantitySchema }),
  memoryInfo: z.object({ sizeInMiB: quantitySchema }),
  instanceStorageSupported: z.stringbool().catch(false),
  gpuInfo: z
    .object({
      gpus: createSetSchema(
        z.object({ manufacturer: nameSchema, name: nameSchema, count: quantitySchema }),
      ),
    })
    .catch({ gpus: [] }),
});
export type InstanceType = z.infer<typeof instanceTypeSchema>;

export const instanceTypeResponseSchema = z
  .object({ instanceTypeSet: createSetSchema(instanceTypeSchema) })
  .transform(body => body.instanceTypeSet[0] ?? null);

function findTagValue(instance: Instance, key: string): string | null {
  return instance.tagSet.find(tag => tag.key === key)?.value ?? null;
}

function listStopWarnings(instance: Instance, instanceType: InstanceType | null): StopWarning[] {
  // An Elastic IP belongs to an account, and any other public address to `amazon`.
  const hasElasticIp = instance.networkInterfaceSet.some(
    ({ association }) =>
      association?.publicIp === instance.ipAddress && association.ipOwnerId !== 'amazon',
  );
  const warnings: StopWarning[] = [];
  if (instanceType?.instanceStorageSupported) warnings.push('local_disks_erased');
  if (instance.ipAddress && !hasElasticIp) warnings.push('public_address_changes');
  if (findTagValue(instance, 'aws:autoscaling:groupName')) warnings.push('auto_scaling_replaces');
  return warnings;
}

export function toStatus({ instanceState }: Instance): ComputerStatus {
  return STATUSES.get(instanceState.name) ?? createStatus('unknown', null);
}

export function toListedComputer(
  instance: Instance,
  instanceType: InstanceType | null,
  hourlyPrice: Price | null,
): ListedComputer {
  const memoryMebibytes = instanceType?.memoryInfo.sizeInMiB;
  const gpu = instanceType?.gpuInfo.gpus[0];
  return {
    providerComputerId: instance.instanceId,
    providerPath: '/',
    name: findTagValue(instance, 'Name'),
    vcpus: instanceType?.vCpuInfo.defaultVCpus || null,
    memoryGb: memoryMebibytes ? memoryMebibytes / MEBIBYTES_PER_GB : null,
    details: {
      ...EMPTY_DETAILS,
      region: instance.placement.availabilityZone,
      machineType: instance.instanceType,
      gpu: gpu ? formatGpu([gpu.manufacturer, gpu.name].join(' ').trim() || null, gpu.count) : null,
      addresses: toAddresses([instance.ipAddress, instance.ipv6Address, instance.privateIpAddress]),
      hourlyPrice,
      stopWarnings: listStopWarnings(instance, instanceType),
    },
    status: toStatus(instance),
  };
}
