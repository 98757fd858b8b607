import { getContactPageEndpoint } from '@wardroom/contracts/discovery';
import { html } from 'hono/html';
import { PAGE_SECURITY_POLICY, renderPage, type Markup } from '../../infrastructure/http/page';
import { createRawRoute, type Route } from '../../infrastructure/http/route';
import type { ServerContext } from '../context';
import { findLinkOwner } from './contact-links';

function renderContactPage(displayName: string, token: string): Markup {
  return renderPage(
    `Chat with ${displayName}`,
    html`
      <p>Send ${displayName} a chat request on Wardroom.</p>
      <a href="wardroom://contact/${token}">Open in Wardroom</a>
      <small>No app yet? Install Wardroom on your phone, then open this link again.</small>
    `,
  );
}

function renderInvalidLinkPage(): Markup {
  return renderPage(
    'Link no longer valid',
    html`<p>It may have been reset. Ask them for their new link.</p>`,
  );
}

export function createContactPageRoute({ database }: ServerContext): Route {
  return createRawRoute(getContactPageEndpoint, async ({ params: { token }, http }) => {
    const owner = await findLinkOwner(database, token);
    http.header('Content-Security-Policy', PAGE_SECURITY_POLICY);
    if (!owner) return http.html(renderInvalidLinkPage(), 410);
    return http.html(renderContactPage(owner.displayName, token));
  });
}
