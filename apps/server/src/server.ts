import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createAuthenticator } from './domains/auth/access-tokens';
import type { ServerDependencies } from './domains/context';
import type { DomainModule } from './domains/domain-module';
import { createApp } from './infrastructure/http/create-app';
import { listenOnPort } from './infrastructure/http/listen';
import type { TransportContext } from './infrastructure/http/transport-context';
import { createBroadcastSubscriptions } from './infrastructure/realtime/broadcast';
import { createDataVersionReader } from './infrastructure/realtime/data-versions';
import { createSocketRouteStore } from './infrastructure/realtime/socket-routes';
import { attachSocketServer, type SocketServer } from './infrastructure/realtime/socket-server';
import { startTopicListener } from './infrastructure/realtime/topic-listener';
import { openInstance, type Instance } from './instance';

const HEADERS_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 90_000;
export const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

export interface RunningServer extends Instance {
  port: number;
  /** Lets requests and jobs in flight finish, then releases every resource. */
  stop(): Promise<void>;
}

function createHttpServer(context: TransportContext, modules: DomainModule[]): Server {
  const app = createApp(
    context,
    modules.flatMap(module => module.routes ?? []),
  );
  const handleRequest = getRequestListener(app.fetch);
  // A total request timeout would end a slow upload, so only idle connections time out.
  const options = {
    requestTimeout: 0,
    headersTimeout: HEADERS_TIMEOUT_MS,
    keepAliveTimeout: IDLE_TIMEOUT_MS,
  };
  return createServer(
    options,
    (request, response) => void handleRequest(request, response),
  ).setTimeout(IDLE_TIMEOUT_MS);
}

async function drainConnections(httpServer: Server, socketServer: SocketServer): Promise<void> {
  const closed = once(httpServer.close(), 'close');
  socketServer.closeSockets();
  // A keep-alive connection becomes idle when its request in flight ends.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => {
    httpServer.closeAllConnections();
    socketServer.terminateSockets();
  }, SHUTDOWN_GRACE_PERIOD_MS);
  await closed;
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Migrates the database, then serves HTTP and WebSockets on one port and runs the jobs. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { context, modules } = await openInstance(dependencies);
  const { config, logger, database, connections, instanceId } = context;

  const transportContext = { ...context, authenticator: createAuthenticator(context) };
  const httpServer = createHttpServer(transportContext, modules);
  const socketServer = attachSocketServer(
    httpServer,
    {
      ...transportContext,
      routeStore: createSocketRouteStore(database, instanceId),
      readDataVersion: createDataVersionReader(database),
    },
    modules.flatMap(module => module.eventHandlers ?? []),
  );
  const topicListener = await startTopicListener({
    databaseUrl: config.DATABASE_URL,
    instanceId,
    logger,
    subscriptions: [
      ...createBroadcastSubscriptions(connections),
      ...modules.flatMap(module => module.subscriptions ?? []),
    ],
    onNotificationsLost: socketServer.closeSockets,
  });
  const workers = await Promise.all(modules.flatMap(module => module.startWorker?.() ?? []));
  const port = await listenOnPort(httpServer, config.PORT, config.HOST);

  return {
    port,
    context,
    modules,
    async stop() {
      await drainConnections(httpServer, socketServer);
      await Promise.all(workers.map(worker => worker.stop()));
      await topicListener.stop();
      await database.$client.end();
    },
  };
}
