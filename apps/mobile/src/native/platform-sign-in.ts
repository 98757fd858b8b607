export interface PlatformCredential {
  identityToken: string;
  /** The raw nonce. Apple's token holds its SHA-256 digest in hex. */
  nonce?: string;
  displayName?: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<PlatformCredential | null>;
}
