import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listChatRequestsEndpoint, type ChatRequestLists } from '@wardroom/contracts/discovery';
import { useServices } from '../services/context';
import { discoveryQueryKeys } from './query-keys';

export function useRequests(): UseQueryResult<ChatRequestLists> {
  const { api } = useServices();
  return useQuery({
    queryKey: discoveryQueryKeys.requests,
    queryFn: () => api.request(listChatRequestsEndpoint),
  });
}

export function useIncomingRequestCount(): number {
  return useRequests().data?.incoming.length ?? 0;
}
