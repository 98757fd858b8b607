import type { Mail, Mailer } from '@wardroom/server/infrastructure/mail/mailer';

/** A `Mailer` that keeps mail in memory. */
export class Mailbox implements Mailer {
  readonly mails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  getLastMail(recipient: string): Mail | undefined {
    return this.mails.findLast(mail => mail.to === recipient);
  }

  getLastCode(recipient: string): string | undefined {
    return this.getLastMail(recipient)?.text.match(/\b\d{6}\b/)?.[0];
  }
}
