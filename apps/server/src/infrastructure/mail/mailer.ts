import { createTransport } from 'nodemailer';
import type { Config } from '../config/config';
import { isLoopbackUrl } from '../config/fields';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Requires TLS unless the mail server is on loopback. */
export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  { isLoopback } = { isLoopback: isLoopbackUrl(config.SMTP_URL) },
): Mailer {
  // nodemailer reads the options of a URL transport from the URL's query.
  const url = new URL(config.SMTP_URL);
  url.searchParams.set('requireTLS', String(!isLoopback));
  url.searchParams.set('ignoreTLS', String(isLoopback));
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
