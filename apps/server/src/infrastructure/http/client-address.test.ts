import { expect, it } from 'vitest';
import { resolveClientAddress } from './client-address';

it.each([
  ['ignores the header of an untrusted peer', '203.0.113.5', '198.51.100.1', '203.0.113.5'],
  ['reads the header of a trusted proxy', '10.0.0.1', '198.51.100.1', '198.51.100.1'],
  ['ignores entries that the caller added', '10.0.0.1', '192.0.2.9, 198.51.100.1', '198.51.100.1'],
  ['skips a chain of trusted proxies', '10.0.0.1', '198.51.100.1, 10.0.0.2', '198.51.100.1'],
  ['removes the port of an IPv4 entry', '10.0.0.1', '198.51.100.1:4711', '198.51.100.1'],
  ['removes the port of an IPv6 entry', '10.0.0.1', '[2001:db8::1]:4711', '2001:db8::1'],
  ['keeps the last group of an IPv6 entry', '10.0.0.1', '2001:db8::1:80', '2001:db8::1:80'],
  ['stops at a malformed entry', '10.0.0.1', 'unknown', '10.0.0.1'],
  ['unwraps an IPv4-mapped peer', '::ffff:203.0.113.5', undefined, '203.0.113.5'],
])('%s', (_title, peerAddress, forwardedFor, expected) => {
  expect(resolveClientAddress(peerAddress, forwardedFor, ['10.0.0.0/8'])).toBe(expected);
});
