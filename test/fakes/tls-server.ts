import { createServer } from 'node:https';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import { onTestFinished } from 'vitest';
import { createCertificate } from '../../dev/certificate';

/** Serves HTTPS on loopback with a self-signed certificate, until the current test ends. */
export async function startTlsServer(handleRequest) {
  const { fingerprint, ...secureContext } = await createCertificate();
  const traffic = { connectionCount: 0, requests: [] };
  const server = createServer(secureContext, (request, response) => {
    traffic.requests.push(`${request.method} ${request.url}`);
    // Every request then makes a new handshake, and sees the current certificate.
    response.setHeader('Connection', 'close');
    handleRequest(request, response);
  });
  server.on('connection', () => traffic.connectionCount++);
  const port = await listenOnPort(server, 0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    url: `https://127.0.0.1:${port}`,
    port,
    fingerprint,
    traffic,
    /** Resolves to the new certificate's fingerprint. */
    async replaceCertificate() {
      const { fingerprint, ...secureContext } = await createCertificate();
      server.setSecureContext(secureContext);
      return fingerprint;
    },
  };
}
