import {
  refreshTokensEndpoint,
  REVOCATION_REASONS,
  tokenPairSchema,
  type RevocationReason,
  type TokenPair,
} from '@wardroom/contracts/auth';
import type { Keychain } from '../native/capabilities';
import { createStore } from '../state/store';
import { ApiError } from './api-error';
import type { SendRequest } from './http';

export type SignOutReason = RevocationReason | 'invalid_refresh_token';

/** Holds the auth session's tokens, and keeps at most one refresh in flight. */
export class TokenManager {
  /** Set when the server rejects the refresh token. */
  readonly signOutReason = createStore<SignOutReason | null>(null);
  /** Changes at every sign-out, so that work for a previous user can be recognised. */
  generation = 0;
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly keychain: Keychain,
    private readonly sendRequest: SendRequest,
  ) {}

  /** Resolves to false when the keychain holds no tokens. */
  async loadTokens(): Promise<boolean> {
    const secret = await this.keychain.readSecret();
    this.tokens = secret === null ? null : tokenPairSchema.parse(JSON.parse(secret));
    return this.tokens !== null;
  }

  async saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    const { generation } = this;
    await this.keychain.writeSecret(JSON.stringify({ accessToken, refreshToken }));
    if (generation === this.generation) this.tokens = { accessToken, refreshToken };
  }

  async clearTokens(): Promise<void> {
    this.generation++;
    this.tokens = null;
    this.signOutReason.setValue(null);
    await this.keychain.deleteSecret();
  }

  getAccessToken(): string {
    if (!this.tokens) throw new ApiError('unauthenticated', 'no tokens are loaded');
    return this.tokens.accessToken;
  }

  getRefreshToken(): string | undefined {
    return this.tokens?.refreshToken;
  }

  /** Does nothing when `rejectedAccessToken` has already been replaced. */
  async refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (this.tokens?.accessToken !== rejectedAccessToken) return;
    this.pendingRefresh ??= this.exchangeRefreshToken(this.tokens).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async exchangeRefreshToken(tokens: TokenPair): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const newTokens = await this.sendRequest(refreshTokensEndpoint, { body });
      if (this.tokens === tokens) await this.saveTokens(newTokens);
    } catch (error) {
      const isRevoked = error instanceof ApiError && error.code === 'invalid_refresh_token';
      if (isRevoked && this.tokens === tokens) {
        const reason = REVOCATION_REASONS.find(knownReason => knownReason === error.details.reason);
        this.signOutReason.setValue(reason ?? 'invalid_refresh_token');
      }
      throw error;
    }
  }
}
