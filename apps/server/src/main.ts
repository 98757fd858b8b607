import { createConfiguredAiClient } from './assistant/openai-client';
import { createDiskFileStore } from './attachments/file-store';
import { createPublishedIdentityKeys } from './auth/identity-keys';
import { systemClock } from './clock';
import { createEndpointPolicy } from './computers/providers/endpoint-policy';
import { parseConfig } from './config/config';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { runProcess, waitForShutdownSignal } from './process';
import { startServer } from './server';

await runProcess(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    identityKeys: createPublishedIdentityKeys(),
    endpointPolicy: createEndpointPolicy(config.PROVIDER_ALLOWED_CIDRS),
    fileStore: await createDiskFileStore(config.FILE_DIRECTORY),
    aiClient: createConfiguredAiClient(config),
  });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.HOST, port: server.port }, 'server started');

  await shutdownSignal;
  await server.stop();
  logger.info('server stopped');
});
