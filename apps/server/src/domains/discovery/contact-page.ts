import { getContactPageEndpoint } from '@wardroom/contracts/discovery';
import { html } from 'hono/html';
import { createPageRoute, type Page } from '../../infrastructure/http/page';
import type { Route } from '../../infrastructure/http/route';
import type { ServerContext } from '../context';
import { findLinkOwner } from './contact-links';

const INVALID_LINK_PAGE: Page = {
  status: 410,
  heading: 'Link no longer valid',
  content: html`<p>It may have been reset. Ask them for their new link.</p>`,
};

function renderContactPage(displayName: string, token: string): Page {
  return {
    heading: `Chat with ${displayName}`,
    content: html`
      <p>Send ${displayName} a chat request on Wardroom.</p>
      <a href="wardroom://contact/${token}">Open in Wardroom</a>
      <small>No app yet? Install Wardroom on your phone, then open this link again.</small>
    `,
  };
}

export function createContactPageRoute({ database }: ServerContext): Route {
  return createPageRoute(getContactPageEndpoint, async ({ params: { token } }) => {
    const owner = await findLinkOwner(database, token);
    return owner ? renderContactPage(owner.displayName, token) : INVALID_LINK_PAGE;
  });
}
