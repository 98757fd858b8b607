import type { Clock } from '../clock';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import type { Logger } from '../logger';
import type { Authenticator } from './caller';

/** What the HTTP app and the socket server need before a request reaches a domain. */
export interface TransportContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  authenticator: Authenticator;
}
