import { z } from 'zod';
import {
  createSingleLineSchema,
  createTextSchema,
  createTolerantEnumSchema,
  defineEndpoint,
  idSchema,
  timestampSchema,
} from '../common';
import { LINK_NAME_LENGTH, PROVIDER_ENDPOINT_LENGTH, PROVIDER_TOKEN_MAX_LENGTH } from './limits';
import { accessKeyIdSchema, ec2RegionSchema, providerKindSchema } from './providers';

/** Each reason has the error code `provider_<reason>`. */
const linkFailureReasonSchema = createTolerantEnumSchema(
  [
    'address_not_allowed',
    'unreachable',
    'certificate_untrusted',
    'token_rejected',
    'privileges_missing',
    'response_invalid',
  ],
  'unreachable',
);
export type LinkFailureReason = z.infer<typeof linkFailureReasonSchema>;

/** A certificate's SHA-256 digest, as 32 colon-separated pairs of upper-case hexadecimal digits. */
const fingerprintSchema = z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

export const untrustedCertificateDetailsSchema = z.object({ fingerprint: fingerprintSchema });

/** `replacedCount` computers would lose their history, reservation and schedule. */
export const computersDifferDetailsSchema = z.object({ replacedCount: z.int() });

export const providerLinkSchema = z.object({
  id: idSchema,
  kind: createTolerantEnumSchema(providerKindSchema.options, 'wardroom'),
  name: z.string(),
  /** Set for `ec2`. */
  region: z.string().nullable(),
  computerCount: z.int(),
  status: createTolerantEnumSchema(['ok', 'failing'], 'failing'),
  failureReason: linkFailureReasonSchema.nullable(),
  /** The user who entered the secret has left the team. `failureReason` is then `token_rejected`. */
  isSecretDestroyed: z.boolean(),
  /** The credentials cannot start or stop anything. */
  isViewOnly: z.boolean(),
  isMetricsEnabled: z.boolean(),
  /** The time of the last successful listing, which gives the age of the data. */
  lastSuccessAt: timestampSchema,
  /** A requested listing has not ended yet. `computers.changed` follows when it does. */
  isRefreshing: z.boolean(),
  /** Like `accessKeyId` and `untrustedFingerprint`, null unless the caller is the owner. */
  endpoint: z.string().nullable(),
  accessKeyId: z.string().nullable(),
  /** The changed certificate that awaits confirmation. */
  untrustedFingerprint: fingerprintSchema.nullable(),
});
export type ProviderLink = z.infer<typeof providerLinkSchema>;

export const linkNameSchema = createSingleLineSchema(LINK_NAME_LENGTH);
export const providerEndpointSchema = createTextSchema(PROVIDER_ENDPOINT_LENGTH);
export const providerSecretSchema = z
  .string()
  .trim()
  .max(PROVIDER_TOKEN_MAX_LENGTH)
  .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

const commonInputSchema = z.object({
  name: linkNameSchema,
  /** Pins the certificate that the owner confirmed after `provider_certificate_untrusted`. */
  fingerprint: fingerprintSchema.optional(),
  /** The owner's confirmation after `provider_computers_differ`. */
  replaceComputers: z.boolean().optional(),
});

/** An edit may omit the secret while the kind, endpoint, region and access key id stay the same. */
const providerLinkInputSchema = z.discriminatedUnion('kind', [
  commonInputSchema.extend({
    kind: z.enum(['proxmox', 'wardroom']),
    endpoint: providerEndpointSchema,
    token: providerSecretSchema.optional(),
  }),
  commonInputSchema.extend({
    kind: z.enum(['hetzner', 'digitalocean']),
    endpoint: providerEndpointSchema.optional(),
    token: providerSecretSchema.optional(),
  }),
  commonInputSchema.extend({
    kind: z.literal('ec2'),
    endpoint: providerEndpointSchema.optional(),
    region: ec2RegionSchema,
    accessKeyId: accessKeyIdSchema,
    secretAccessKey: providerSecretSchema.optional(),
    /** AWS bills metric reads. Defaults to the link's current value, or else to true. */
    isMetricsEnabled: z.boolean().optional(),
  }),
]);
export type ProviderLinkInput = z.infer<typeof providerLinkInputSchema>;

/** The client generates `linkId`, so that a repeated request creates no second link. */
const params = z.object({ teamId: idSchema, linkId: idSchema });

export const linkProviderEndpoint = defineEndpoint({
  method: 'put',
  path: '/teams/{teamId}/provider-links/{linkId}',
  summary: 'Test a provider account, then create or edit the link and list its computers',
  params,
  body: providerLinkInputSchema,
  response: providerLinkSchema,
});

export const removeProviderLinkEndpoint = defineEndpoint({
  method: 'delete',
  path: '/teams/{teamId}/provider-links/{linkId}',
  summary: 'Remove a link with its secret, computers and history',
  params,
});
