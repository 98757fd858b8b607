import ipaddr from 'ipaddr.js';

export function isAddressInRanges(address: string, cidrs: string[]): boolean {
  const parsedAddress = ipaddr.process(address);
  return cidrs.some(cidr => {
    const range = ipaddr.parseCIDR(cidr);
    return range[0].kind() === parsedAddress.kind() && parsedAddress.match(range);
  });
}

/** Some proxies, such as Azure's, write `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function removePort(entry: string): string {
  return entry.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}

/**
 * Reads `X-Forwarded-For` from the right, one entry for each trusted proxy. Entries further left
 * come from the caller and are ignored.
 */
export function resolveClientAddress(
  peerAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCidrs: string[],
): string {
  const forwardedAddresses = (forwardedFor ?? '').split(',').map(removePort);
  let clientAddress = peerAddress;
  for (const address of forwardedAddresses.reverse()) {
    if (!isAddressInRanges(clientAddress, trustedProxyCidrs) || !ipaddr.isValid(address)) break;
    clientAddress = address;
  }
  return ipaddr.process(clientAddress).toString();
}
