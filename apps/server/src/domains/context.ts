import type { AiClient } from '../infrastructure/ai/ai-client';
import type { AppleClient } from '../infrastructure/apple-client';
import type { FileStore } from '../infrastructure/file-store/file-store';
import type { IdentityKeys } from '../infrastructure/identity-keys';
import type { Clock } from '../infrastructure/clock';
import type { EndpointPolicy } from '../infrastructure/http/endpoint-policy';
import type { Config } from '../infrastructure/config/config';
import type { Database } from '../infrastructure/database/connection';
import type { Keyring } from '../infrastructure/encryption/keyring';
import type { Logger } from '../infrastructure/logger';
import type { Mailer } from '../infrastructure/mail/mailer';
import type { ConnectionRegistry } from '../infrastructure/realtime/connection-registry';

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  identityKeys: IdentityKeys;
  /** Null when no Sign in with Apple key is configured. */
  appleClient: AppleClient | null;
  endpointPolicy: EndpointPolicy;
  fileStore: FileStore;
  /** Null when no model is configured. */
  aiClient: AiClient | null;
}

/** The first parameter of service functions. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  keyring: Keyring;
  instanceId: string;
  /** The sockets of this server instance. */
  connections: ConnectionRegistry;
}
