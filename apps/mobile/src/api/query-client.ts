import {
  focusManager,
  notifyManager,
  onlineManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { SECOND_MS } from '@wardroom/contracts/common';
import type { Capabilities } from '../native/capabilities';
import { hasErrorCode } from './api-error';

export function createQueryClient({ network, isForeground }: Capabilities): QueryClient {
  // By default a timer delivers `isPending`, and a second tap can reach the button before it fires.
  notifyManager.setScheduler(queueMicrotask);
  onlineManager.setEventListener(network.isOnline.subscribe);
  onlineManager.setOnline(network.isOnline.getValue());
  focusManager.setEventListener(isForeground.subscribe);
  focusManager.setFocused(isForeground.getValue());
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network_error'),
      },
      mutations: {
        // By default an offline mutation waits and runs later, when the user no longer expects it.
        networkMode: 'always',
        // Short, because variables can hold a secret. With 0, an abandoned request polls without pause.
        gcTime: SECOND_MS,
      },
    },
  });
}

/**
 * Refetches the active queries under `queryKey` after a change on the server. Invalidation alone
 * reuses a query's first request if it is still in flight, and its response may predate the change.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
