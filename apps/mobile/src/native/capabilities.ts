import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Device } from '@wardroom/contracts/auth';
import type { ComponentType } from 'react';
import type { ReadonlyStore, Unsubscribe } from '../state/store';
import type { Files } from './files';
import type { MediaCompressor } from './media-compressor';
import type { MediaPicker } from './media-picker';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { ShareSheet } from './share-sheet';
import type { DatePickerProps, TimePickerProps, VideoPlayerProps } from './views';

export interface DatabaseDefinition {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export interface Clock {
  /** The phone's time in milliseconds since the epoch. It can differ from the server's. */
  now: () => number;
}

/** App lock's keychain item, which only biometrics or the device passcode can read. */
export interface DeviceLock {
  /** `unsupported` before Android 11, whose keystore prompt cannot accept the passcode. */
  getAvailability(): Promise<'available' | 'needsPasscode' | 'unsupported'>;
  /** Creates the item. Resolves to false when the user cancels the prompt. */
  enableLock(promptTitle: string): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the prompt. */
  authenticateUser(promptTitle: string): Promise<boolean>;
  disableLock(): Promise<void>;
}

/** Holds the auth session's tokens. Every method rejects when the keychain is unavailable. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface Links {
  /** Reports each URL that opens the app, the one that launched it included. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens Wardroom's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface PlatformCredential {
  identityToken: string;
  /** The raw nonce. Apple's token holds its SHA-256 digest in hex. */
  nonce?: string;
  authorizationCode?: string;
  displayName?: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<PlatformCredential | null>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Capabilities {
  device: Device;
  clock: Clock;
  /** The BCP 47 tag of the phone's language, which the app may have no translation for. */
  getLanguage: () => string;
  /** False in the background. On Android that includes a system picker or prompt over the app. */
  isForeground: ReadonlyStore<boolean>;
  network: Network;
  keychain: Keychain;
  deviceLock: DeviceLock;
  notifications: Notifications;
  links: Links;
  /** Null when the build has no platform sign-in configured. */
  platformSignIn: PlatformSignIn | null;
  mediaPicker: MediaPicker;
  mediaCompressor: MediaCompressor;
  files: Files;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  createDatabaseAdapter: (definition: DatabaseDefinition) => DatabaseAdapter;
  /** Has the system run `task` from time to time while the app is closed. Call it once, at start-up. */
  registerBackgroundFetch: (task: () => Promise<void>) => void;
  playHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => void;
  /** Sends an unexpected error to the crash reporter. */
  reportError: (error: unknown) => void;
}
