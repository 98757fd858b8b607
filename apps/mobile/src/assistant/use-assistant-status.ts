import {
  useIsFetching,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  assistantDoneEvent,
  getAssistantStatusEndpoint,
  type AssistantStatus,
} from '@wardroom/contracts/assistant';
import { newMessageEvent } from '@wardroom/contracts/chat';
import { errorEvent, SECOND_MS } from '@wardroom/contracts/common';
import { useIsOnline, useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';
import { useAssistantConversation } from './use-assistant-conversation';

export type Availability = 'available' | 'offline' | 'unavailable' | 'limitReached';

const STATUS_QUERY_KEY = ['assistantStatus'];
/** Applies when the phone's clock has passed `resetsAt` and the server's has not. */
const MIN_REFETCH_INTERVAL_MS = 30 * SECOND_MS;
/** No event ends a reply whose server instance has crashed. */
const ACTIVE_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useAssistantStatusQuery(
  options: Pick<UseQueryOptions<AssistantStatus>, 'enabled' | 'staleTime' | 'refetchInterval'>,
): UseQueryResult<AssistantStatus> {
  const { api } = useServices();
  return useQuery({
    ...options,
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => api.request(getAssistantStatusEndpoint),
  });
}

/** Null when the server has no model, and undefined until that is known. */
export function useAiProviderName(): string | null | undefined {
  return useAssistantStatusQuery({ staleTime: Infinity }).data?.providerName;
}

export function useIsRefreshingStatus(): boolean {
  return useIsFetching({ queryKey: STATUS_QUERY_KEY }) > 0;
}

function getRefetchIntervalMs(
  { activeClientIds, resetsAt }: AssistantStatus,
  updatedAtMs: number,
): number {
  if (activeClientIds.length > 0) return ACTIVE_REFETCH_INTERVAL_MS;
  return Math.max(Date.parse(resetsAt) - updatedAtMs, MIN_REFETCH_INTERVAL_MS);
}

/** Undefined until it has loaded. The server checks every question, so the screen works without it. */
export function useAssistantStatus(): AssistantStatus | undefined {
  const conversationId = useAssistantConversation(({ id }) => id);
  const { data, refetch } = useAssistantStatusQuery({
    refetchInterval: ({ state }) =>
      state.data && getRefetchIntervalMs(state.data, state.dataUpdatedAt),
  });
  const refreshStatus = (): void => void refetch();
  useSocketEvent(newMessageEvent, ({ message }) => {
    const mayBeQuestion = !conversationId || message.conversationId === conversationId;
    if (mayBeQuestion && message.senderId) refreshStatus();
  });
  useSocketEvent(assistantDoneEvent, refreshStatus);
  useSocketEvent(errorEvent, refreshStatus);
  useSocketReady(refreshStatus);
  return data;
}

export function useAvailability(status: AssistantStatus | undefined): Availability {
  const isOnline = useIsOnline();
  if (!isOnline) return 'offline';
  if (status?.isAvailable === false) return 'unavailable';
  return status?.remainingCount === 0 ? 'limitReached' : 'available';
}
