import { useQuery } from '@tanstack/react-query';
import {
  assistantDoneEvent,
  getAssistantStatusEndpoint,
  type AssistantStatus,
} from '@wardroom/contracts/assistant';
import { errorEvent, SECOND_MS } from '@wardroom/contracts/common';
import { useIsOnline, useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';

export type Availability = 'available' | 'offline' | 'unavailable' | 'limitReached';

/** Applies when the phone's clock has passed `resetsAt` and the server's has not. */
const MIN_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/** Undefined until it has loaded. The server checks every question, so the screen works without it. */
export function useAssistantStatus(): AssistantStatus | undefined {
  const { api } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['assistantStatus'],
    queryFn: () => api.request(getAssistantStatusEndpoint),
    refetchInterval: ({ state }) =>
      state.data &&
      Math.max(Date.parse(state.data.resetsAt) - state.dataUpdatedAt, MIN_REFETCH_INTERVAL_MS),
  });
  const refreshStatus = (): void => void refetch();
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
