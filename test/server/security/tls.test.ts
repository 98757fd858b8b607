import { isLoopbackUrl } from '@wardroom/server/infrastructure/config/fields';
import { createConnectionOptions } from '@wardroom/server/infrastructure/database/connection';
import { createSmtpMailer } from '@wardroom/server/infrastructure/mail/mailer';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Mailbox } from '../../../dev/stand-ins/mailbox';
import { createCertificate } from '../../../dev/certificate';
import { startSmtpServer } from '../../fakes/smtp-server';

const MAIL = { to: 'maya@example.com', subject: 'Code', text: '123456', html: '' };

it.each([
  ['smtp://localhost', true],
  ['smtp://127.0.0.1:25', true],
  ['smtp://[::1]', true],
  ['smtp://10.0.0.1', false],
  ['smtp://localhost.example', false],
  ['smtp://127.0.0.1.example', false],
  ['smtp://localhost@mail.example', false],
])('classifies %s as loopback: %s', (url, expected) => {
  expect(isLoopbackUrl(url)).toBe(expected);
});

it.each([
  ['postgres://database.example/wardroom', true],
  ['postgres://localhost/wardroom?host=database.example', true],
  ['postgres://database.example/wardroom?sslmode=disable', false],
  ['postgres://localhost/wardroom', false],
  ['postgres://[::1]/wardroom', false],
  ['postgres:///wardroom?host=/var/run/postgresql', false],
  ['postgres://wardroom@/wardroom?host=/var/run/postgresql', false],
  ['postgres://%2Fvar%2Frun%2Fpostgresql/wardroom', false],
])('uses verified TLS for the database %s: %s', (databaseUrl, expected) => {
  const unconnectedClient = new pg.Client(createConnectionOptions(databaseUrl));

  expect(unconnectedClient.ssl).toBe(expected);
});

describe('a mail server that is not on loopback', () => {
  /** The test's own SMTP server stands in for the remote one. */
  async function sendRemoteMail(certificate) {
    const { url, stop } = await startSmtpServer(new Mailbox(), certificate);
    onTestFinished(stop);
    const config = { SMTP_URL: url, MAIL_FROM: 'no-reply@wardroom.example' };
    const mailer = createSmtpMailer(config, { isLoopback: false });
    return mailer.sendMail(MAIL);
  }

  it('is rejected when it offers no STARTTLS', async () => {
    await expect(sendRemoteMail()).rejects.toMatchObject({ code: 'ETLS' });
  });

  it('is rejected when its certificate is not trusted', async () => {
    await expect(sendRemoteMail(await createCertificate())).rejects.toThrow(
      'self-signed certificate',
    );
  });
});

it('requires TLS of a loopback mail server when SMTP_URL sets requireTLS', async () => {
  const { url, stop } = await startSmtpServer(new Mailbox());
  onTestFinished(stop);
  const mailer = createSmtpMailer({ SMTP_URL: `${url}?requireTLS=true`, MAIL_FROM: '' });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
});
