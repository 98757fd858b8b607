import type { ConnectionOptions } from './connector';
import type { EndpointPolicy } from '../../../infrastructure/http/endpoint-policy';
import { createProviderHttpClient, PROVIDER_TIMEOUT_MS } from './http-client';
import type { ComputerProvider } from './provider';
import { createProxmoxAdapter, isProxmoxToken } from './proxmox/adapter';
import { createWardroomAdapter } from './wardroom-adapter';

export interface ProviderCredentials extends Omit<ConnectionOptions, 'timeoutMs'> {
  token: string;
}

export interface ProviderConnection extends ComputerProvider {
  close(): Promise<void>;
}

/** The token's form selects the adapter. Sockets are opened on demand. */
export function createProviderConnection(
  policy: EndpointPolicy,
  { endpoint, pinnedFingerprint, token }: ProviderCredentials,
): ProviderConnection {
  const client = createProviderHttpClient(policy, {
    endpoint,
    pinnedFingerprint,
    timeoutMs: PROVIDER_TIMEOUT_MS,
  });
  const createAdapter = isProxmoxToken(token) ? createProxmoxAdapter : createWardroomAdapter;
  return { ...createAdapter(client, token), close: () => client.close() };
}
