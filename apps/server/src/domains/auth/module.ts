import {
  listAuthSessionsEndpoint,
  platformSignInEndpoint,
  refreshTokensEndpoint,
  revokeAuthSessionEndpoint,
  revokeRefreshTokenEndpoint,
  sendCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@wardroom/contracts/auth';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { sendSignInCode, signInWithCode } from './code-sign-in';
import { signInWithPlatform } from './platform-sign-in';
import { exchangeRefreshToken, revokeRefreshToken } from './refresh-tokens';
import { listAuthSessions, signOutDevice } from './sessions';
import { createAuthUserDataHandler, deleteExpiredAuthData } from './user-data';

export function createAuthModule(context: ServerContext): DomainModule {
  return {
    routes: [
      createRoute(sendCodeEndpoint, ({ body, clientAddress }) =>
        sendSignInCode(context, body.email, clientAddress),
      ),
      createRoute(verifyCodeEndpoint, ({ body, clientAddress }) =>
        signInWithCode(context, body, clientAddress),
      ),
      createRoute(platformSignInEndpoint, ({ body }) => signInWithPlatform(context, body)),
      createRoute(refreshTokensEndpoint, ({ body }) =>
        exchangeRefreshToken(context, body.refreshToken),
      ),
      createRoute(revokeRefreshTokenEndpoint, ({ body }) =>
        revokeRefreshToken(context, body.refreshTokenHash),
      ),
      createRoute(signOutEndpoint, ({ caller }) =>
        signOutDevice(context, caller.userId, caller.authSessionId),
      ),
      createRoute(listAuthSessionsEndpoint, ({ caller }) =>
        listAuthSessions(context.database, caller),
      ),
      createRoute(revokeAuthSessionEndpoint, ({ caller, params }) =>
        signOutDevice(context, caller.userId, params.authSessionId),
      ),
    ],
    userData: createAuthUserDataHandler(context),
    deleteExpiredData: () => deleteExpiredAuthData(context),
  };
}
