import { createDiskFileStore } from '@wardroom/server/infrastructure/file-store/file-store';
import { parseConfig } from '@wardroom/server/infrastructure/config/config';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { startServer } from '@wardroom/server/server';
import { afterAll, inject, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { createSignedInUser, getServerUrl } from '../../dev/signed-in-user';
import { createIdentityIssuer } from '../../dev/stand-ins/identity-issuer';
import { Mailbox } from '../../dev/stand-ins/mailbox';
import { createTestEndpointPolicy } from '../fakes/endpoint-policy';
import { createTestClock } from '../fakes/test-clock';
import { createTemporaryStorage } from './temporary-storage';
import { createTestEnvironment } from './test-config';
import { connectTestSocket } from './test-socket';

/**
 * Starts a server on a new database, and removes both after the file's tests. Await it at the top
 * level of a test file. `overrides` replaces dependencies, and `overrides.config` single settings.
 */
export async function setUpTestServer(overrides = {}, existingStorage) {
  const { databaseUrl, directory, deleteStorage } =
    existingStorage ?? (await createTemporaryStorage(inject('templateName')));
  const identityIssuer = createIdentityIssuer();
  const dependencies = {
    clock: createTestClock(),
    logger: createLogger('error'),
    mailer: new Mailbox(),
    identityKeys: identityIssuer.identityKeys,
    appleClient: null,
    endpointPolicy: createTestEndpointPolicy(),
    fileStore: await createDiskFileStore(directory),
    aiClient: null,
    ...overrides,
    config: {
      ...parseConfig(createTestEnvironment()),
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: directory,
      ...overrides.config,
    },
  };

  let server = await startServer(dependencies);
  const url = getServerUrl(server);
  afterAll(async () => {
    await server.stop();
    await deleteStorage();
  });

  return {
    url,
    fileDirectory: directory,
    identityIssuer,
    clock: dependencies.clock,
    mailbox: dependencies.mailer,
    anonymous: createApiClient(url),
    get context() {
      return server.context;
    },
    get database() {
      return server.context.database;
    },
    get modules() {
      return server.modules;
    },
    async createUser(fields) {
      const user = await createSignedInUser(server, fields);
      const connectSocket = async (instanceUrl = url) =>
        connectTestSocket(instanceUrl, await user.getAccessToken());
      return { ...user, connectSocket };
    },
    /** Stops the server and starts it on the same port and database. */
    async restartServer(configOverrides = {}) {
      await server.stop();
      const config = { ...dependencies.config, PORT: server.port, ...configOverrides };
      server = await startServer({ ...dependencies, config });
    },
    /** Starts another instance on the same database, until the current test ends. */
    async startInstance(instanceOverrides = {}) {
      const instance = await startServer({ ...dependencies, ...instanceOverrides });
      onTestFinished(() => instance.stop());
      return { url: getServerUrl(instance), context: instance.context };
    },
  };
}
