import { AppError } from '../app-error';
import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import type { Logger } from '../logger';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '../rate-limits/rate-limits';
import type { Mail, Mailer } from './mailer';

interface MailContext {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

/** Counts `mail` against `limit`, unless the mail server does not accept it. */
export async function sendRateLimitedMail(
  { database, clock, mailer, logger }: MailContext,
  limit: RateLimit,
  mail: Mail,
): Promise<void> {
  const now = clock.now();
  await enforceRateLimit(database, limit, now);
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    logger.error({ error }, 'mail delivery failed');
    await refundRateLimit(database, limit, now);
    throw new AppError('mail_unavailable', 'the mail server did not accept the message');
  }
}
