import Big from 'big.js';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../common';

export const providerKindSchema = z.enum(['ec2', 'digitalocean', 'hetzner', 'proxmox', 'wardroom']);
export type ProviderKind = z.infer<typeof providerKindSchema>;

interface ProviderKindProperties {
  /** Null for a self-hosted provider. `{region}` stands for the link's region. */
  defaultEndpoint: string | null;
  isBilledWhileStopped: boolean;
  /** The least privileges that a link needs, in the form in which its owner grants them. */
  privileges?: string;
}

const EC2_POLICY = `{
 "Version": "2012-10-17",
 "Statement": [{
  "Effect": "Allow",
  "Resource": "*",
  "Action": [
   "ec2:DescribeInstances",
   "ec2:DescribeInstanceTypes",
   "ec2:StartInstances",
   "ec2:StopInstances",
   "ec2:RebootInstances",
   "cloudwatch:GetMetricStatistics",
   "pricing:GetProducts"
  ]
 }]
}`;

const DIGITALOCEAN_SCOPES =
  'droplet:read droplet:update monitoring:read regions:read sizes:read actions:read image:read';

const PROXMOX_COMMANDS = `pveum role add Wardroom --privs VM.Audit,VM.PowerMgmt
pveum user add wardroom@pve
pveum acl modify /vms --users wardroom@pve --roles Wardroom
pveum user token add wardroom@pve app --privsep 0`;

export const PROVIDER_KINDS: Record<ProviderKind, ProviderKindProperties> = {
  ec2: {
    defaultEndpoint: 'https://ec2.{region}.amazonaws.com',
    isBilledWhileStopped: false,
    privileges: EC2_POLICY,
  },
  digitalocean: {
    defaultEndpoint: 'https://api.digitalocean.com',
    isBilledWhileStopped: true,
    privileges: DIGITALOCEAN_SCOPES,
  },
  hetzner: { defaultEndpoint: 'https://api.hetzner.cloud', isBilledWhileStopped: true },
  proxmox: { defaultEndpoint: null, isBilledWhileStopped: false, privileges: PROXMOX_COMMANDS },
  wardroom: { defaultEndpoint: null, isBilledWhileStopped: false },
};

export function getDefaultEndpoint(kind: ProviderKind, region?: string | null): string | null {
  return PROVIDER_KINDS[kind].defaultEndpoint?.replace('{region}', region ?? '') ?? null;
}

/** Matches `USER@REALM!TOKENID=SECRET`, with or without the `PVEAPIToken=` prefix. */
export function isProxmoxToken(token: string): boolean {
  return /^[^!]+@[^@!]+![^!=]+=.+$/.test(token);
}

/** It becomes part of a host name. */
export const ec2RegionSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,4}(-[a-z]{1,20}){1,2}-\d{1,2}$/, 'must be a region code such as eu-west-1');

export const accessKeyIdSchema = z
  .string()
  .trim()
  .regex(/^[\w-]{1,128}$/, 'must be 1 to 128 letters, digits, hyphens or underscores');

export const EC2_METRICS_INTERVAL_MS = 5 * MINUTE_MS;
const EC2_METRIC_READ_PRICE_USD = '0.00001';

/** What AWS bills in 30 days for the metrics of computers that never stop, before its free tier. */
export function estimateEc2MetricsCostUsd(computerCount: number): string {
  const readCount = (computerCount * 30 * DAY_MS) / EC2_METRICS_INTERVAL_MS;
  return new Big(EC2_METRIC_READ_PRICE_USD).times(readCount).toFixed(2);
}

export const computerAddressSchema = z.object({ address: z.string(), isPublic: z.boolean() });
export type ComputerAddress = z.infer<typeof computerAddressSchema>;

/** An hourly price has more decimals than its currency. */
export const PRICE_MAX_DECIMAL_COUNT = 6;

/** `amount` is a decimal string, and `currency` an ISO 4217 code. */
export const priceSchema = z.object({ amount: z.string(), currency: z.string() });
export type Price = z.infer<typeof priceSchema>;

/** A side effect of stopping one particular computer. */
export const stopWarningSchema = z.enum([
  'local_disks_erased',
  'public_address_changes',
  'auto_scaling_replaces',
  // Proxmox VE's high-availability manager cuts the power when the shutdown times out.
  'high_availability_forces',
]);
export type StopWarning = z.infer<typeof stopWarningSchema>;

export const missingMetricReasonSchema = z.enum([
  'not_provided',
  'agent_missing',
  'not_permitted',
  'disabled',
]);
export type MissingMetricReason = z.infer<typeof missingMetricReasonSchema>;
