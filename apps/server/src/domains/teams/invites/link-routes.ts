import { defineEndpoint } from '@wardroom/contracts/common';
import { z } from 'zod';
import type { Config } from '../../../infrastructure/config/config';
import type { ServerContext } from '../../context';
import { createPageRoute } from '../../../infrastructure/http/page';
import { createRawRoute, type Route } from '../../../infrastructure/http/route';
import { INVALID_INVITE_PAGE, renderInvitePage } from './invite-page';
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

function createInvitePageRoute(context: ServerContext): Route {
  return createPageRoute(getInvitePageEndpoint, async ({ params: { token } }) => {
    const match = await findInviteByToken(context, token);
    return match ? renderInvitePage(match.invite, token) : INVALID_INVITE_PAGE;
  });
}

function createAppleAssociationRoute({ APPLE_TEAM_ID }: Config): Route {
  return createRawRoute(getAppleAssociationEndpoint, ({ http }) => {
    if (!APPLE_TEAM_ID) return http.notFound();
    const details = [
      {
        appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
        components: [{ '/': '/invites/*' }, { '/': '/contact/*' }],
      },
    ];
    return http.json({ applinks: { details } });
  });
}

function createAndroidAssetLinksRoute({ ANDROID_CERTIFICATE_SHA256 }: Config): Route {
  return createRawRoute(getAndroidAssetLinksEndpoint, ({ http }) => {
    if (!ANDROID_CERTIFICATE_SHA256) return http.notFound();
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256.toUpperCase().split(/\s*,\s*/),
    };
    return http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });
}

/** The routes that browsers and phones request to resolve `<PUBLIC_URL>/invites/<token>`. */
export function createInviteLinkRoutes(context: ServerContext): Route[] {
  return [
    createInvitePageRoute(context),
    createAppleAssociationRoute(context.config),
    createAndroidAssetLinksRoute(context.config),
  ];
}
