import {
  REFRESH_TOKEN_LIFETIME_MS,
  type Device,
  type SignInResult,
} from '@wardroom/contracts/auth';
import { getAccount } from '../account/profile';
import { recordAuditEvent } from '../audit/audit-log';
import { addMilliseconds } from '../clock';
import type { ServerContext } from '../context';
import { getFirstRow } from '../database/rows';
import { generateToken, hashToken } from '../encryption/tokens';
import { signAccessToken } from './access-tokens';
import { authSessions, refreshTokens } from './tables';

/** Signs `userId` in on `device`. The caller has already verified the user's identity. */
export function createAuthSession(
  context: ServerContext,
  userId: string,
  device: Device,
): Promise<SignInResult> {
  const now = context.clock.now();
  return context.database.transaction(async transaction => {
    const { id: authSessionId } = await transaction
      .insert(authSessions)
      .values({
        userId,
        deviceName: device.name,
        platform: device.platform,
        createdAt: now,
        lastActiveAt: now,
      })
      .returning()
      .then(getFirstRow);
    const refreshToken = generateToken();
    await transaction.insert(refreshTokens).values({
      tokenHash: hashToken(refreshToken),
      authSessionId,
      expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
    });
    await recordAuditEvent(transaction, {
      action: 'auth_session.created',
      actorId: userId,
      subjectId: authSessionId,
      createdAt: now,
    });
    return {
      accessToken: await signAccessToken(context, { userId, authSessionId }),
      refreshToken,
      account: await getAccount(transaction, userId),
    };
  });
}
