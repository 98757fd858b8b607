/** The identity that an access token proves. */
export interface Caller {
  userId: string;
  authSessionId: string;
  expiresAtMs: number;
}
