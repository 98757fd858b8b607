import type { Capabilities } from '../native/capabilities';
import type { DeviceStorage } from './device-storage';
import { createStore, type Store } from '../state/store';

/** The path of the last deep link, until the user is signed in and the navigator opens it. */
export type PendingLink = Store<string | null>;

export function getLinkPath(url: string): string {
  return url.replace(/^(wardroom:\/\/|https?:\/\/[^/]+\/)/, '');
}

export function isInviteLink(linkPath: string | null): boolean {
  return linkPath !== null && linkPath.startsWith('invites/');
}

/** Invite and contact links are stored: the system may end the app while the user reads their code. */
export function createPendingLink(
  { notifications, reportError }: Capabilities,
  deviceStorage: DeviceStorage,
): PendingLink {
  const pendingLink = createStore<string | null>(null);
  deviceStorage.readState().then(({ inviteLinkPath }) => {
    if (pendingLink.getValue() === null) pendingLink.setValue(inviteLinkPath);
  }, reportError);
  pendingLink.subscribe(linkPath => {
    const isStored = isInviteLink(linkPath) || linkPath?.startsWith('contact/');
    const inviteLinkPath = isStored ? linkPath : null;
    deviceStorage.updateState(() => ({ inviteLinkPath })).catch(reportError);
  });
  notifications.registerPressHandler(pendingLink.setValue);
  return pendingLink;
}
