import { MutationObserver, notifyManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore } from '../state/store';
import { createQueryClient, refreshQueries } from './query-client';

const queryKey = ['name'];

function observeQuery(options) {
  const queryClient = new QueryClient();
  new QueryObserver(queryClient, { queryKey, ...options }).subscribe(jest.fn());
  return queryClient;
}

it('replaces a first request that is still in flight', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  const queryClient = observeQuery({ queryFn });

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

it('waits for the request of a later refresh that replaces its own', async () => {
  const queryFn = jest.fn(() => new Promise(resolve => setImmediate(resolve, 'new')));
  const queryClient = observeQuery({ queryFn, initialData: 'old', staleTime: Infinity });
  setImmediate(() => refreshQueries(queryClient, queryKey));

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

it('delivers `isPending` before the next task, which may be a second tap', async () => {
  const queryClient = createQueryClient({
    network: { isOnline: createStore(true) },
    isForeground: createStore(true),
  });
  const observer = new MutationObserver(queryClient, { mutationFn: jest.fn() });
  const listener = jest.fn();
  observer.subscribe(notifyManager.batchCalls(listener));

  await observer.mutate();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isPending: true }));
});
