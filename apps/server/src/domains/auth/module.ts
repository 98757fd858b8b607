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
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { createTask } from '../../infrastructure/jobs/jobs';
import { revokeAppleTokens, revokeAppleTokensJob } from './apple-tokens';
import { sendCode, signInWithCode } from './code-sign-in';
import { signInWithPlatform } from './platform-sign-in';
import { exchangeRefreshToken, revokeRefreshToken } from './refresh-tokens';
import { listAuthSessions, signOutDevice } from './sessions';
import type { SignUpContext } from './sign-up';
import { appleTokens } from './tables';
import { createAuthUserDataHandler, deleteExpiredAuthData } from './user-data';

export function createAuthModule(context: SignUpContext): DomainModule {
  return {
    routes: [
      createRoute(sendCodeEndpoint, ({ body, clientAddress }) =>
        sendCode(context, { purpose: 'sign-in-code', email: body.email, clientAddress }),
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
    tasks: createTask(revokeAppleTokensJob, ({ userId }) => revokeAppleTokens(context, userId)),
    encryptedColumns: [{ valueColumn: appleTokens.encryptedToken, idColumn: appleTokens.id }],
    userData: createAuthUserDataHandler(context),
    deleteExpiredData: () => deleteExpiredAuthData(context),
  };
}
