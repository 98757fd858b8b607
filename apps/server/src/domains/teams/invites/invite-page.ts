import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { html } from 'hono/html';
import { renderPage, type Markup } from '../../../infrastructure/http/page';

export function renderInvitePage({ teamName, inviterName }: ReceivedInvite, token: string): Markup {
  return renderPage(
    `Join ${teamName}`,
    html`
      <p>${inviterName} invited you to their team on Wardroom.</p>
      <a href="wardroom://invites/${token}">Open in Wardroom</a>
      <small>
        No app yet? Install Wardroom on your phone and sign in with the e-mail address that received
        this invite. You’ll find the invite in the Teams tab.
      </small>
    `,
  );
}

export function renderInvalidInvitePage(): Markup {
  return renderPage(
    'Invite no longer valid',
    html`<p>It may have been used, revoked or left to expire. Ask the team for a new one.</p>`,
  );
}
