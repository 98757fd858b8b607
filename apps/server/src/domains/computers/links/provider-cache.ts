import { MINUTE_MS } from '@wardroom/contracts/common';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Executor } from '../../../infrastructure/database/connection';
import type { Keyring } from '../../../infrastructure/encryption/keyring';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import {
  publishToTopic,
  subscribeToTopic,
  type Subscription,
} from '../../../infrastructure/realtime/topics';
import type { ServerContext } from '../../context';
import { createProviderConnection, type ProviderConnection } from '../providers/adapters';
import type { ComputerProvider, ProviderCredentials } from '../providers/provider';
import { ProviderError } from '../providers/provider-error';
import type { ProviderLinkRow } from '../tables';

const MAX_CONNECTION_COUNT = 5000;
const CONNECTION_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

const credentialsReplacedTopic = {
  channel: 'provider_credentials_replaced',
  payloadSchema: z.object({ cacheKey: z.string() }),
};

/** One connection pool for each link, on this server instance. */
export interface ProviderCache {
  /** Rejects with a `ProviderError` when the link's secret has been destroyed. */
  callProvider<Result>(
    link: ProviderLinkRow,
    call: (provider: ComputerProvider) => Promise<Result>,
  ): Promise<Result>;
  subscription: Subscription;
  closeConnections(): void;
}

function getCacheKey({ id, credentialsVersion }: ProviderLinkRow): string {
  return `${id}:${credentialsVersion}`;
}

/** Null when the link's secret has been destroyed. */
export function readCredentials(
  keyring: Keyring,
  link: ProviderLinkRow,
): Required<ProviderCredentials> | null {
  const { id, kind, endpoint, region, accessKeyId, pinnedFingerprint, encryptedToken } = link;
  if (!encryptedToken) return null;
  const token = decryptText(keyring, encryptedToken, id);
  return { kind, endpoint, region, accessKeyId, pinnedFingerprint, token };
}

/** On commit, every server instance closes the connections that hold the credentials of `link`. */
export function dropCredentials(transaction: Executor, link: ProviderLinkRow): Promise<void> {
  return publishToTopic(transaction, credentialsReplacedTopic, { cacheKey: getCacheKey(link) });
}

export function createProviderCache(context: ServerContext): ProviderCache {
  const connections = new LRUCache<string, ProviderConnection>({
    max: MAX_CONNECTION_COUNT,
    ttl: CONNECTION_IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: connection => void connection.close(),
  });

  function openConnection(link: ProviderLinkRow): ProviderConnection {
    const credentials = readCredentials(context.keyring, link);
    if (!credentials) throw new ProviderError('token_rejected', `link ${link.id} has no secret`);
    const connection = createProviderConnection(context, credentials);
    connections.set(getCacheKey(link), connection);
    return connection;
  }

  return {
    callProvider: async (link, call) =>
      call(connections.get(getCacheKey(link)) ?? openConnection(link)),
    subscription: subscribeToTopic(
      credentialsReplacedTopic,
      ({ cacheKey }) => void connections.delete(cacheKey),
    ),
    closeConnections: () => connections.clear(),
  };
}
