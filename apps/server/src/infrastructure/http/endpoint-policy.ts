import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { AppError } from '../app-error';
import { isAddressInRanges } from './client-address';

const IPV6_GLOBAL_UNICAST_CIDR = '2000::/3';

/** Decides which provider endpoints the server may connect to. */
export interface EndpointPolicy {
  /** Address ranges that are allowed although they are not public. */
  allowedCidrs: string[];
  resolveHost: (hostname: string) => Promise<string[]>;
}

export function createEndpointPolicy(allowedCidrs: string[]): EndpointPolicy {
  return {
    allowedCidrs,
    async resolveHost(hostname) {
      const records = await lookup(hostname, { all: true });
      return records.map(record => record.address);
    },
  };
}

/** Reduces an endpoint, as typed or pasted from a web console, to its origin. */
export function normalizeEndpoint(endpoint: string): string {
  const text = endpoint.replace(/\s/g, '');
  const href = /^[a-z][a-z\d+.-]*:\//i.test(text) ? text : `https://${text}`;
  if (!URL.canParse(href)) throw new AppError('provider_endpoint_invalid', 'endpoint is not a URL');
  const { origin, protocol, username, password } = new URL(href);
  if (username || password)
    throw new AppError('provider_endpoint_invalid', 'endpoint must not contain credentials');
  if (protocol !== 'https:')
    throw new AppError('provider_endpoint_invalid', `endpoint must use https:, not ${protocol}`);
  return origin;
}

/** True for a public address, and for one within `allowedCidrs`. */
export function isAddressAllowed(address: string, allowedCidrs: string[]): boolean {
  // `process` converts an IPv4-mapped IPv6 address to IPv4.
  const parsedAddress = ipaddr.process(address);
  const isRoutable =
    parsedAddress.kind() === 'ipv4' || isAddressInRanges(address, [IPV6_GLOBAL_UNICAST_CIDR]);
  return (
    (isRoutable && parsedAddress.range() === 'unicast') || isAddressInRanges(address, allowedCidrs)
  );
}
