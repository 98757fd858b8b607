import type { EventSchema, SocketEvent } from '@wardroom/contracts/common';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './context';
import { useStore } from '../state/store';

export function useIsOnline(): boolean {
  return useStore(useServices().capabilities.network.isOnline);
}

export function useSocketEvent<Event extends SocketEvent>(
  schema: EventSchema<Event>,
  listener: (event: Event) => void,
): void {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribeToEvent(schema, event => handleEvent(event)), [socket, schema]);
}

/** Calls `listener` after each connection, when events may have been missed. */
export function useSocketReady(listener: () => void): void {
  const { socket } = useServices();
  const handleReady = useEffectEvent(listener);
  useEffect(
    () =>
      socket.isReady.subscribe(isReady => {
        if (isReady) handleReady();
      }),
    [socket],
  );
}

/** Calls `refreshData` after a connection, unless the data outside chat is known to be current. */
export function useRefreshOnReconnect(refreshData: () => void): void {
  const { socket, queryClient } = useServices();
  useSocketReady(() => {
    // The refresh after the previous connection may have failed, or may still fail.
    const hasUnfinishedQuery = queryClient
      .getQueryCache()
      .findAll({ type: 'active' })
      .some(({ state }) => state.status === 'error' || state.fetchStatus !== 'idle');
    if (socket.hasNewDataVersion || hasUnfinishedQuery) refreshData();
  });
}
