import { z } from 'zod';
import {
  cidrListSchema,
  encryptionKeysSchema,
  privateKeySchema,
  secretSchema,
  serviceUrlSchema,
  signUpAllowlistSchema,
} from './fields';

const positiveIntegerSchema = z.coerce.number().int().positive();
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpsUrlSchema.transform(url => url.replace(/\/+$/, '')),
    // `z.url` would reject a Unix socket's form, `postgres://user@/name?host=/directory`.
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    TOKEN_SECRET: secretSchema,
    ENCRYPTION_KEYS: encryptionKeysSchema,
    FILE_DIRECTORY: z.string().optional(),
    S3_URL: serviceUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string(),
    OPERATOR_EMAIL: z.email(),
    PRIVACY_POLICY_URL: httpsUrlSchema.optional(),
    TERMS_URL: httpsUrlSchema.optional(),
    SUPPORT_URL: z
      .url({ protocol: /^(https|mailto)$/, error: 'must be an https:// or mailto: URL' })
      .optional(),
    SIGN_UP_ALLOWLIST: signUpAllowlistSchema.optional(),
    TRUSTED_PROXY_CIDRS: cidrListSchema.default(['127.0.0.0/8', '::1/128']),
    PROVIDER_ALLOWED_CIDRS: cidrListSchema.default([]),
    APPLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKeySchema.optional(),
    ANDROID_CERTIFICATE_SHA256: z.string().optional(),
    AI_BASE_URL: serviceUrlSchema.optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    AI_PROVIDER_NAME: z.string().optional(),
    AI_ZERO_RETENTION_CONFIRMED: z.stringbool().default(false),
    REQUESTS_PER_USER_PER_SECOND: positiveIntegerSchema.default(50),
    SOCKET_EVENTS_PER_SECOND: positiveIntegerSchema.default(30),
    SIGN_IN_CODES_PER_IP_PER_HOUR: positiveIntegerSchema.default(60),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(
    config =>
      !config.APPLE_PRIVATE_KEY ||
      (config.APPLE_CLIENT_ID && config.APPLE_TEAM_ID && config.APPLE_KEY_ID),
    {
      path: ['APPLE_PRIVATE_KEY'],
      error: 'requires APPLE_CLIENT_ID, APPLE_TEAM_ID and APPLE_KEY_ID',
    },
  )
  .refine(config => Boolean(config.FILE_DIRECTORY) !== Boolean(config.S3_URL), {
    path: ['FILE_DIRECTORY'],
    error: 'either this or S3_URL must be set, and not both',
  })
  .refine(config => !config.S3_URL || (config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY), {
    path: ['S3_URL'],
    error: 'requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .refine(config => Boolean(config.AI_BASE_URL) === Boolean(config.AI_MODEL), {
    path: ['AI_MODEL'],
    error: 'must be set together with AI_BASE_URL',
  });

export type Config = z.infer<typeof configSchema>;

/** A start-up failure that the operator can fix. Its message is printed without a stack trace. */
export class ConfigError extends Error {}

/** Libraries put the system's reason, such as ECONNREFUSED, in `cause` or in `errors`. */
export function formatRootCause(error: unknown): string {
  if (error instanceof AggregateError) return formatRootCause(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? formatRootCause(error.cause) : error.message;
}

/** An empty variable counts as unset. Throws a `ConfigError` that names each invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(issue => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
