import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { EC2_METRICS_INTERVAL_MS, type ProviderKind } from '@wardroom/contracts/computers';
import type { Clock } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import { createDigitalOceanAdapter, DIGITALOCEAN_PAGE_SIZE } from './digitalocean/adapter';
import { createEc2Adapter, EC2_PAGE_SIZE } from './ec2/adapter';
import { createHetznerAdapter, HETZNER_PAGE_SIZE } from './hetzner/adapter';
import {
  createProviderHttpClient,
  PROVIDER_TIMEOUT_MS,
  type ProviderHttpClient,
} from './http-client';
import type { ComputerProvider, ProviderCredentials } from './provider';
import { createProxmoxAdapter } from './proxmox/adapter';
import { createWardroomAdapter } from './wardroom/adapter';

/** The shortest intervals that keep a link within half of its provider's rate limit. */
export interface PollingIntervals {
  listingMs: number;
  /** Between two `getMetrics` calls for one computer. Null when the listing has the metrics. */
  metricsMs: number | null;
  /** Between two action checks of one link. Null when the provider has no rate limit. */
  actionCheckMs: number | null;
}

interface ProviderAdapter {
  createProvider: (
    client: ProviderHttpClient,
    credentials: ProviderCredentials,
    clock: Clock,
  ) => ComputerProvider;
  /** False when nothing that the provider reports shows that a restart took place. */
  canProveRestart: boolean;
  getPollingIntervals: (computerCount: number) => PollingIntervals;
}

/** 720 requests an hour. */
const LISTING_PAGE_INTERVAL_MS = 5 * SECOND_MS;
/** 800 `getMetrics` calls an hour. */
const METRICS_CALL_INTERVAL_MS = 4.5 * SECOND_MS;

const UNTHROTTLED_INTERVALS = {
  listingMs: LISTING_PAGE_INTERVAL_MS,
  metricsMs: null,
  actionCheckMs: null,
};

function countPages(computerCount: number, pageSize: number): number {
  return Math.max(1, Math.ceil(computerCount / pageSize));
}

export const PROVIDER_ADAPTERS: Record<ProviderKind, ProviderAdapter> = {
  // About 20 requests a second. Metric reads are billed.
  ec2: {
    createProvider: createEc2Adapter,
    canProveRestart: false,
    getPollingIntervals: computerCount => ({
      listingMs: countPages(computerCount, EC2_PAGE_SIZE) * LISTING_PAGE_INTERVAL_MS,
      metricsMs: EC2_METRICS_INTERVAL_MS,
      actionCheckMs: SECOND_MS,
    }),
  },
  // 5,000 requests an hour. GPU Droplets take a page of their own, and `getMetrics` two requests.
  digitalocean: {
    createProvider: createDigitalOceanAdapter,
    canProveRestart: false,
    getPollingIntervals: computerCount => ({
      listingMs: (countPages(computerCount, DIGITALOCEAN_PAGE_SIZE) + 1) * LISTING_PAGE_INTERVAL_MS,
      metricsMs: Math.max(2 * MINUTE_MS, computerCount * METRICS_CALL_INTERVAL_MS),
      actionCheckMs: 5 * SECOND_MS,
    }),
  },
  // 3,600 requests an hour.
  hetzner: {
    createProvider: createHetznerAdapter,
    canProveRestart: false,
    getPollingIntervals: computerCount => ({
      listingMs: countPages(computerCount, HETZNER_PAGE_SIZE) * LISTING_PAGE_INTERVAL_MS,
      metricsMs: Math.max(MINUTE_MS, computerCount * METRICS_CALL_INTERVAL_MS),
      actionCheckMs: 5 * SECOND_MS,
    }),
  },
  proxmox: {
    createProvider: createProxmoxAdapter,
    canProveRestart: true,
    getPollingIntervals: () => UNTHROTTLED_INTERVALS,
  },
  wardroom: {
    createProvider: createWardroomAdapter,
    canProveRestart: true,
    getPollingIntervals: () => UNTHROTTLED_INTERVALS,
  },
};

export interface ProviderConnection extends ComputerProvider {
  close(): Promise<void>;
}

/** Sockets are opened on demand. */
export function createProviderConnection(
  context: Pick<ServerContext, 'endpointPolicy' | 'clock'>,
  credentials: ProviderCredentials,
): ProviderConnection {
  const { kind, endpoint, pinnedFingerprint } = credentials;
  const client = createProviderHttpClient(context, {
    endpoint,
    pinnedFingerprint,
    timeoutMs: PROVIDER_TIMEOUT_MS,
  });
  const provider = PROVIDER_ADAPTERS[kind].createProvider(client, credentials, context.clock);
  return { ...provider, close: () => client.close() };
}
