import { randomInt } from 'node:crypto';
import type { ProviderKind, ProviderLinkInput } from '@wardroom/contracts/computers';
import { systemClock, type Clock } from '@wardroom/server/infrastructure/clock';
import { Hono } from 'hono';
import { createCertificate } from '../certificate';
import { serveApp, type LoopbackServer } from '../serve-app';
import { createLinkInput, FakeAccount } from './account';
import { awsApi } from './apis/aws';
import { digitalOceanApi, digitalOceanOauthApi } from './apis/digitalocean';
import { hetznerApi } from './apis/hetzner';
import { proxmoxApi } from './apis/proxmox';
import { wardroomApi } from './apis/wardroom';
import { DEFAULT_FLEET, SAMPLE_FLEETS, type ComputerDefinition } from './fleet';

const CERTIFICATE_SEED = 'wardroom fake provider';

/** Matches a bearer token, a Proxmox VE token's secret and a signature's access key id. */
const ACCOUNT_NAME_PATTERN = /^(?:Bearer |PVEAPIToken=.+=|AWS4-HMAC-SHA256 Credential=)(dev-[^/]*)/;

const app = new Hono()
  .route('/wardroom/v1', wardroomApi)
  .route('/api2/json', proxmoxApi)
  .route('/v1/oauth', digitalOceanOauthApi)
  .route('/v1', hetznerApi)
  .route('/v2', digitalOceanApi)
  .route('/', awsApi);

interface FakeProviderOptions {
  port?: number;
  clock?: Clock;
  fleet?: ComputerDefinition[];
  /** Returns the duration of one start, stop or restart. */
  getTransitionMs?: () => number;
  /** Lets a test or benchmark observe a request, and delay or replace its response. */
  interceptRequest?: (
    request: Request,
    handleRequest: () => Promise<Response>,
  ) => Promise<Response>;
}

export interface FakeProvider extends LoopbackServer {
  fingerprint: string;
  getAccount: (accountName: string) => FakeAccount;
  listAccounts: () => FakeAccount[];
  getLinkInput: (kind: ProviderKind, accountName: string) => ProviderLinkInput;
}

/**
 * Serves the API of every provider kind over TLS. Each name that starts with `dev-` is a separate
 * account, created in memory on first use. It has its own copy of `fleet`, or no computers if the
 * name starts with `dev-empty`. A name that ends with `-view-only` can change nothing.
 */
export async function startFakeProvider({
  port,
  clock = systemClock,
  fleet = DEFAULT_FLEET,
  getTransitionMs = () => randomInt(2500, 3500),
  interceptRequest = (_request, handleRequest) => handleRequest(),
}: FakeProviderOptions = {}): Promise<FakeProvider> {
  const accountsByName = new Map<string, FakeAccount>();

  function getAccount(name: string): FakeAccount {
    const definitions = name.startsWith('dev-empty') ? [] : (SAMPLE_FLEETS[name] ?? fleet);
    const account =
      accountsByName.get(name) ??
      new FakeAccount(name, definitions, clock.now().getTime(), getTransitionMs);
    accountsByName.set(name, account);
    return account;
  }

  async function handleRequest(request: Request): Promise<Response> {
    const accountName = request.headers.get('Authorization')?.match(ACCOUNT_NAME_PATTERN)?.[1];
    const account = accountName === undefined ? undefined : getAccount(accountName);
    return app.fetch(request, { account, nowMs: clock.now().getTime() });
  }

  const { fingerprint, ...certificate } = await createCertificate(CERTIFICATE_SEED);
  const server = await serveApp(
    { fetch: request => interceptRequest(request, () => handleRequest(request)) },
    port,
    certificate,
  );
  return {
    ...server,
    fingerprint,
    getAccount,
    listAccounts: () => [...accountsByName.values()],
    getLinkInput: (kind, accountName) =>
      createLinkInput({ endpoint: server.url, fingerprint }, kind, accountName),
  };
}
