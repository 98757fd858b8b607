import { expect, it } from 'vitest';
import { createTestEnvironment } from '../../../../../test/server/test-config';
import { parseConfig } from './config';

it.each([
  ['TOKEN_SECRET', ''],
  ['TOKEN_SECRET', 'short'],
  ['TOKEN_SECRET', 'a'.repeat(64)],
  ['ENCRYPTION_KEYS', 'no-key-id'],
  ['ENCRYPTION_KEYS', `1:${Buffer.alloc(32).toString('base64')}`],
  ['PUBLIC_URL', 'http://wardroom.example'],
  ['AI_BASE_URL', 'http://model.example/v1'],
  ['AI_BASE_URL', 'not a url'],
  ['FILE_DIRECTORY', ''],
  ['S3_URL', 'https://s3.example/bucket-without-credentials'],
  ['TRUSTED_PROXY_CIDRS', '10.0.0.0/99'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseConfig({ ...createTestEnvironment(), [name]: value })).toThrow(`${name}: `);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ ...createTestEnvironment(), PUBLIC_URL: 'https://a.example/' });

  expect(config.PUBLIC_URL).toBe('https://a.example');
});

it('trusts a proxy on loopback by default', () => {
  const config = parseConfig(createTestEnvironment());

  expect(config.TRUSTED_PROXY_CIDRS).toEqual(['127.0.0.0/8', '::1/128']);
});

it('accepts a Unix socket in DATABASE_URL', () => {
  const DATABASE_URL = 'postgres://wardroom@/wardroom?host=/var/run/postgresql';

  expect(parseConfig({ ...createTestEnvironment(), DATABASE_URL })).toMatchObject({ DATABASE_URL });
});
