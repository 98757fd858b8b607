import { INVITE_LIFETIME_DAYS } from '@wardroom/contracts/teams';
import { renderMail } from '../../../infrastructure/mail/layout';
import type { Mail } from '../../../infrastructure/mail/mailer';

interface InviteMailContent {
  email: string;
  teamName: string;
  inviterName: string;
  url: string;
}

export function renderInviteMail({
  email,
  teamName,
  inviterName,
  url,
}: InviteMailContent): Promise<Mail> {
  return renderMail({
    to: email,
    subject: `${inviterName} invited you to ${teamName} on Wardroom`,
    heading: `Join ${teamName}`,
    paragraphs: [
      `${inviterName} invited you to their team on Wardroom, where you can chat with teammates and see the team’s cloud computers.`,
      `Open this invite on your phone and sign in as ${email}.`,
    ],
    button: { label: 'Open invite', url },
    footnote: `The invite works once and expires in ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this e-mail.`,
  });
}
