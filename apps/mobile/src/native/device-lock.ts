/** App lock's keychain item, which only biometrics or the device passcode can read. */
export interface DeviceLock {
  /** False when the device has no passcode, and before Android 11. */
  isAvailable(): Promise<boolean>;
  /** Creates the item. Resolves to false when the user cancels the prompt. */
  enableLock(promptTitle: string): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the prompt. */
  authenticateUser(promptTitle: string): Promise<boolean>;
  disableLock(): Promise<void>;
}
