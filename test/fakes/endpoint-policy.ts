/** Resolves no host name, so a test reaches only the loopback servers that it has allowed. */
export function createTestEndpointPolicy({ allowedCidrs = [] } = {}) {
  return { allowedCidrs, resolveHost: async () => [] };
}
