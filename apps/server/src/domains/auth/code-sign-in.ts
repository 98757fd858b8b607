import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type CodeSignInRequest,
  type SignInResult,
} from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { ensureUser } from '../account/profile';
import type { Config } from '../../infrastructure/config/config';
import type { ServerContext } from '../context';
import { computeKeyedHash } from '../../infrastructure/encryption/tokens';
import { renderMail } from '../../infrastructure/mail/layout';
import type { Mail } from '../../infrastructure/mail/mailer';
import { sendRateLimitedMail } from '../../infrastructure/mail/rate-limited-mail';
import { enforceRateLimit } from '../../infrastructure/rate-limits/rate-limits';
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

/** Never reads the `users` table, so the response is the same for an address without an account. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { config, clock, database } = context;
  const now = clock.now();
  const code = generateCode();
  const hashedCode = hashCode(config, email, code);
  // Never refunded, so that it also bounds the requests for addresses that the mail server rejects.
  await enforceRateLimit(database, getClientSendLimit(config, clientAddress), now);
  await requireUnlockedEmail(database, hashedCode.emailHash, now);
  const mail = await renderCodeMail(email, code);
  await sendRateLimitedMail(context, getEmailSendLimit(hashedCode.emailHash), mail);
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
