import { revokeRefreshTokenEndpoint } from '@wardroom/contracts/auth';
import { sha256 } from 'js-sha256';
import { ApiError } from '../api/api-error';
import type { SendRequest } from '../api/http';
import type { Capabilities } from '../native/capabilities';
import type { DeviceStorage } from './device-storage';

/** The auth sessions that have ended on this device and that the server has yet to revoke. */
export interface RevocationQueue {
  /** Stores only the token's hash, which can revoke the auth session but cannot resume it. */
  addRevocation: (refreshToken: string) => Promise<void>;
  /** Runs in the background. What fails is sent again on reconnection and on foreground. */
  sendRevocations: () => void;
}

export function createRevocationQueue(
  { network, isForeground, reportError }: Capabilities,
  deviceStorage: DeviceStorage,
  sendRequest: SendRequest,
): RevocationQueue {
  async function revokeStoredTokens(): Promise<void> {
    for (const refreshTokenHash of (await deviceStorage.readState()).unrevokedTokenHashes) {
      await sendRequest(revokeRefreshTokenEndpoint, { body: { refreshTokenHash } });
      await deviceStorage.updateState(({ unrevokedTokenHashes }) => ({
        unrevokedTokenHashes: unrevokedTokenHashes.filter(hash => hash !== refreshTokenHash),
      }));
    }
  }

  function sendRevocations(): void {
    if (!network.isOnline.getValue() || !isForeground.getValue()) return;
    revokeStoredTokens().catch((error: unknown) => {
      if (!(error instanceof ApiError)) reportError(error);
    });
  }

  network.isOnline.subscribe(sendRevocations);
  isForeground.subscribe(sendRevocations);

  return {
    sendRevocations,
    addRevocation: refreshToken =>
      deviceStorage.updateState(({ unrevokedTokenHashes }) => ({
        unrevokedTokenHashes: [...unrevokedTokenHashes, sha256(refreshToken)],
      })),
  };
}
