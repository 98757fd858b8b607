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
import { trackNotifications } from './notifications';
import { createTemporaryStorage } from './temporary-storage';
import { createTestEnvironment } from './test-config';
import { openTestSocket } from './test-socket';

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

  const notificationsByUrl = new Map();

  async function startTrackedServer(instanceOverrides) {
    const instance = await startServer({ ...dependencies, ...instanceOverrides });
    notificationsByUrl.set(getServerUrl(instance), trackNotifications(instance));
    return instance;
  }

  let server = await startTrackedServer();
  const url = getServerUrl(server);
  afterAll(async () => {
    await server.stop();
    await deleteStorage();
  });

  /** The socket receives no event that was published before this call. */
  async function connectSocket(accessToken, instanceUrl = url) {
    await notificationsByUrl.get(instanceUrl).waitUntilHandled();
    const socket = await openTestSocket(instanceUrl);
    socket.sendEvent({ type: 'auth', accessToken });
    await socket.waitForEvent('ready');
    return socket;
  }

  return {
    url,
    connectSocket,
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
      return {
        ...user,
        connectSocket: async instanceUrl => connectSocket(await user.getAccessToken(), instanceUrl),
      };
    },
    /** Stops the server and starts it on the same port and database. */
    async restartServer(configOverrides = {}) {
      await server.stop();
      const config = { ...dependencies.config, PORT: server.port, ...configOverrides };
      server = await startTrackedServer({ config });
    },
    /** Starts another instance on the same database, until the current test ends. */
    async startInstance(instanceOverrides) {
      const instance = await startTrackedServer(instanceOverrides);
      onTestFinished(() => instance.stop());
      return { url: getServerUrl(instance), context: instance.context };
    },
  };
}
