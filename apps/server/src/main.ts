import { createConfiguredAiClient } from './infrastructure/ai/openai-client';
import { createDiskFileStore } from './infrastructure/file-store/file-store';
import { createPublishedIdentityKeys } from './infrastructure/identity-keys';
import { systemClock } from './infrastructure/clock';
import { createEndpointPolicy } from './infrastructure/http/endpoint-policy';
import { parseConfig } from './infrastructure/config/config';
import { createLogger } from './infrastructure/logger';
import { createSmtpMailer } from './infrastructure/mail/mailer';
import { runProcess, waitForShutdownSignal } from './infrastructure/process';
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
