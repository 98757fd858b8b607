import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { PlatformCredential, PlatformSignIn } from '../../capabilities';
import { hasNativeErrorCode } from '../error-code';
import type { Settings } from '../settings';

async function requestCredential(): Promise<PlatformCredential | null> {
  try {
    // The library generates the nonce, and sends its SHA-256 digest to Apple.
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned no identityToken');
    // Apple shares the name only at the first sign-in.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
    };
  } catch (error) {
    if (hasNativeErrorCode(error, [appleAuth.Error.CANCELED])) return null;
    throw error;
  }
}

export function createPlatformSignIn({ isAppleSignInEnabled }: Settings): PlatformSignIn | null {
  return isAppleSignInEnabled ? { provider: 'apple', requestCredential } : null;
}
