import type { ServerDependencies } from './domains/context';
import { createConfiguredAiClient } from './infrastructure/ai/openai-client';
import { APPLE_ID_ORIGIN, createAppleClient } from './infrastructure/apple-client';
import { systemClock } from './infrastructure/clock';
import type { Config } from './infrastructure/config/config';
import { createDiskFileStore, type FileStore } from './infrastructure/file-store/file-store';
import { createS3FileStore } from './infrastructure/file-store/s3-file-store';
import { createEndpointPolicy } from './infrastructure/http/endpoint-policy';
import { createPublishedIdentityKeys } from './infrastructure/identity-keys';
import { createLogger } from './infrastructure/logger';
import { createSmtpMailer } from './infrastructure/mail/mailer';

export async function createFileStore(config: Config): Promise<FileStore> {
  if (config.FILE_DIRECTORY) return createDiskFileStore(config.FILE_DIRECTORY);
  return createS3FileStore(config, systemClock);
}

/** The production implementations, for the server and the operator's commands. */
export async function createDependencies(config: Config): Promise<ServerDependencies> {
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    identityKeys: createPublishedIdentityKeys(),
    appleClient: createAppleClient(config, systemClock, APPLE_ID_ORIGIN),
    endpointPolicy: createEndpointPolicy(config.PROVIDER_ALLOWED_CIDRS),
    fileStore: await createFileStore(config),
    aiClient: createConfiguredAiClient(config),
  };
}
