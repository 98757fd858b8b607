import {
  accessKeyIdSchema,
  ec2RegionSchema,
  getDefaultEndpoint,
  isProxmoxToken,
  linkNameSchema,
  providerEndpointSchema,
  providerSecretSchema,
  type ProviderKind,
  type ProviderLink,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

export interface LinkValues {
  name: string;
  /** Empty for a public cloud's default. */
  endpoint: string;
  region: string;
  accessKeyId: string;
  /** Empty to keep the stored one. */
  secret: string;
  isMetricsEnabled: boolean;
}

/** It omits `secret`, which is never stored on a phone. */
export const storedLinkValuesSchema = z
  .object({
    name: z.string(),
    endpoint: z.string(),
    region: z.string(),
    accessKeyId: z.string(),
    isMetricsEnabled: z.boolean(),
  })
  .partial();

/** Finds `eu-west-1` in the zone `eu-west-1a`, and in the console's `Europe (Ireland) eu-west-1`. */
const REGION_CODE_PATTERN = /\b[a-z]{2,4}(-[a-z]+){1,2}-\d+/i;

export function getSecretKind(kind: ProviderKind): 'accessKey' | 'token' {
  return kind === 'ec2' ? 'accessKey' : 'token';
}

/** `AWS`, or `AWS 2` when that name is taken. */
function suggestName(kind: ProviderKind, links: ProviderLink[]): string {
  const baseName = i18n.t(`providers.kinds.${kind}.defaultName`);
  const usedNames = new Set(links.map(link => link.name));
  let name: string = baseName;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${baseName} ${suffix}`;
  return name;
}

export function getNewLinkValues(kind: ProviderKind, links: ProviderLink[]): LinkValues {
  return {
    name: suggestName(kind, links),
    endpoint: '',
    region: '',
    accessKeyId: '',
    secret: '',
    isMetricsEnabled: true,
  };
}

export function toLinkValues({
  kind,
  name,
  endpoint,
  region,
  accessKeyId,
  isMetricsEnabled,
}: ProviderLink): LinkValues {
  return {
    name,
    endpoint: endpoint === getDefaultEndpoint(kind, region) ? '' : (endpoint ?? ''),
    region: region ?? '',
    accessKeyId: accessKeyId ?? '',
    secret: '',
    isMetricsEnabled,
  };
}

function createSecretSchema(kind: ProviderKind, canKeepSecret: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine(
      secret => (secret ? providerSecretSchema.safeParse(secret).success : canKeepSecret),
      i18n.t(`providers.form.${getSecretKind(kind)}.invalid`),
    )
    .refine(
      secret => !secret || kind !== 'proxmox' || isProxmoxToken(secret),
      i18n.t('providers.form.proxmoxTokenInvalid'),
    );
}

export function createLinkValuesSchema(
  kind: ProviderKind,
  canKeepSecret: boolean,
): z.ZodType<LinkValues, LinkValues> {
  const regionSchema = z
    .string()
    .transform(text => REGION_CODE_PATTERN.exec(text)?.[0] ?? text)
    .pipe(ec2RegionSchema);
  return z.object({
    name: linkNameSchema,
    endpoint: getDefaultEndpoint(kind) ? z.string().trim() : providerEndpointSchema,
    region: kind === 'ec2' ? regionSchema : z.string(),
    accessKeyId: kind === 'ec2' ? accessKeyIdSchema : z.string(),
    secret: createSecretSchema(kind, canKeepSecret),
    isMetricsEnabled: z.boolean(),
  });
}

export function toLinkInput(
  kind: ProviderKind,
  { name, endpoint, secret, ...ec2Values }: LinkValues,
): ProviderLinkInput {
  const token = secret || undefined;
  if (kind === 'proxmox' || kind === 'wardroom') return { kind, name, endpoint, token };
  const fields = { name, endpoint: endpoint || undefined };
  return kind === 'ec2'
    ? { kind, ...fields, ...ec2Values, secretAccessKey: token }
    : { kind, ...fields, token };
}
