import { computersChangedEvent, computerUpdatedEvent } from '@wardroom/contracts/computers';
import { teamUpdatedEvent } from '@wardroom/contracts/teams';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { useSocketEvent, useSocketReady } from '../services/api-hooks';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { createActionNotifier } from './actions/action-notifier';
import { createComputerCache } from './cache';
import { createDetailQuery } from './detail/use-computer-detail';
import { computerQueryKeys } from './query-keys';
import { ComputerCacheContext } from './use-computer-cache';

/** Keeps cached computers current from socket events, whichever screen is open. */
export function ComputersProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { api, queryClient } = services;
  const userId = useAccount().id;
  const [notifier] = useState(() => createActionNotifier(services, userId));
  const [cache] = useState(() => createComputerCache(notifier.observeComputer));

  function refreshTeam({ teamId }: { teamId: string }): void {
    void refreshQueries(queryClient, computerQueryKeys.getListKey(teamId));
    void refreshQueries(queryClient, computerQueryKeys.details);
  }

  useSocketEvent(computersChangedEvent, refreshTeam);
  useSocketEvent(teamUpdatedEvent, refreshTeam);
  useSocketEvent(computerUpdatedEvent, ({ computer }) => {
    cache.mergeComputers([computer]);
    // The event does not carry the activity list.
    void refreshQueries(queryClient, computerQueryKeys.getDetailKey(computer.id));
  });
  useSocketReady(() => {
    void refreshQueries(queryClient, computerQueryKeys.all);
    // The user's own actions may have ended while the socket was closed.
    for (const computerId of notifier.getPendingComputerIds()) {
      void queryClient.prefetchQuery(createDetailQuery(api, cache, computerId));
    }
  });

  return <ComputerCacheContext value={cache}>{children}</ComputerCacheContext>;
}
