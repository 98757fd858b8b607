import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Device } from '@wardroom/contracts/auth';
import type { ComponentType } from 'react';
import type { ReadonlyStore } from '../state/store';
import type { DeviceLock } from './device-lock';
import type { Files } from './files';
import type { Keychain } from './keychain';
import type { Links } from './links';
import type { MediaCompressor } from './media-compressor';
import type { MediaPicker } from './media-picker';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PlatformSignIn } from './platform-sign-in';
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

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Capabilities {
  device: Device;
  clock: Clock;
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
  playHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => void;
  /** Sends an unexpected error to the crash reporter. */
  reportError: (error: unknown) => void;
}
