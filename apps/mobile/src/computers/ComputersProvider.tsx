import { computersChangedEvent, computerUpdatedEvent } from '@wardroom/contracts/computers';
import { teamUpdatedEvent } from '@wardroom/contracts/teams';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { useSocketEvent, useSocketReady } from '../api/hooks';
import { useServices } from '../services/context';
import { createActionNotifier } from './actions/action-notifier';
import { computerQueryKeys, createComputerCache } from './cache';
import { createDetailQuery } from './queries';
import { ComputerCacheContext } from './use-computer-cache';

/** Keeps cached computers current from socket events, whichever screen is open. */
export function ComputersProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { api, queryClient } = services;
  const userId = useAccount().id;
  const [notifier] = useState(() => createActionNotifier(services, userId));
  const [cache] = useState(() => createComputerCache(queryClient, notifier.observeComputer));

  function refetchTeam({ teamId }: { teamId: string }): void {
    void queryClient.invalidateQueries({ queryKey: computerQueryKeys.getListKey(teamId) });
    void queryClient.invalidateQueries({ queryKey: computerQueryKeys.details });
  }

  useSocketEvent(computersChangedEvent, refetchTeam);
  useSocketEvent(teamUpdatedEvent, refetchTeam);
  useSocketEvent(computerUpdatedEvent, ({ computer }) => {
    cache.applyComputer(computer);
    // The event does not carry the activity list.
    void queryClient.invalidateQueries({ queryKey: computerQueryKeys.getDetailKey(computer.id) });
  });
  useSocketReady(() => {
    void queryClient.invalidateQueries({ queryKey: computerQueryKeys.all });
    // The user's own actions may have ended while the socket was closed.
    for (const computerId of notifier.getPendingComputerIds()) {
      void queryClient.prefetchQuery(createDetailQuery(api, cache, computerId));
    }
  });

  return <ComputerCacheContext value={cache}>{children}</ComputerCacheContext>;
}
