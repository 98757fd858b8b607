import { z } from 'zod';
import { createTextSchema, defineEndpoint, idSchema, timestampSchema } from '../common';
import { PROVIDER_ENDPOINT_LENGTH, PROVIDER_TOKEN_MAX_LENGTH } from './limits';

/** Each reason has the error code `provider_<reason>`. */
const linkFailureReasonSchema = z.enum([
  'address_not_allowed',
  'unreachable',
  'certificate_untrusted',
  'token_rejected',
  'privileges_missing',
  'response_invalid',
]);
export type LinkFailureReason = z.infer<typeof linkFailureReasonSchema>;

/** A certificate's SHA-256 digest, as 32 colon-separated pairs of upper-case hexadecimal digits. */
const fingerprintSchema = z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

export const untrustedCertificateDetailsSchema = z.object({ fingerprint: fingerprintSchema });

export const providerLinkSchema = z.object({
  status: z.enum(['ok', 'failing']),
  failureReason: linkFailureReasonSchema.nullable(),
  /** The time of the last successful listing, which gives the age of the data. */
  lastSuccessAt: timestampSchema,
  /** A requested listing has not ended yet. `computers.changed` follows when it does. */
  isRefreshing: z.boolean(),
  /** Null unless the caller is the owner. */
  endpoint: z.string().nullable(),
  /** The changed certificate that awaits confirmation. Null unless the caller is the owner. */
  untrustedFingerprint: fingerprintSchema.nullable(),
});
export type ProviderLink = z.infer<typeof providerLinkSchema>;

export const providerLinkInputSchema = z.object({
  endpoint: createTextSchema(PROVIDER_ENDPOINT_LENGTH),
  token: z
    .string()
    .trim()
    .max(PROVIDER_TOKEN_MAX_LENGTH)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
  /** Pins the certificate that the owner confirmed after `provider_certificate_untrusted`. */
  fingerprint: fingerprintSchema.optional(),
});
export type ProviderLinkInput = z.infer<typeof providerLinkInputSchema>;

const params = z.object({ teamId: idSchema });

export const linkProviderEndpoint = defineEndpoint({
  method: 'put',
  path: '/teams/{teamId}/provider-link',
  summary: "Test a provider account, then create or replace the team's link and list its computers",
  params,
  body: providerLinkInputSchema,
  response: providerLinkSchema,
});

export const trustCertificateEndpoint = defineEndpoint({
  method: 'put',
  path: '/teams/{teamId}/provider-link/certificate',
  summary: "Pin the provider's changed certificate, keeping the stored token",
  params,
  body: z.object({ fingerprint: fingerprintSchema }),
  response: providerLinkSchema,
});

export const removeProviderLinkEndpoint = defineEndpoint({
  method: 'delete',
  path: '/teams/{teamId}/provider-link',
  summary: "Remove the team's link with its token, computers and activity",
  params,
});
