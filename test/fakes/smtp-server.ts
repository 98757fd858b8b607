import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import type { Mailer } from '@wardroom/server/infrastructure/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { LoopbackServer } from '../../dev/serve-app';

export const UNKNOWN_RECIPIENT = 'unknown@example.com';

/**
 * An SMTP server on loopback that delivers to `mailbox`. It greets each connection after 100 ms, and
 * offers STARTTLS only when it has a `certificate`.
 */
export async function startSmtpServer(
  mailbox: Mailer,
  certificate?: { cert: string; key: string },
): Promise<LoopbackServer> {
  const smtpServer = new SMTPServer({
    ...certificate,
    authOptional: true,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, respond) {
      if (address !== UNKNOWN_RECIPIENT) return respond();
      respond(Object.assign(new Error('no such mailbox'), { responseCode: 550 }));
    },
    async onData(stream, { envelope }, acceptMessage) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo)
        await mailbox.sendMail({ to: address, subject, text, html: html || '' });
      acceptMessage();
    },
  });
  // A client that rejects the certificate ends the handshake, which the server emits as an error.
  if (certificate) smtpServer.on('error', () => undefined);
  return {
    url: `smtp://127.0.0.1:${await listenOnPort(smtpServer.server, 0, '127.0.0.1')}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
