import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isLoopbackHost } from '../config/fields';
import type { Logger } from '../logger';
import { waitWithTimeout } from '../timeout';

const CONNECTION_TIMEOUT_MS = 10_000;
export const PING_TIMEOUT_MS = 2000;
/** By default, a query would wait two hours for a database host that fails without a TCP reset. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Each job runner keeps one of these connections for LISTEN. */
const POOL_SIZE = 20;
const CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** Requires verified TLS except on this machine. pg lets an `sslmode` in the URL override `ssl`. */
export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  // The host as pg resolves it: a `host` query parameter wins, and a path is a Unix socket.
  const { host } = new pg.Client(databaseUrl);
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  return {
    connectionString: databaseUrl,
    ssl: !isLocal,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/** Drizzle's own `transaction` on a pool never releases a connection whose BEGIN has failed. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(operation, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ ...createConnectionOptions(databaseUrl), max: POOL_SIZE });
  // An `error` event without a listener would end the process when PostgreSQL drops a connection.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  const database = drizzle({ client: pool, casing: CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}

export function isDatabaseResponding(database: Database): Promise<boolean> {
  return waitWithTimeout(database.execute('SELECT 1'), PING_TIMEOUT_MS).catch(() => false);
}
