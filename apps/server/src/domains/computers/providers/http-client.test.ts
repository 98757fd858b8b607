import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createFrozenClock } from '../../../../../../test/fakes/test-clock';
import { startTlsServer } from '../../../../../../test/fakes/tls-server';
import {
  createProviderHttpClient,
  PROVIDER_RESPONSE_MAX_BYTES,
  PROVIDER_TIMEOUT_MS,
} from './http-client';

/** Starts a loopback server, and a client that is allowed to reach it and has it pinned. */
async function setUpClient({
  handleRequest = (_request, response) => response.end('{}'),
  hostname = 'provider.test',
  ...connectionOptions
} = {}) {
  const server = await startTlsServer(handleRequest);
  const policy = {
    allowedCidrs: ['127.0.0.1/32'],
    resolveHost: async () => ['127.0.0.1'],
  };
  const clock = createFrozenClock();
  const client = createProviderHttpClient(
    { endpointPolicy: policy, clock },
    {
      endpoint: `https://${hostname}:${server.port}`,
      pinnedFingerprint: server.fingerprint,
      timeoutMs: PROVIDER_TIMEOUT_MS,
      ...connectionOptions,
    },
  );
  onTestFinished(client.close);
  const sendRequest = options =>
    client.sendRequest({ method: 'POST', path: '/', headers: {}, ...options }, z.object({}));
  return { server, policy, clock, sendRequest };
}

describe('addresses', () => {
  it('connects to the address that the resolver returned', async () => {
    const { sendRequest } = await setUpClient();

    await expect(sendRequest()).resolves.toEqual({});
  });

  it.each(['provider.test', '127.0.0.1', '[::ffff:127.0.0.1]'])(
    'does not connect to %s when loopback is not allowed',
    async hostname => {
      const { server, policy, sendRequest } = await setUpClient({ hostname });
      policy.allowedCidrs = [];

      await expect(sendRequest()).rejects.toMatchObject({ reason: 'address_not_allowed' });
      expect(server.traffic.connectionCount).toBe(0);
    },
  );

  it('checks the address again for each connection', async () => {
    const { policy, sendRequest } = await setUpClient();
    await sendRequest();

    policy.allowedCidrs = [];

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'address_not_allowed' });
  });

  it('reports a failed lookup as unreachable, with a known outcome', async () => {
    const { policy, sendRequest } = await setUpClient();
    policy.resolveHost = () => Promise.reject(new Error('ENOTFOUND'));

    const error = await sendRequest().catch(error => error);

    expect(error.reason).toBe('unreachable');
    expect(error.details.isOutcomeUnknown).toBeFalsy();
  });
});

describe('certificates', () => {
  it('sends nothing to an untrusted certificate, and reports its fingerprint', async () => {
    const { server, sendRequest } = await setUpClient({ pinnedFingerprint: null });

    await expect(sendRequest()).rejects.toMatchObject({
      reason: 'certificate_untrusted',
      details: { fingerprint: server.fingerprint },
    });
    expect(server.traffic.requests).toEqual([]);
  });

  it('accepts the pinned certificate on a second connection', async () => {
    const { server, sendRequest } = await setUpClient();

    await sendRequest();
    await sendRequest();

    expect(server.traffic.connectionCount).toBe(2);
  });

  it('sends nothing after the certificate changes', async () => {
    const { server, sendRequest } = await setUpClient();
    await sendRequest();

    const fingerprint = await server.replaceCertificate();

    await expect(sendRequest()).rejects.toMatchObject({ details: { fingerprint } });
    expect(server.traffic.requests).toHaveLength(1);
  });
});

describe('responses', () => {
  it('follows no redirect', async () => {
    const { server, sendRequest } = await setUpClient({
      handleRequest: (_request, response) => response.writeHead(307, { Location: '/other' }).end(),
    });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'response_invalid' });
    expect(server.traffic.requests).toEqual(['POST /']);
  });

  it.each([
    { description: 'is not JSON', body: '<html>' },
    { description: 'exceeds the size limit', body: '{}'.padEnd(PROVIDER_RESPONSE_MAX_BYTES + 1) },
  ])('rejects a body that $description', async ({ body }) => {
    const { sendRequest } = await setUpClient({
      handleRequest: (_request, response) => response.end(body),
    });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'response_invalid' });
  });

  it.each([
    { description: 'never starts', handleRequest: () => {} },
    { description: 'never ends', handleRequest: (_request, response) => response.write('{') },
    { description: 'is a reset', handleRequest: request => request.socket.destroy() },
    {
      description: 'has status 596',
      handleRequest: (_request, response) => response.writeHead(596).end(),
    },
  ])('reports an unknown outcome when the response $description', async ({ handleRequest }) => {
    const { sendRequest } = await setUpClient({ handleRequest });
    // A short `timeoutMs` would also end a slow TLS handshake, whose outcome is known.
    const shortTimeoutSignal = AbortSignal.timeout(300);
    vi.spyOn(AbortSignal, 'timeout').mockImplementation(timeoutMs =>
      timeoutMs === PROVIDER_TIMEOUT_MS ? shortTimeoutSignal : new AbortController().signal,
    );

    await expect(sendRequest()).rejects.toMatchObject({
      reason: 'unreachable',
      details: { isOutcomeUnknown: true },
    });
  });

  it('takes the message from the reason phrase when the body has none', async () => {
    const { sendRequest } = await setUpClient({
      handleRequest: (_request, response) =>
        response.writeHead(500, 'VM 101 already running').end('{"data":null}'),
    });

    await expect(sendRequest()).rejects.toMatchObject({
      details: { providerMessage: 'VM 101 already running' },
    });
  });
});
