import { sendCodeEndpoint } from '@wardroom/contracts/auth';
import { afterAll, expect, it } from 'vitest';
import { Mailbox } from '../../../../../dev/stand-ins/mailbox';
import { signInByEmail } from '../../../../../test/factories/auth';
import { startSmtpServer, UNKNOWN_RECIPIENT } from '../../../../../test/fakes/smtp-server';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { createLogger } from '../logger';
import { createSmtpMailer } from './mailer';

const mailbox = new Mailbox();
let acknowledgeMail;
const acknowledgement = new Promise(resolve => (acknowledgeMail = resolve));
const smtpServer = await startSmtpServer({
  sendMail: mail => mailbox.sendMail(mail).then(() => acknowledgement),
});
const logLines = [];
const server = await setUpTestServer({
  mailer: createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'no-reply@wardroom.example' }),
  logger: createLogger('error', { write: line => logLines.push(JSON.parse(line)) }),
});
afterAll(() => {
  acknowledgeMail();
  return smtpServer.stop();
});

function sendCodeToUnknownRecipient() {
  return server.anonymous.request(sendCodeEndpoint, { body: { email: UNKNOWN_RECIPIENT } });
}

it('accepts a code that the mail server delivered but has not acknowledged', async () => {
  const { account } = await signInByEmail({ ...server, mailbox }, 'maya@example.com');

  expect(account.email).toBe('maya@example.com');
});

it('returns mail_rejected for a 550 to the recipient', async () => {
  await expect(sendCodeToUnknownRecipient()).rejects.toMatchObject({ code: 'mail_rejected' });
});

it("logs the mail server's response code", async () => {
  await Promise.allSettled([sendCodeToUnknownRecipient()]);

  expect(logLines.at(-1).error.responseCode).toBe(550);
});
