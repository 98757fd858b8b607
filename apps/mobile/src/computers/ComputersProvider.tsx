import { computersChangedEvent, computerUpdatedEvent } from '@wardroom/contracts/computers';
import { teamUpdatedEvent } from '@wardroom/contracts/teams';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { refreshQueries } from '../api/query-client';
import { useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';
import { createActionNotifier } from './actions/action-notifier';
import { computerQueryKeys } from './query-keys';
import {
  createListQuery,
  getCachedComputers,
  mergeComputer,
  subscribeToComputers,
} from './use-computer-list';

/** Keeps cached computers current from socket events, whichever screen is open. */
export function ComputersProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { queryClient } = services;
  const userId = useAccount().id;

  useEffect(
    () => subscribeToComputers(queryClient, createActionNotifier(services, userId).observeComputer),
    [queryClient, services, userId],
  );

  function refreshTeam({ teamId }: { teamId: string }): void {
    void refreshQueries(queryClient, computerQueryKeys.getListKey(teamId));
    void refreshQueries(queryClient, computerQueryKeys.details);
  }

  useSocketEvent(computersChangedEvent, refreshTeam);
  useSocketEvent(teamUpdatedEvent, refreshTeam);
  useSocketEvent(computerUpdatedEvent, ({ computer }) => {
    mergeComputer(queryClient, computer);
    // The event does not carry the activity list.
    void refreshQueries(queryClient, computerQueryKeys.getDetailKey(computer.id));
  });
  useSocketReady(() => {
    void refreshQueries(queryClient, computerQueryKeys.all);
    // An action may have ended while the socket was closed, in a list that no screen shows.
    for (const { teamId, lastAction } of getCachedComputers(queryClient)) {
      if (lastAction?.outcome === 'pending')
        void queryClient.prefetchQuery(createListQuery(services, teamId));
    }
  });

  return children;
}
