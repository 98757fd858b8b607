import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  acknowledgeAlertEndpoint,
  getAlertEndpoint,
  isAlertOpen,
  listAlertsEndpoint,
  type Alert,
} from '@wardroom/contracts/computers';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { computerQueryKeys } from '../query-keys';

const NO_ALERTS: Alert[] = [];

/** The alerts of all the user's teams, newest first. Events and reconnections keep them current. */
export function useOpenAlerts(): Alert[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: computerQueryKeys.openAlerts,
    queryFn: async () => (await api.request(listAlertsEndpoint)).alerts,
    staleTime: Infinity,
  });
  return data ?? NO_ALERTS;
}

export function useOpenAlertCount(): number {
  return useOpenAlerts().length;
}

export function useAlert(alertId: string): UseQueryResult<Alert> {
  const { api } = useServices();
  return useQuery({
    queryKey: computerQueryKeys.getAlertKey(alertId),
    queryFn: () => api.request(getAlertEndpoint, { params: { alertId } }),
    staleTime: Infinity,
  });
}

/** Shows `alert` at once. An alert has no revision, so a refetch corrects one that was out of order. */
export function mergeAlert(queryClient: QueryClient, alert: Alert): void {
  const alertKey = computerQueryKeys.getAlertKey(alert.id);
  queryClient.setQueryData(alertKey, alert);
  queryClient.setQueryData<Alert[]>(computerQueryKeys.openAlerts, (alerts = []) =>
    [alert, ...alerts.filter(({ id }) => id !== alert.id)].filter(isAlertOpen),
  );
  for (const queryKey of [alertKey, computerQueryKeys.openAlerts, computerQueryKeys.summaries])
    void refreshQueries(queryClient, queryKey);
}

export function useAcknowledgeAlert(alertId: string): UseMutationResult<Alert, Error, void> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation<Alert>({
    mutationFn: () => api.request(acknowledgeAlertEndpoint, { params: { alertId } }),
    onSuccess: alert => mergeAlert(queryClient, alert),
    onError(error) {
      // When only the response was lost, the event has already closed the alert.
      const alert = queryClient.getQueryData<Alert>(computerQueryKeys.getAlertKey(alertId));
      if (!alert || isAlertOpen(alert)) showError(error);
    },
  });
}
