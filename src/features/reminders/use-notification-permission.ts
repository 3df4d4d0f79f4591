import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { NotificationPermission } from '../../device/notifications/notification-types';
import { useDevice } from '../shell/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Null while loading, and on a device without notifications. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission = null, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications?.getPermission() ?? null,
  });
  const request = useMutation({
    mutationFn: async () => notifications?.requestPermission(t('reminders.title')),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permission, requestPermission: () => request.mutate() };
}
