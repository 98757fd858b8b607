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
import { handleEndpoint } from '../http/route';
import { sendSignInCode, signInWithCode } from './code-sign-in';
import { signInWithPlatform } from './platform-sign-in';
import { exchangeRefreshToken, revokeRefreshToken } from './refresh-tokens';
import { listAuthSessions, signOutDevice } from './sessions';
import { createAuthUserDataHandler, deleteExpiredAuthData } from './user-data';

export function createAuthModule(context: ServerContext): DomainModule {
  return {
    routes: [
      handleEndpoint(sendCodeEndpoint, ({ body, clientAddress }) =>
        sendSignInCode(context, body.email, clientAddress),
      ),
      handleEndpoint(verifyCodeEndpoint, ({ body, clientAddress }) =>
        signInWithCode(context, body, clientAddress),
      ),
      handleEndpoint(platformSignInEndpoint, ({ body }) => signInWithPlatform(context, body)),
      handleEndpoint(refreshTokensEndpoint, ({ body }) =>
        exchangeRefreshToken(context, body.refreshToken),
      ),
      handleEndpoint(revokeRefreshTokenEndpoint, ({ body }) =>
        revokeRefreshToken(context, body.refreshTokenHash),
      ),
      handleEndpoint(signOutEndpoint, ({ caller }) =>
        signOutDevice(context, caller.userId, caller.authSessionId),
      ),
      handleEndpoint(listAuthSessionsEndpoint, ({ caller }) =>
        listAuthSessions(context.database, caller),
      ),
      handleEndpoint(revokeAuthSessionEndpoint, ({ caller, params }) =>
        signOutDevice(context, caller.userId, params.authSessionId),
      ),
    ],
    userData: createAuthUserDataHandler(context),
    deleteExpiredData: () => deleteExpiredAuthData(context),
  };
}
