/** Resolves no host name, so a test reaches only the loopback servers that it has allowed. */
export function createTestEndpointPolicy({ allowedCidrs = [], trustedOrigins = [] } = {}) {
  return { allowedCidrs, trustedOrigins, resolveHost: async () => [] };
}
