/** Holds the auth session's tokens. Every method rejects when the keychain is unavailable. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
