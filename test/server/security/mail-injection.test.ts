import { createInviteEndpoint } from '@wardroom/contracts/teams';
import { createSmtpMailer } from '@wardroom/server/infrastructure/mail/mailer';
import { expect, it, onTestFinished } from 'vitest';
import { Mailbox } from '../../../dev/stand-ins/mailbox';
import { createEmailAddress } from '../../factories/auth';
import { createInvite, createTeam } from '../../factories/teams';
import { startSmtpServer } from '../../fakes/smtp-server';
import { setUpTestServer } from '../test-server';

const server = await setUpTestServer();

/** `name` goes straight into the database, so the result does not depend on input validation. */
async function deliverInviteOverSmtp(name) {
  const inviter = await server.createUser({ displayName: name });
  const team = await createTeam(server, { owner: inviter, name });
  const { email } = await createInvite(server, { team, inviter, email: createEmailAddress() });
  const recipientMailbox = new Mailbox();
  const { url, stop } = await startSmtpServer(recipientMailbox);
  onTestFinished(stop);
  const mailer = createSmtpMailer({ ...server.context.config, SMTP_URL: url });
  await mailer.sendMail(server.mailbox.getLastMail(email));
  return recipientMailbox.getLastMail(email);
}

it('keeps a name with a line break inside the Subject header', async () => {
  const { subject } = await deliverInviteOverSmtp('x\r\nBcc: y');

  expect(subject).toBe('x Bcc: y invited you to x Bcc: y on Wardroom');
});

it('keeps a name that looks like an encoded word as text in the Subject header', async () => {
  const { subject } = await deliverInviteOverSmtp('=?utf-8?Q?=0A?=');

  expect(subject).toBe('= ?utf-8?Q?=0A?= invited you to = ?utf-8?Q?=0A?= on Wardroom');
});

it('escapes a name with markup everywhere in the HTML part', async () => {
  const { html } = await deliverInviteOverSmtp('<b>x</b>');

  expect(html).toContain('Join &lt;b&gt;x&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
  'rejects the recipient %j',
  async email => {
    const owner = await server.createUser();
    const { id: teamId } = await createTeam(server, { owner });

    const invitation = owner.request(createInviteEndpoint, { params: { teamId }, body: { email } });

    await expect(invitation).rejects.toMatchObject({ code: 'invalid_request' });
  },
);
