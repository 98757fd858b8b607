/** The identity that an access token proves. */
export interface Caller {
  userId: string;
  authSessionId: string;
  expiresAtMs: number;
}

/** Both functions reject with `unauthenticated`. */
export interface Authenticator {
  /** Checks the signature and the expiry, without a query. */
  verifyAccessToken(accessToken: string): Promise<Caller>;
  requireActiveAuthSession(caller: Caller): Promise<void>;
}
