import { contactsUpdatedEvent, requestNewEvent } from '@wardroom/contracts/discovery';
import type { ReactNode } from 'react';
import { useSocketEvent, useSocketReady } from '../api/hooks';
import { useServices } from '../services/context';
import { showRequestNotification } from './requests/request-notification';
import { useRefreshRelationships } from './use-contacts';

interface DiscoveryProviderProps {
  children: ReactNode;
}

/** Keeps contacts, requests and blocks current, whichever screen is open. */
export function DiscoveryProvider({ children }: DiscoveryProviderProps): ReactNode {
  const services = useServices();
  const refreshRelationships = useRefreshRelationships();
  useSocketReady(() => void refreshRelationships());
  useSocketEvent(contactsUpdatedEvent, () => void refreshRelationships());
  useSocketEvent(requestNewEvent, () => {
    void refreshRelationships();
    showRequestNotification(services).catch(services.capabilities.reportError);
  });
  return children;
}
