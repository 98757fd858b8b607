import { useFocusEffect } from '@react-navigation/native';
import { COMPUTER_POLL_INTERVAL_MS } from '@wardroom/contracts/computers';
import { useCallback } from 'react';
import { useServices } from '../services/context';
import { computerQueryKeys } from './query-keys';

/** Returns a function that refetches the computer queries of the focused screen, once each. */
export function useRefreshComputers(): () => Promise<void> {
  const { queryClient } = useServices();
  return useCallback(
    () =>
      queryClient.refetchQueries(
        { queryKey: computerQueryKeys.all, type: 'active' },
        { cancelRefetch: false },
      ),
    [queryClient],
  );
}

/**
 * Polls while the screen is focused and the app is in the foreground. A query's `refetchInterval`
 * would restart with every merged event.
 */
export function useComputerPolling(): void {
  const { isForeground } = useServices().capabilities;
  const refreshComputers = useRefreshComputers();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (isForeground.getValue()) void refreshComputers();
      }, COMPUTER_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isForeground, refreshComputers]),
  );
}
