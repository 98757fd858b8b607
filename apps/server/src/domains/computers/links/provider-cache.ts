import { MINUTE_MS } from '@wardroom/contracts/common';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ComputerProvider } from '../providers/provider';
import { createProviderConnection, type ProviderConnection } from '../providers/adapters';
import { isProxmoxToken } from '../providers/proxmox/adapter';
import type { ProviderLinkRow } from '../tables';

const MAX_CONNECTION_COUNT = 1000;
/** Also bounds how long the token of a removed link stays in memory. */
const CONNECTION_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** One connection pool for each link, on this server instance. */
export interface ProviderCache {
  getProvider(link: ProviderLinkRow): ComputerProvider;
  closeConnections(): void;
}

export function createProviderCache({
  endpointPolicy,
  keyring,
  clock,
}: ServerContext): ProviderCache {
  const connections = new LRUCache<string, ProviderConnection>({
    max: MAX_CONNECTION_COUNT,
    ttl: CONNECTION_IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: connection => void connection.close(),
  });
  return {
    getProvider(link) {
      const cachedConnection = connections.get(link.id);
      if (cachedConnection) return cachedConnection;
      const token = decryptText(keyring, link.encryptedToken, link.id);
      const connection = createProviderConnection(
        { endpointPolicy, clock },
        { ...link, kind: isProxmoxToken(token) ? 'proxmox' : 'wardroom', token },
      );
      connections.set(link.id, connection);
      return connection;
    },
    closeConnections: () => connections.clear(),
  };
}
