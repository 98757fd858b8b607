import type { Clock } from '../clock';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import type { Logger } from '../logger';

/** The identity that an access token authenticates. */
export interface Caller {
  userId: string;
  authSessionId: string;
  expiresAtMs: number;
}

/** Both functions reject with `unauthenticated`. */
export interface Authenticator {
  /** Checks the signature and the expiry, without a query. */
  verifyAccessToken(accessToken: string): Promise<Caller>;
  requireActiveAuthSession(caller: Caller): Promise<void>;
}

/** What the HTTP app and the socket server need before a request reaches a domain. */
export interface TransportContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  authenticator: Authenticator;
}
