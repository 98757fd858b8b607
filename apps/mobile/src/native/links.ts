import type { Unsubscribe } from '../state/store';

export interface Links {
  /** Reports each URL that opens the app, the one that launched it included. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens Wardroom's page in the system settings. */
  openAppSettings(): Promise<void>;
}
