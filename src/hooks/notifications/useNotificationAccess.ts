import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { NotificationAccess } from '../../services/localNotifications';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { useServices } from '../useServices';
import { rescheduleNotifications } from './rescheduleNotifications';

const ACCESS_QUERY_KEY = ['notificationAccess'];

/** Undefined until the system answers. It is read again when the app returns to the foreground. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { localNotifications } = useServices();
  return useQuery({ queryKey: ACCESS_QUERY_KEY, queryFn: () => localNotifications.getAccess() })
    .data;
}

/** Shows the system's permission dialog, and resolves to the access that results. */
export function useRequestNotificationPermission(): UseMutationResult<
  NotificationAccess,
  Error,
  void
> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await services.localNotifications.requestPermission();
      return services.localNotifications.getAccess();
    },
    onSuccess(access) {
      queryClient.setQueryData(ACCESS_QUERY_KEY, access);
      useNotificationSettingsStore.setState({ hasRequestedPermission: true });
      void rescheduleNotifications(services);
    },
  });
}
