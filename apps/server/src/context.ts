import type { AiClient } from './assistant/ai-client';
import type { FileStore } from './attachments/file-store';
import type { IdentityKeys } from './auth/identity-keys';
import type { Clock } from './clock';
import type { EndpointPolicy } from './computers/providers/endpoint-policy';
import type { Config } from './config/config';
import type { Database } from './database/connection';
import type { Keyring } from './encryption/keyring';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { ConnectionRegistry } from './realtime/connection-registry';

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  identityKeys: IdentityKeys;
  endpointPolicy: EndpointPolicy;
  fileStore: FileStore;
  /** Null when no model is configured. */
  aiClient: AiClient | null;
}

/** The first parameter of service functions. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  keyring: Keyring;
  /** The sockets of this server instance. */
  connections: ConnectionRegistry;
}
