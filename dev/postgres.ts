import { ConfigError } from '@wardroom/server/infrastructure/config/config';
import { createConnectionOptions } from '@wardroom/server/infrastructure/database/connection';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wardroom_dev';

/** Returns DATABASE_URL, or the URL of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const configuredUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  // `URL` needs a host after the credentials. With a Unix socket, pg ignores it for `?host=`.
  const href = configuredUrl.replace('@/', '@localhost/');
  if (!URL.canParse(href)) throw new ConfigError('DATABASE_URL must be a postgres:// URL');
  const url = new URL(href);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runMaintenanceQuery(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const url = getDatabaseUrl('postgres');
  const client = new pg.Client(createConnectionOptions(url));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL in the environment or in .env, for example:\n' +
        `  DATABASE_URL=${DEFAULT_DATABASE_URL}`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and resolves to its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
