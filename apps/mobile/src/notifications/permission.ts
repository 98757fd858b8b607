import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../native/notifications';
import { useServices } from '../services/context';
import type { Services } from '../services/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Shows the system's prompt while the permission is undetermined. */
export async function requestPermissionOnce({
  capabilities,
  queryClient,
}: Services): Promise<void> {
  const { notifications } = capabilities;
  if ((await notifications.getPermission()) !== 'undetermined') return;
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
}

/** It is read again when the app returns to the foreground, as it does from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices().capabilities;
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  }).data;
}
