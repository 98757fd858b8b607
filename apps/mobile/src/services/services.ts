import type { Database } from '@nozbe/watermelondb';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createRequestSender } from '../api/http';
import { createQueryClient } from '../api/query-client';
import { SocketClient } from '../api/socket-client';
import { TokenManager } from '../api/token-manager';
import { createSession, type Session } from '../auth/session';
import { openDatabase } from '../database/database';
import type { Capabilities } from '../native/capabilities';

/** The objects that live as long as the app's process. */
export interface Services {
  serverUrl: string;
  capabilities: Capabilities;
  database: Database;
  queryClient: QueryClient;
  api: ApiClient;
  socket: SocketClient;
  session: Session;
}

export function createServices(serverUrl: string, capabilities: Capabilities): Services {
  const database = openDatabase(capabilities.createDatabaseAdapter);
  const queryClient = createQueryClient(capabilities);
  const sendRequest = createRequestSender(serverUrl, capabilities.network.httpAdapter);
  const tokens = new TokenManager(capabilities.keychain, sendRequest);
  const api = createApiClient(sendRequest, tokens);
  const socket = new SocketClient(serverUrl, tokens, capabilities);
  const session = createSession({ capabilities, database, queryClient, sendRequest, tokens });

  session.state.subscribe(({ status }) => (status === 'signedIn' ? socket.start() : socket.stop()));
  return { serverUrl, capabilities, database, queryClient, api, socket, session };
}
