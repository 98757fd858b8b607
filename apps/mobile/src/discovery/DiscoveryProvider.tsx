import { contactsUpdatedEvent, requestNewEvent } from '@wardroom/contracts/discovery';
import { useEffect, type ReactNode } from 'react';
import { cancelNotification } from '../notifications/notifications';
import { useRefreshOnReconnect, useSocketEvent } from '../services/api-hooks';
import { useServices } from '../services/context';
import { useStore } from '../state/store';
import { markRequestsSeen, showRequestNotification } from './requests/request-notification';
import { useRefreshRelationships, useRequests } from './use-relationships';

interface DiscoveryProviderProps {
  children: ReactNode;
}

/** Keeps contacts, requests and blocks current, whichever screen is open. */
export function DiscoveryProvider({ children }: DiscoveryProviderProps): ReactNode {
  const services = useServices();
  const refreshRelationships = useRefreshRelationships();
  const incomingRequests = useRequests().data?.incoming;
  const isForeground = useStore(services.capabilities.isForeground);
  useRefreshOnReconnect(() => void refreshRelationships());
  useSocketEvent(contactsUpdatedEvent, () => void refreshRelationships());
  useSocketEvent(requestNewEvent, () => {
    void refreshRelationships();
    showRequestNotification(services).catch(services.capabilities.reportError);
  });

  useEffect(() => {
    // In the background, a request is left for the background fetch to announce.
    if (!incomingRequests || !isForeground) return;
    const { reportError } = services.capabilities;
    if (incomingRequests.length > 0)
      markRequestsSeen(services, incomingRequests).catch(reportError);
    else cancelNotification(services, { kind: 'request' }).catch(reportError);
  }, [services, incomingRequests, isForeground]);

  return children;
}
