import { lookup } from 'node:dns/promises';

/** Decides which provider endpoints the server may connect to. */
export interface EndpointPolicy {
  /** Address ranges that are allowed although they are not public. */
  allowedCidrs: string[];
  /** Origins that are allowed whatever their scheme and address. */
  trustedOrigins: string[];
  resolveHost: (hostname: string) => Promise<string[]>;
}

export function createEndpointPolicy(allowedCidrs: string[]): EndpointPolicy {
  return {
    allowedCidrs,
    trustedOrigins: [],
    async resolveHost(hostname) {
      const records = await lookup(hostname, { all: true });
      return records.map(record => record.address);
    },
  };
}
