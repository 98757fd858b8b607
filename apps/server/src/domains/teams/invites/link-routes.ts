import { defineEndpoint } from '@wardroom/contracts/common';
import type { ReceivedInvite } from '@wardroom/contracts/teams';
import { html } from 'hono/html';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { createPageRoute, type Page } from '../../../infrastructure/http/page';
import { createRawRoute, type Route } from '../../../infrastructure/http/route';
import { findInviteByToken } from './received-invites';

/** The iOS bundle identifier and the Android application id. */
const APP_ID = 'app.wardroom';

const getInvitePageEndpoint = defineEndpoint({
  method: 'get',
  path: '/invites/{token}',
  summary: 'Get the web page that an invite link opens without the app',
  isPublic: true,
  params: z.object({ token: z.string() }),
});

const getAppleAssociationEndpoint = defineEndpoint({
  method: 'get',
  path: '/.well-known/apple-app-site-association',
  summary: 'Get the file that lets iOS open invite and contact links in the app',
  isPublic: true,
});

const getAndroidAssetLinksEndpoint = defineEndpoint({
  method: 'get',
  path: '/.well-known/assetlinks.json',
  summary: 'Get the file that lets Android open invite and contact links in the app',
  isPublic: true,
});

const INVALID_INVITE_PAGE: Page = {
  status: 410,
  heading: 'Invite no longer valid',
  content: html`<p>
    It may have been used, revoked or left to expire. Ask the team for a new one.
  </p>`,
};

function renderInvitePage({ teamName, inviterName }: ReceivedInvite, token: string): Page {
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

/** The routes that browsers and phones request to resolve `<PUBLIC_URL>/invites/<token>`. */
export function createInviteLinkRoutes(context: ServerContext): Route[] {
  const { APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 } = context.config;
  return [
    createPageRoute(getInvitePageEndpoint, async ({ params: { token } }) => {
      const match = await findInviteByToken(context, token);
      return match ? renderInvitePage(match.invite, token) : INVALID_INVITE_PAGE;
    }),
    createRawRoute(getAppleAssociationEndpoint, ({ http }) => {
      if (!APPLE_TEAM_ID) return http.notFound();
      const appIDs = [`${APPLE_TEAM_ID}.${APP_ID}`];
      const components = [{ '/': '/invites/*' }, { '/': '/contact/*' }];
      return http.json({ applinks: { details: [{ appIDs, components }] } });
    }),
    createRawRoute(getAndroidAssetLinksEndpoint, ({ http }) => {
      if (!ANDROID_CERTIFICATE_SHA256) return http.notFound();
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256.toUpperCase().split(/\s*,\s*/),
      };
      return http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    }),
  ];
}
