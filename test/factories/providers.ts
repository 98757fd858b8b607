import { HOUR_MS } from '@wardroom/contracts/common';
import { createProviderConnection } from '@wardroom/server/domains/computers/providers/adapters';
import { onTestFinished } from 'vitest';
import { DEFAULT_FLEET } from '../../dev/fake-provider/fleet';
import { createTestEndpointPolicy } from '../fakes/endpoint-policy';
import { createFrozenClock, TEST_START_TIME_MS } from '../fakes/test-clock';
import { startTestProvider } from '../fakes/test-provider';

export const LAST_HOUR = { startMs: TEST_START_TIME_MS - HOUR_MS, endMs: TEST_START_TIME_MS };

/** Running computers with 16 vCPUs and 64 GB, named `render-01`, `render-02` and so on. */
export function createFleet(computerCount, fields = {}) {
  const template = DEFAULT_FLEET.find(definition => definition.name === 'render-01');
  return Array.from({ length: computerCount }, (_, index) => ({
    ...template,
    name: `render-${String(index + 1).padStart(2, '0')}`,
    ...fields,
  }));
}

/** The adapter for a link's request body. It can reach only loopback. */
export function createAdapter(linkInput, clock = createFrozenClock()) {
  const endpointPolicy = createTestEndpointPolicy({ allowedCidrs: ['127.0.0.1/32'] });
  const adapter = createProviderConnection(
    { endpointPolicy, clock },
    { token: linkInput.secretAccessKey, ...linkInput, pinnedFingerprint: linkInput.fingerprint },
  );
  onTestFinished(adapter.close);
  const getComputer = async name =>
    (await adapter.listComputers()).computers.find(computer => computer.name === name);
  return { adapter, getComputer };
}

/** Starts the fake provider, and connects the adapter of `kind` to it. */
export async function setUpAdapter(kind, providerOptions = {}) {
  const clock = createFrozenClock();
  const provider = await startTestProvider({ clock }, { kind, ...providerOptions });
  return { ...createAdapter(provider.credentials, clock), provider, clock };
}

/** An override that lets `changeBody` modify the fake provider's JSON response. */
export function createJsonOverride(changeBody) {
  return async handleRequest => {
    const body = await (await handleRequest()).json();
    changeBody(body);
    return Response.json(body);
  };
}
