import { randomBytes } from 'node:crypto';

/** A valid set of the server's required variables, with new secrets. */
export function createTestEnvironment() {
  return {
    PORT: '0',
    PUBLIC_URL: 'https://wardroom.example',
    DATABASE_URL: 'postgres://localhost/unused',
    TOKEN_SECRET: randomBytes(32).toString('base64'),
    ENCRYPTION_KEYS: `1:${randomBytes(32).toString('base64')}`,
    FILE_DIRECTORY: 'unused',
    SMTP_URL: 'smtp://localhost/unused',
    MAIL_FROM: 'Wardroom <no-reply@wardroom.example>',
    OPERATOR_EMAIL: 'operator@wardroom.example',
    REQUESTS_PER_USER_PER_SECOND: '10000',
    SOCKET_EVENTS_PER_SECOND: '10000',
    SIGN_IN_CODES_PER_IP_PER_HOUR: '10000',
    LOG_LEVEL: 'error',
  };
}
