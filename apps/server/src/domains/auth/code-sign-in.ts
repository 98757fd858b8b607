import { randomInt, randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type CodeSignInRequest,
  type SignInResult,
} from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Config } from '../../infrastructure/config/config';
import type { ServerContext } from '../context';
import { computeKeyedHash } from '../../infrastructure/encryption/tokens';
import { renderMail } from '../../infrastructure/mail/layout';
import type { Mail } from '../../infrastructure/mail/mailer';
import { sendRateLimitedMail } from '../../infrastructure/mail/rate-limited-mail';
import { enforceRateLimit } from '../../infrastructure/rate-limits/rate-limits';
import { consumeCode, requireUnlockedEmail, storeCode } from './challenges';
import { revokeAuthSessions } from './revocation';
import { createAuthSession } from './sessions';
import { getClientAttemptLimit, getClientSendLimit, getEmailSendLimit } from './sign-in-limits';
import { ensureUser, type SignUpContext } from './sign-up';

/** A code is valid only for the purpose that its e-mail names. */
const CODE_PURPOSES = {
  'sign-in-code': {
    subject: 'is your Wardroom code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Wardroom.',
  },
  'deletion-code': {
    subject: 'is your code to delete your Wardroom account',
    heading: 'Delete your account',
    instruction: 'Enter this code on the web page to delete your account for good.',
  },
};

interface CodeRequest {
  purpose: keyof typeof CODE_PURPOSES;
  email: string;
  clientAddress: string;
}

interface CodeVerification extends CodeRequest {
  code: string;
  idempotencyKey?: string;
  authSessionId?: string;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashEmail({ TOKEN_SECRET }: Config, email: string): string {
  return computeKeyedHash(TOKEN_SECRET, 'sign-in-email', email);
}

function hashCode({ TOKEN_SECRET }: Config, { purpose, email }: CodeRequest, code: string): string {
  return computeKeyedHash(TOKEN_SECRET, purpose, `${email}\n${code}`);
}

function renderCodeMail({ purpose, email }: CodeRequest, code: string): Promise<Mail> {
  const { subject, heading, instruction } = CODE_PURPOSES[purpose];
  const lifetimeMinutes = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;
  return renderMail({
    to: email,
    subject: `${code} ${subject}`,
    heading,
    paragraphs: [`${instruction} It works once, for the next ${lifetimeMinutes} minutes.`],
    code,
    footnote:
      'Don’t share this code with anyone. If you didn’t ask for it, you can ignore this e-mail.',
  });
}

/** Never reads the `users` table, so the response is the same for an address without an account. */
export async function sendCode(context: ServerContext, request: CodeRequest): Promise<void> {
  const { config, clock, database } = context;
  const now = clock.now();
  const code = generateCode();
  const emailHash = hashEmail(config, request.email);
  // Never refunded, so that it also bounds the requests for addresses that the mail server rejects.
  await enforceRateLimit(database, getClientSendLimit(config, request.clientAddress), now);
  await requireUnlockedEmail(database, emailHash, now);
  const mail = await renderCodeMail(request, code);
  await sendRateLimitedMail(context, getEmailSendLimit(emailHash), mail);
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeCode(database, { emailHash, codeHash: hashCode(config, request, code) }, now);
}

export async function verifyCode(
  { config, clock, database }: ServerContext,
  request: CodeVerification,
): ReturnType<typeof consumeCode> {
  const { email, code, idempotencyKey, authSessionId, clientAddress } = request;
  const now = clock.now();
  await enforceRateLimit(database, getClientAttemptLimit(config, clientAddress), now);
  const submission = {
    emailHash: hashEmail(config, email),
    codeHash: hashCode(config, request, code),
    retryHash: idempotencyKey ? hashCode(config, request, `${code}\n${idempotencyKey}`) : null,
    authSessionId,
  };
  return consumeCode(database, submission, now);
}

export async function signInWithCode(
  context: SignUpContext,
  { device, ...credentials }: CodeSignInRequest,
  clientAddress: string,
): Promise<SignInResult> {
  const { database, clock } = context;
  const authSessionId = randomUUID();
  const { previousAuthSessionId } = await verifyCode(context, {
    ...credentials,
    purpose: 'sign-in-code',
    clientAddress,
    authSessionId,
  });
  const userId = await ensureUser(context, database, credentials.email);
  // The client never received that auth session's tokens.
  if (previousAuthSessionId)
    await revokeAuthSessions(
      database,
      { userId, authSessionId: previousAuthSessionId },
      clock.now(),
    );
  return createAuthSession(context, userId, device, authSessionId);
}
