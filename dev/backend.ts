import { createDiskFileStore } from '@wardroom/server/infrastructure/file-store/file-store';
import { createConfiguredAiClient } from '@wardroom/server/infrastructure/ai/openai-client';
import { systemClock } from '@wardroom/server/infrastructure/clock';
import {
  createEndpointPolicy,
  type EndpointPolicy,
} from '@wardroom/server/infrastructure/http/endpoint-policy';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { startServer } from '@wardroom/server/server';
import { createControlApp } from './control-app';
import { createDevConfig, type DevConfigOptions } from './dev-config';
import { startFakeProvider } from './fake-provider/server';
import { seedDatabase } from './seed/seed';
import { serveApp } from './serve-app';
import { getServerUrl } from './signed-in-user';
import { createIdentityIssuer } from './stand-ins/identity-issuer';
import type { Mailbox } from './stand-ins/mailbox';
import { startStandInModel } from './stand-ins/model-server';

export interface DevBackendOptions extends DevConfigOptions {
  providerPort: number;
  mailbox: Mailbox;
  /** Replaces DNS for provider endpoints. */
  resolveHost?: EndpointPolicy['resolveHost'];
}

export interface DevBackend {
  serverUrl: string;
  providerUrl: string;
  controlUrl: string;
  stop(): Promise<void>;
}

/** Starts the seeded server with its stand-ins, the fake provider and the control API. */
export async function startDevBackend({
  providerPort,
  mailbox,
  resolveHost,
  ...configOptions
}: DevBackendOptions): Promise<DevBackend> {
  const config = createDevConfig(configOptions);
  const identityIssuer = createIdentityIssuer();
  const provider = await startFakeProvider({ port: providerPort });
  const model = await startStandInModel();
  // The fake provider listens on loopback.
  const endpointPolicy = createEndpointPolicy([...config.PROVIDER_ALLOWED_CIDRS, '127.0.0.1/32']);
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: mailbox,
    identityKeys: identityIssuer.identityKeys,
    appleClient: null,
    endpointPolicy: { ...endpointPolicy, resolveHost: resolveHost ?? endpointPolicy.resolveHost },
    fileStore: await createDiskFileStore(configOptions.fileDirectory),
    aiClient: createConfiguredAiClient(config) ?? createConfiguredAiClient(model.aiConfig),
  });
  await seedDatabase(server, provider);
  const control = await serveApp(createControlApp({ server, provider, mailbox, identityIssuer }));

  return {
    serverUrl: getServerUrl(server),
    providerUrl: provider.url,
    controlUrl: control.url,
    async stop() {
      await control.stop();
      await server.stop();
      await provider.stop();
      await model.stop();
    },
  };
}
