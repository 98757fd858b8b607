import { randomInt } from 'node:crypto';
import { systemClock, type Clock } from '@wardroom/server/infrastructure/clock';
import { serveApp, type LoopbackServer } from '../serve-app';
import { createAccount, type FakeAccount } from './account';
import { DEFAULT_FLEET, type ComputerDefinition } from './fleet';
import { createProtocolApp } from './protocol-app';

export const FAKE_PROVIDER_TOKEN = 'dev-northlight';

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
  getAccount: (token: string) => FakeAccount;
  setOutage: (token: string, isDown: boolean) => void;
  hasOutage: (token: string) => boolean;
}

/**
 * Each token that starts with `dev-` is a separate account, created in memory on first use. It has
 * its own copy of `fleet`, or no computers if the token starts with `dev-empty`.
 */
export async function startFakeProvider({
  port,
  clock = systemClock,
  fleet = DEFAULT_FLEET,
  getTransitionMs = () => randomInt(2500, 3500),
  interceptRequest = (_request, handleRequest) => handleRequest(),
}: FakeProviderOptions = {}): Promise<FakeProvider> {
  const accountsByToken = new Map<string, FakeAccount>();

  function getAccount(token: string): FakeAccount {
    const account =
      accountsByToken.get(token) ??
      createAccount(token.startsWith('dev-empty') ? [] : fleet, clock.now().getTime());
    accountsByToken.set(token, account);
    return account;
  }

  const app = createProtocolApp({
    clock,
    getTransitionMs,
    findAccount: token => (token.startsWith('dev-') ? getAccount(token) : undefined),
  });
  const server = await serveApp(
    { fetch: request => interceptRequest(request, async () => app.fetch(request)) },
    port,
  );
  return {
    ...server,
    getAccount,
    setOutage(token, isDown) {
      getAccount(token).isDown = isDown;
    },
    hasOutage: token => getAccount(token).isDown,
  };
}
