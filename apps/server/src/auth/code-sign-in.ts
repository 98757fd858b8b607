import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type CodeSignInRequest,
  type SignInResult,
} from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { ensureUser } from '../account/profile';
import { AppError } from '../app-error';
import type { Config } from '../config/config';
import type { ServerContext } from '../context';
import { computeKeyedHash } from '../encryption/tokens';
import { renderMail } from '../mail/layout';
import type { Mail } from '../mail/mailer';
import { enforceRateLimit, refundRateLimit } from '../rate-limits/rate-limits';
import { consumeCode, requireUnlockedEmail, storeCode, type HashedCode } from './challenges';
import { createAuthSession } from './sessions';
import { getClientAttemptLimit, getClientSendLimit, getEmailSendLimit } from './sign-in-limits';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode({ TOKEN_SECRET }: Config, email: string, code: string): HashedCode {
  return {
    emailHash: computeKeyedHash(TOKEN_SECRET, 'sign-in-email', email),
    codeHash: computeKeyedHash(TOKEN_SECRET, 'sign-in-code', `${email}\n${code}`),
  };
}

function renderCodeMail(email: string, code: string): Promise<Mail> {
  const lifetimeMinutes = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;
  return renderMail({
    to: email,
    subject: `${code} is your Wardroom code`,
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code in Wardroom. It works once, for the next ${lifetimeMinutes} minutes.`,
    ],
    code,
    footnote:
      'Don’t share this code with anyone. If you didn’t ask for it, you can ignore this e-mail.',
  });
}

/** Never reads the `users` table, so the answer is the same for an address without an account. */
export async function sendSignInCode(
  { config, clock, database, logger, mailer }: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const now = clock.now();
  const code = generateCode();
  const hashedCode = hashCode(config, email, code);
  const emailLimit = getEmailSendLimit(hashedCode.emailHash);
  await enforceRateLimit(database, getClientSendLimit(config, clientAddress), now);
  await requireUnlockedEmail(database, hashedCode.emailHash, now);
  await enforceRateLimit(database, emailLimit, now);

  try {
    await mailer.sendMail(await renderCodeMail(email, code));
  } catch (error) {
    logger.error({ error }, 'sign-in mail failed');
    await refundRateLimit(database, emailLimit, now);
    throw new AppError('mail_unavailable', 'the mail server did not accept the message');
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeCode(database, hashedCode, now);
}

export async function signInWithCode(
  context: ServerContext,
  { email, code, device }: CodeSignInRequest,
  clientAddress: string,
): Promise<SignInResult> {
  const { config, clock, database } = context;
  const now = clock.now();
  await enforceRateLimit(database, getClientAttemptLimit(config, clientAddress), now);
  await consumeCode(database, hashCode(config, email, code), now);
  return createAuthSession(context, await ensureUser(database, email, now), device);
}
