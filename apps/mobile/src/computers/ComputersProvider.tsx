import { useQuery } from '@tanstack/react-query';
import {
  alertRaisedEvent,
  alertUpdatedEvent,
  computerNoticeEvent,
  computersChangedEvent,
  computerUpdatedEvent,
  isAlertOpen,
} from '@wardroom/contracts/computers';
import { teamUpdatedEvent } from '@wardroom/contracts/teams';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { refreshQueries } from '../api/query-client';
import { SystemCardContext } from '../chat/system/SystemMessageRow';
import { useRefreshOnReconnect, useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';
import { mergeAlert, useOpenAlerts } from './alerts/use-alerts';
import { ComputerMessage } from './conversation/ComputerMessage';
import {
  cancelAlertNotification,
  createActionNotifier,
  isOwnAction,
  showAlertNotifications,
  syncNoticeNotifications,
} from './notifications';
import { persistComputerLists } from './offline-cache';
import { computerQueryKeys } from './query-keys';
import {
  createListQuery,
  getCachedComputers,
  mergeComputer,
  subscribeToComputers,
} from './use-computer-list';

/** Keeps cached computers and alerts current from socket events, whichever screen is open. */
function useComputerSync(): void {
  const services = useServices();
  const { queryClient } = services;
  useEffect(() => persistComputerLists(services), [services]);

  function refreshTeam({ teamId }: { teamId: string }): void {
    const { getListKey, details, alerts } = computerQueryKeys;
    for (const queryKey of [getListKey(teamId), details, alerts])
      void refreshQueries(queryClient, queryKey);
  }

  useSocketEvent(computersChangedEvent, refreshTeam);
  useSocketEvent(teamUpdatedEvent, refreshTeam);
  useSocketEvent(alertRaisedEvent, ({ alert }) => mergeAlert(queryClient, alert));
  useSocketEvent(alertUpdatedEvent, ({ alert }) => mergeAlert(queryClient, alert));
  useSocketEvent(computerUpdatedEvent, ({ computer }) => {
    mergeComputer(queryClient, computer);
    void refreshQueries(queryClient, computerQueryKeys.getDetailKey(computer.id));
  });
  useRefreshOnReconnect(() => void refreshQueries(queryClient, computerQueryKeys.all));
}

function useComputerNotifications(): void {
  const services = useServices();
  const { queryClient, capabilities } = services;
  const userId = useAccount().id;

  useEffect(
    () => subscribeToComputers(queryClient, createActionNotifier(services, userId)),
    [queryClient, services, userId],
  );
  // The user's action may have ended while the socket was closed, in a list that no screen shows.
  useSocketReady(() => {
    for (const { teamId, lastAction } of getCachedComputers(queryClient)) {
      if (isOwnAction(lastAction, userId) && lastAction.outcome === 'pending')
        void queryClient.prefetchQuery(createListQuery(services, teamId));
    }
  });

  const alerts = useOpenAlerts();
  useEffect(() => {
    showAlertNotifications(services, alerts).catch(services.capabilities.reportError);
  }, [services, alerts]);
  useSocketEvent(alertUpdatedEvent, ({ alert }) => {
    if (!isAlertOpen(alert))
      cancelAlertNotification(services, alert, alerts).catch(capabilities.reportError);
  });

  useQuery({
    queryKey: computerQueryKeys.notices,
    queryFn: () => syncNoticeNotifications(services),
  });
  useSocketEvent(
    computerNoticeEvent,
    () => void refreshQueries(queryClient, computerQueryKeys.notices),
  );
}

export function ComputersProvider({ children }: { children: ReactNode }): ReactElement {
  useComputerSync();
  useComputerNotifications();
  return <SystemCardContext value={ComputerMessage}>{children}</SystemCardContext>;
}
