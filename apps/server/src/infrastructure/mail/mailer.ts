import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config/config';
import { isLoopbackUrl } from '../config/fields';

export const SMTP_CONNECT_TIMEOUT_MS = 10_000;
/** A server that filters content can take minutes to acknowledge a message. */
const SMTP_RESPONSE_TIMEOUT_MS = 120_000;
/** The replies to RCPT TO that are about the address, and not about our right to relay. */
const REJECTED_ADDRESS_CODES = [501, 550, 551, 553];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

const rejectedAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal(REJECTED_ADDRESS_CODES),
});

export function isRejectedAddressError(error: unknown): boolean {
  return rejectedAddressSchema.safeParse(error).success;
}

/** Requires TLS unless the mail server is on loopback or `SMTP_URL` sets `requireTLS`. */
export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  { isLoopback } = { isLoopback: isLoopbackUrl(config.SMTP_URL) },
): Mailer {
  // nodemailer reads the options of a URL transport from the URL's query.
  const url = new URL(config.SMTP_URL);
  const defaultOptions = {
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback && url.searchParams.get('requireTLS') !== 'true',
    connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
    greetingTimeout: SMTP_CONNECT_TIMEOUT_MS,
    socketTimeout: SMTP_RESPONSE_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
