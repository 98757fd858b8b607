import ipaddr from 'ipaddr.js';

export function isAddressInRanges(address: string, cidrs: string[]): boolean {
  const parsedAddress = ipaddr.process(address);
  return cidrs.some(cidr => {
    const range = ipaddr.parseCIDR(cidr);
    return range[0].kind() === parsedAddress.kind() && parsedAddress.match(range);
  });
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
  const forwardedAddresses = (forwardedFor ?? '').split(',').map(address => address.trim());
  let clientAddress = peerAddress;
  for (const address of forwardedAddresses.reverse()) {
    if (!isAddressInRanges(clientAddress, trustedProxyCidrs) || !ipaddr.isValid(address)) break;
    clientAddress = address;
  }
  return ipaddr.process(clientAddress).toString();
}
