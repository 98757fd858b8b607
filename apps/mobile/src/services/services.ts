import type { Database } from '@nozbe/watermelondb';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createRequestSender } from '../api/http';
import { createQueryClient } from '../api/query-client';
import { SocketClient } from '../api/socket-client';
import { TokenManager } from '../api/token-manager';
import { createRevocationQueue } from './revocation-queue';
import { createServerClock, type ServerClock } from './server-clock';
import { createSession, type Session } from './session';
import { openDatabase } from '../database/database';
import type { Capabilities } from '../native/capabilities';
import { createPendingLink, type PendingLink } from './pending-link';
import { createDeviceStorage, type DeviceStorage } from './device-storage';

/** The objects that live as long as the app's process. */
export interface Services {
  serverUrl: string;
  capabilities: Capabilities;
  database: Database;
  deviceStorage: DeviceStorage;
  queryClient: QueryClient;
  api: ApiClient;
  socket: SocketClient;
  serverClock: ServerClock;
  session: Session;
  pendingLink: PendingLink;
}

export function createServices(serverUrl: string, capabilities: Capabilities): Services {
  const database = openDatabase(capabilities.createDatabaseAdapter);
  const deviceStorage = createDeviceStorage(database);
  const queryClient = createQueryClient(capabilities);
  const sendRequest = createRequestSender(serverUrl, capabilities.network.httpAdapter);
  const tokens = new TokenManager(capabilities.keychain, sendRequest);
  const api = createApiClient(sendRequest, tokens);
  const socket = new SocketClient(serverUrl, tokens, capabilities);
  const revocations = createRevocationQueue(capabilities, deviceStorage, sendRequest);
  const session = createSession({
    capabilities,
    database,
    deviceStorage,
    queryClient,
    revocations,
    tokens,
  });
  const pendingLink = createPendingLink(capabilities, deviceStorage);

  // A process that the system starts in the background opens no socket.
  function updateSocket(): void {
    if (session.state.getValue().status !== 'signedIn') socket.stop();
    else if (capabilities.isForeground.getValue()) socket.start();
  }

  session.state.subscribe(updateSocket);
  capabilities.isForeground.subscribe(updateSocket);
  return {
    serverUrl,
    capabilities,
    database,
    deviceStorage,
    queryClient,
    api,
    socket,
    serverClock: createServerClock(capabilities.clock),
    session,
    pendingLink,
  };
}
