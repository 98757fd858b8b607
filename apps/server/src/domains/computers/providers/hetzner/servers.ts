import { z } from 'zod';
import { nameSchema, priceAmountSchema, quantitySchema, toAddresses } from '../fields';
import { createStatus, EMPTY_DETAILS } from '../listing';
import type { ComputerStatus, ListedComputer } from '../provider';

const STATUSES = new Map([
  ['running', createStatus('running', null)],
  ['off', createStatus('stopped', null)],
  ['initializing', createStatus('starting', null)],
  ['starting', createStatus('starting', null)],
  ['stopping', createStatus('stopping', null)],
  ['migrating', createStatus('starting', 'migrate')],
  ['rebuilding', createStatus('starting', 'rebuild')],
  ['deleting', createStatus('stopping', 'delete')],
]);

const addressSchema = z.object({ ip: z.string() }).nullable().catch(null);
const netPriceSchema = z.object({ net: priceAmountSchema }).catch({ net: null });
const serverTypeSchema = z.object({
  name: nameSchema,
  cores: quantitySchema,
  memory: quantitySchema,
  prices: z
    .array(
      z.object({
        location: z.string(),
        price_hourly: netPriceSchema,
        price_monthly: netPriceSchema,
      }),
    )
    .catch([]),
});

export const serverSchema = z.object({
  id: z.int(),
  name: nameSchema,
  status: z.string().catch('unknown'),
  locked: z.boolean().catch(false),
  server_type: serverTypeSchema.nullable().catch(null),
  location: z.object({ name: nameSchema }).catch({ name: null }),
  public_net: z.object({ ipv4: addressSchema, ipv6: addressSchema }).nullable().catch(null),
  private_net: z.array(addressSchema).catch([]),
});
type Server = z.infer<typeof serverSchema>;

export function toStatus(server: Server): ComputerStatus {
  const status = STATUSES.get(server.status) ?? createStatus('unknown', null);
  return { ...status, lock: status.lock ?? (server.locked ? 'locked' : null) };
}

/** Without the project's `currency`, the computer has no price. */
export function toListedComputer(server: Server, currency: string | null): ListedComputer {
  const { server_type: serverType, public_net: publicNetwork, location } = server;
  const price = serverType?.prices.find(entry => entry.location === location.name);
  const amount = price?.price_hourly.net;
  return {
    providerComputerId: String(server.id),
    providerPath: `/servers/${server.id}`,
    name: server.name,
    vcpus: serverType?.cores || null,
    memoryGb: serverType?.memory || null,
    details: {
      ...EMPTY_DETAILS,
      region: location.name,
      machineType: serverType?.name ?? null,
      addresses: toAddresses([
        publicNetwork?.ipv4?.ip,
        // A server has a /64 network, and Hetzner's images configure its first address.
        publicNetwork?.ipv6?.ip.replace(/::\/64$/, '::1'),
        ...server.private_net.map(network => network?.ip),
      ]),
      hourlyPrice: amount && currency ? { amount, currency } : null,
      maxMonthlyCost: price?.price_monthly.net ?? null,
    },
    status: toStatus(server),
  };
}
