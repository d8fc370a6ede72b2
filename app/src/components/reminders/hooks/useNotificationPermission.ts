import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useServices } from '../../../runtime';
import type { NotificationPermission } from '../../../services/Notifications';

interface PermissionControls {
  /** Read again whenever the app returns to the foreground, as from Settings. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): PermissionControls {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission;
  const { data } = useQuery({
    queryKey,
    queryFn: () => notifications.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(queryKey, permission),
  });
  return { permission: data, requestPermission: () => mutate() };
}
