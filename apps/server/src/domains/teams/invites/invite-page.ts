import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { html } from 'hono/html';
import type { Page } from '../../../infrastructure/http/page';

export const INVALID_INVITE_PAGE: Page = {
  status: 410,
  heading: 'Invite no longer valid',
  content: html`<p>
    It may have been used, revoked or left to expire. Ask the team for a new one.
  </p>`,
};

export function renderInvitePage({ teamName, inviterName }: ReceivedInvite, token: string): Page {
  return {
    heading: `Join ${teamName}`,
    content: html`
      <p>${inviterName} invited you to their team on Wardroom.</p>
      <a href="wardroom://invites/${token}">Open in Wardroom</a>
      <small>
        No app yet? Install Wardroom on your phone and sign in with the e-mail address that received
        this invite. You’ll find the invite in the Teams tab.
      </small>
    `,
  };
}
