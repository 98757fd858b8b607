import { hash } from 'node:crypto';
import { parseConfig, type Config } from '@wardroom/server/infrastructure/config/config';

export const DEV_APPLE_CLIENT_ID = 'app.wardroom';
export const DEV_TOKEN_SECRET = hash('sha256', 'wardroom dev token secret', 'base64');

export interface DevConfigOptions {
  port: number;
  databaseUrl: string;
  fileDirectory: string;
  /** Variables that replace the defaults, such as `AI_BASE_URL`. */
  environment: Record<string, string | undefined>;
}

export function createDevConfig({
  port,
  databaseUrl,
  fileDirectory,
  environment,
}: DevConfigOptions): Config {
  const config = parseConfig({
    // Constant secrets keep the dev database readable from one run to the next.
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    ENCRYPTION_KEYS: `1:${hash('sha256', 'wardroom dev encryption key', 'base64')}`,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Wardroom <no-reply@example.com>',
    OPERATOR_EMAIL: 'operator@example.com',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    TERMS_URL: 'https://example.com/terms',
    SUPPORT_URL: 'mailto:support@example.com',
    SIGN_IN_CODES_PER_IP_PER_HOUR: '10000',
    LOG_LEVEL: 'warn',
    ...environment,
    PORT: String(port),
    PUBLIC_URL: 'https://localhost',
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    APPLE_CLIENT_ID: DEV_APPLE_CLIENT_ID,
  });
  // parseConfig accepts only HTTPS, and the dev server has no certificate.
  return { ...config, PUBLIC_URL: `http://localhost:${port}` };
}
