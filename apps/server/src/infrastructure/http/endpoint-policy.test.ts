import { describe, expect, it } from 'vitest';
import { isAddressAllowed, normalizeEndpoint } from './endpoint-policy';

// Both functions are pure: these tests open no connection.

describe('normalizeEndpoint', () => {
  it.each([
    'https://pve.test:8006',
    '  https://pve.test: 8006 ',
    'https://pve.test:8006/',
    'pve.test:8006',
    'HTTPS://PVE.test:8006/api2/json',
    'https://pve.test:8006/?console=kvm#v1:0:=qemu%2F100:4:::::::',
  ])('reduces %j to its origin', endpoint => {
    expect(normalizeEndpoint(endpoint)).toBe('https://pve.test:8006');
  });

  it.each([
    'http://pve.test',
    'ftp://pve.test',
    'file:///provider',
    'https://root:secret@pve.test',
    'root@pve.test',
    'https://',
    'https://pve.test:99999',
  ])('rejects %j', endpoint => {
    expect(() => normalizeEndpoint(endpoint)).toThrow(
      expect.objectContaining({ code: 'provider_endpoint_invalid' }),
    );
  });
});

describe('isAddressAllowed', () => {
  it.each(['11.0.0.0', '172.32.0.0', '2a00::', '::ffff:11.0.0.0'])(
    'allows the public address %s',
    address => {
      expect(isAddressAllowed(address, [])).toBe(true);
    },
  );

  it.each([
    ['unspecified', '0.0.0.0'],
    ['loopback', '127.0.0.1'],
    ['private', '10.0.0.0'],
    ['private', '172.31.255.255'],
    ['private', '192.168.0.0'],
    ['link-local', '169.254.0.0'],
    ['carrier-grade NAT', '100.64.0.0'],
    ['multicast', '224.0.0.0'],
    ['loopback', '::1'],
    ['link-local', 'fe80::'],
    ['unique local', 'fd00::'],
    ['IPv4-mapped', '::ffff:127.0.0.1'],
    ['IPv4-compatible', '::7f00:1'],
    ['NAT64', '64:ff9b::7f00:1'],
    ['6to4', '2002:7f00:1::'],
  ])('rejects the %s address %s', (_range, address) => {
    expect(isAddressAllowed(address, [])).toBe(false);
  });

  it.each([
    { address: '10.1.255.255', expected: true },
    { address: 'fd00::5', expected: true },
    { address: '10.2.0.0', expected: false },
  ])("returns $expected for $address with the operator's ranges", ({ address, expected }) => {
    expect(isAddressAllowed(address, ['fd00::/64', '10.1.0.0/16'])).toBe(expected);
  });
});
