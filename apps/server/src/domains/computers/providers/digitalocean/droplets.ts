import { z } from 'zod';
import { formatGpu, nameSchema, priceAmountSchema, quantitySchema, toAddresses } from '../fields';
import { createStatus, EMPTY_DETAILS } from '../listing';
import type { ListedComputer, ReportedState } from '../provider';

const MEGABYTES_PER_GB = 1024;

const REPORTED_STATES = new Map<string, ReportedState>([
  ['new', 'starting'],
  ['active', 'running'],
  ['off', 'stopped'],
]);

const networksSchema = z.array(z.object({ ip_address: z.string() })).catch([]);

export const dropletSchema = z.object({
  id: z.int(),
  name: nameSchema,
  status: z.string().catch('unknown'),
  locked: z.boolean().catch(false),
  vcpus: quantitySchema,
  memory: quantitySchema,
  size_slug: nameSchema,
  size: z
    .object({ price_hourly: priceAmountSchema, price_monthly: priceAmountSchema })
    .nullable()
    .catch(null),
  gpu_info: z
    .object({ model: nameSchema, count: quantitySchema })
    .catch({ model: null, count: null }),
  region: z.object({ slug: nameSchema }).catch({ slug: null }),
  networks: z.object({ v4: networksSchema, v6: networksSchema }).catch({ v4: [], v6: [] }),
});

export function toListedComputer(droplet: z.infer<typeof dropletSchema>): ListedComputer {
  const { size, networks, gpu_info: gpu } = droplet;
  // A model reads `nvidia_h100`.
  const gpuModel = gpu.model && gpu.model.replaceAll('_', ' ').toUpperCase();
  return {
    providerComputerId: String(droplet.id),
    providerPath: `/droplets/${droplet.id}`,
    name: droplet.name,
    vcpus: droplet.vcpus || null,
    memoryGb: droplet.memory ? droplet.memory / MEGABYTES_PER_GB : null,
    details: {
      ...EMPTY_DETAILS,
      region: droplet.region.slug,
      machineType: droplet.size_slug,
      gpu: formatGpu(gpuModel, gpu.count),
      addresses: toAddresses([...networks.v4, ...networks.v6].map(network => network.ip_address)),
      hourlyPrice: size?.price_hourly ? { amount: size.price_hourly, currency: 'USD' } : null,
      maxMonthlyCost: size?.price_monthly ?? null,
    },
    status: createStatus(
      REPORTED_STATES.get(droplet.status) ?? 'unknown',
      droplet.locked ? 'locked' : null,
    ),
  };
}
