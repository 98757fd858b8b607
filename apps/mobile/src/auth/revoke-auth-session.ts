import { refreshTokensEndpoint, signOutEndpoint } from '@wardroom/contracts/auth';
import { hasErrorCode } from '../api/api-error';
import type { SendRequest } from '../api/http';
import type { Capabilities } from '../native/capabilities';

/** Resolves when the phone reconnects or the app returns to the foreground. */
function waitForRetry({ network, isForeground }: Capabilities): Promise<void> {
  return new Promise(resolve => {
    const subscriptions = [network.isOnline, isForeground].map(store =>
      store.subscribe(canRetry => {
        if (!canRetry) return;
        subscriptions.forEach(unsubscribe => unsubscribe());
        resolve();
      }),
    );
  });
}

/** Retries for as long as the process lives, because sign-out leaves no token in the keychain. */
export async function revokeAuthSession(
  capabilities: Capabilities,
  sendRequest: SendRequest,
  refreshToken: string,
): Promise<void> {
  try {
    const { accessToken } = await sendRequest(refreshTokensEndpoint, { body: { refreshToken } });
    await sendRequest(signOutEndpoint, {}, { accessToken });
  } catch (error) {
    if (hasErrorCode(error, 'invalid_refresh_token', 'unauthenticated')) return;
    await waitForRetry(capabilities);
    await revokeAuthSession(capabilities, sendRequest, refreshToken);
  }
}
