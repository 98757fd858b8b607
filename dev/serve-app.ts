import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer, type ServerOptions } from 'node:https';
import { getRequestListener } from '@hono/node-server';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';

export interface LoopbackServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves a Hono app on loopback, over TLS when given a `certificate`. Port 0 lets the system choose. */
export async function serveApp(
  app: { fetch: (request: Request) => Response | Promise<Response> },
  port = 0,
  certificate?: Pick<ServerOptions, 'cert' | 'key'>,
): Promise<LoopbackServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server: Server = certificate ? createTlsServer(certificate) : createServer();
  server.on('request', (request, response) => void handleRequest(request, response));
  return {
    url: `${certificate ? 'https' : 'http'}://127.0.0.1:${await listenOnPort(server, port, '127.0.0.1')}`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
