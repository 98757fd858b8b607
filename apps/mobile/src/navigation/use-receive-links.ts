import { useEffect } from 'react';
import { useServices } from '../services/context';

const LINK_PREFIX = /^(wardroom:\/\/|https?:\/\/[^/]+\/)/;

/** Makes each opened URL and pressed notification the pending link. */
export function useReceiveLinks(): void {
  const { capabilities, pendingLink } = useServices();
  const { links, notifications } = capabilities;
  useEffect(
    () => links.subscribeToUrls(url => pendingLink.setValue(url.replace(LINK_PREFIX, ''))),
    [links, pendingLink],
  );
  useEffect(
    () => notifications.subscribeToPresses(pendingLink.setValue),
    [notifications, pendingLink],
  );
}
