import { useEffect, useState } from 'react';
import { useServices } from '../services/context';
import { createStore, type Store } from '../state/store';

const LINK_PREFIX = /^(wardroom:\/\/|https?:\/\/[^/]+\/)/;

/** Holds the path of the last deep link until the user is signed in and the navigator opens it. */
export function usePendingLink(): Store<string | null> {
  const { links, notifications } = useServices().capabilities;
  const [pendingLink] = useState(() => createStore<string | null>(null));
  useEffect(
    () => links.subscribeToUrls(url => pendingLink.setValue(url.replace(LINK_PREFIX, ''))),
    [links, pendingLink],
  );
  useEffect(
    () => notifications.subscribeToPresses(pendingLink.setValue),
    [notifications, pendingLink],
  );
  return pendingLink;
}
