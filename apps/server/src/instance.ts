import { randomUUID } from 'node:crypto';
import type { ServerContext, ServerDependencies } from './domains/context';
import type { DomainModule } from './domains/domain-module';
import { ConfigError, formatRootCause } from './infrastructure/config/config';
import { connectDatabase } from './infrastructure/database/connection';
import { checkEncryptionKeys } from './infrastructure/database/encrypted-columns';
import { createKeyring } from './infrastructure/encryption/keyring';
import { checkFileStore } from './infrastructure/file-store/file-store';
import { ConnectionRegistry } from './infrastructure/realtime/connection-registry';
import { migrateDatabase } from './migrate';
import { createModules } from './modules';

export interface Instance {
  context: ServerContext;
  modules: DomainModule[];
}

/** Composes the domains. The database is not connected to until its first query. */
export function createInstance(dependencies: ServerDependencies): Instance {
  const { config, logger } = dependencies;
  const database = connectDatabase(config.DATABASE_URL, logger);
  const keyring = createKeyring(config.ENCRYPTION_KEYS);
  const context = {
    ...dependencies,
    database,
    keyring,
    instanceId: randomUUID(),
    connections: new ConnectionRegistry(),
  };
  return { context, modules: createModules(context) };
}

export function checkInstanceKeys({ context, modules }: Instance): Promise<void> {
  const columns = modules.flatMap(module => module.encryptedColumns ?? []);
  return checkEncryptionKeys(context.database, context.keyring, columns);
}

/**
 * Migrates the database and composes the domains, without serving or running jobs. Rejects with a
 * `ConfigError`, before any migration, when the database, the keys or the file store are unusable.
 */
export async function openInstance(dependencies: ServerDependencies): Promise<Instance> {
  const instance = createInstance(dependencies);
  const { database, logger, fileStore } = instance.context;
  await checkFileStore(fileStore);
  await database.execute('SELECT 1').catch((error: unknown) => {
    throw new ConfigError(`Cannot connect to DATABASE_URL: ${formatRootCause(error)}`);
  });
  await checkInstanceKeys(instance);
  await migrateDatabase(database, logger);
  return instance;
}
