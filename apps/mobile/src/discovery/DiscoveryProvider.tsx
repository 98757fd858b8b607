import { contactsUpdatedEvent, requestNewEvent } from '@wardroom/contracts/discovery';
import { useEffect, type ReactNode } from 'react';
import { cancelNotification } from '../notifications/notifications';
import { useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';
import { showRequestNotification } from './requests/request-notification';
import { useRefreshRelationships } from './use-refresh-relationships';
import { useRequests } from './use-requests';

interface DiscoveryProviderProps {
  children: ReactNode;
}

/** Keeps contacts, requests and blocks current, whichever screen is open. */
export function DiscoveryProvider({ children }: DiscoveryProviderProps): ReactNode {
  const services = useServices();
  const refreshRelationships = useRefreshRelationships();
  const hasNoIncomingRequests = useRequests().data?.incoming.length === 0;
  useSocketReady(() => void refreshRelationships());
  useSocketEvent(contactsUpdatedEvent, () => void refreshRelationships());
  useSocketEvent(requestNewEvent, () => {
    void refreshRelationships();
    showRequestNotification(services).catch(services.capabilities.reportError);
  });

  useEffect(() => {
    if (!hasNoIncomingRequests) return;
    cancelNotification(services, { kind: 'request' }).catch(services.capabilities.reportError);
  }, [services, hasNoIncomingRequests]);

  return children;
}
