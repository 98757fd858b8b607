import { AppError } from '../app-error';
import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import type { Logger } from '../logger';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '../rate-limits/rate-limits';
import { waitWithTimeout } from '../timeout';
import { isRejectedAddressError, SMTP_CONNECT_TIMEOUT_MS, type Mail, type Mailer } from './mailer';

/** Longer than an unreachable mail server takes to fail, and shorter than the app's timeout. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = SMTP_CONNECT_TIMEOUT_MS + 2000;

interface MailContext {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

/**
 * Counts `mail` against `limit`, unless the mail server does not accept it. A delivery that is slow
 * counts as accepted and continues, so that the code or link in it works when it arrives.
 */
export async function sendRateLimitedMail(
  { database, clock, mailer, logger }: MailContext,
  limit: RateLimit,
  mail: Mail,
): Promise<void> {
  const now = clock.now();
  await enforceRateLimit(database, limit, now);
  const delivery = mailer.sendMail(mail);
  delivery.catch((error: unknown) => logger.error({ error }, 'mail delivery failed'));
  try {
    await waitWithTimeout(delivery, ACKNOWLEDGEMENT_TIMEOUT_MS);
  } catch (error) {
    await refundRateLimit(database, limit, now);
    if (isRejectedAddressError(error))
      throw new AppError('mail_rejected', 'the mail server rejected the recipient address');
    throw new AppError('mail_unavailable', 'the mail server did not accept the message');
  }
}
