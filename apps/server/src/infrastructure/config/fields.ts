import { createPrivateKey } from 'node:crypto';
import { emailSchema } from '@wardroom/contracts/common';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { ENCRYPTION_KEY_BYTES, MAX_KEY_ID } from '../encryption/keyring';

const SECRET_MIN_LENGTH = 32;
const SECRET_MIN_DISTINCT_VALUES = 12;

export function isLoopbackHost(host: string): boolean {
  const hostname = host.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(hostname)) return ipaddr.process(hostname).range() === 'loopback';
  return hostname === 'localhost';
}

export function isLoopbackUrl(url: string): boolean {
  return isLoopbackHost(new URL(url).hostname);
}

export const serviceUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    url => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
    'must use https:// unless it is on loopback',
  );

function hasMinDistinctValues(secret: Iterable<unknown>): boolean {
  return new Set(secret).size >= SECRET_MIN_DISTINCT_VALUES;
}

const commaSeparatedSchema = z.string().transform(list =>
  list
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

export const cidrListSchema = commaSeparatedSchema.pipe(
  z.array(
    z
      .string()
      .refine(cidr => ipaddr.isValidCIDR(cidr), 'must list CIDR ranges, such as 10.0.0.0/8'),
  ),
);

export const secretSchema = z
  .string()
  .refine(
    secret => secret.length >= SECRET_MIN_LENGTH && hasMinDistinctValues(secret),
    `must have at least ${SECRET_MIN_LENGTH} random characters (openssl rand -base64 32)`,
  );

const encryptionKeySchema = z
  .string()
  .regex(/^\d+:[\w+/-]+=*$/, 'must list keys as <id>:<base64>')
  .transform(entry => {
    const [id = '', secret = ''] = entry.split(':');
    return { id: Number(id), secret: Buffer.from(secret, 'base64') };
  })
  .refine(key => key.id <= MAX_KEY_ID, `must use key ids from 0 to ${MAX_KEY_ID}`)
  .refine(
    key => key.secret.length === ENCRYPTION_KEY_BYTES && hasMinDistinctValues(key.secret),
    `must hold keys of ${ENCRYPTION_KEY_BYTES} random bytes (openssl rand -base64 32)`,
  );

export const encryptionKeysSchema = commaSeparatedSchema
  .pipe(z.array(encryptionKeySchema).min(1))
  .refine(
    keys => new Set(keys.map(key => key.id)).size === keys.length,
    'must not repeat a key id',
  );

/** Outputs canonical addresses, in which `*` stands for every local part of a listed domain. */
export const signUpAllowlistSchema = commaSeparatedSchema
  .transform(entries => entries.map(entry => entry.replace(/^@?(?=[^@]*$)/, '*@')))
  .pipe(z.array(emailSchema));

/** PEM, whose line breaks may be written as `\n`. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a private key in PEM format');
    return z.NEVER;
  }
});
