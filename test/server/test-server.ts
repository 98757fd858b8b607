import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskFileStore } from '@wardroom/server/attachments/file-store';
import { parseConfig } from '@wardroom/server/config/config';
import { createLogger } from '@wardroom/server/logger';
import { startServer } from '@wardroom/server/server';
import { afterAll, inject, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createSignedInUser, getServerUrl } from '../../dev/signed-in-user';
import { createIdentityIssuer } from '../../dev/stand-ins/identity-issuer';
import { Mailbox } from '../../dev/stand-ins/mailbox';
import { createTestClock } from '../fakes/test-clock';
import { createTestEnvironment } from './test-config';
import { connectTestSocket } from './test-socket';

/** Allows no endpoint and makes no DNS query, until a test adds its own loopback server. */
function createClosedEndpointPolicy() {
  return { allowedCidrs: [], trustedOrigins: [], resolveHost: async () => [] };
}

/**
 * Starts a server on a new database, and removes both after the file's tests. Await it at the top
 * level of a test file. `overrides` replaces dependencies, and `overrides.config` single settings.
 */
export async function setUpTestServer(overrides = {}) {
  const databaseName = `wardroom_test_${randomBytes(6).toString('hex')}`;
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'wardroom-files-'));
  const identityIssuer = createIdentityIssuer();
  const dependencies = {
    clock: createTestClock(),
    logger: createLogger('error'),
    mailer: new Mailbox(),
    identityKeys: identityIssuer.identityKeys,
    endpointPolicy: createClosedEndpointPolicy(),
    fileStore: await createDiskFileStore(fileDirectory),
    aiClient: null,
    ...overrides,
    config: {
      ...parseConfig(createTestEnvironment()),
      DATABASE_URL: await ensureDatabase(databaseName, inject('templateName')),
      FILE_DIRECTORY: fileDirectory,
      ...overrides.config,
    },
  };

  let server = await startServer(dependencies);
  const url = getServerUrl(server);
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(fileDirectory, { recursive: true });
  });

  return {
    url,
    fileDirectory,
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
    async startInstance() {
      const instance = await startServer(dependencies);
      onTestFinished(() => instance.stop());
      return { url: getServerUrl(instance), context: instance.context };
    },
  };
}
