import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { DeviceSetting } from '../../db/device-settings';
import type { NotificationPermission } from '../../device/notifications/notification-types';
import { useDevice } from '../shell/services';
import { useDeviceSetting, useStore } from '../shell/store-context';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

const PERMISSION_REQUESTED_SETTING: DeviceSetting<boolean> = {
  key: 'notificationPermissionRequested',
  defaultValue: false,
};

interface PermissionState {
  /** Null while loading, and on a device without notifications. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const store = useStore();
  const queryClient = useQueryClient();
  const { data: permission = null, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications?.getPermission() ?? null,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: async () => notifications?.requestPermission(t('reminders.title')),
    onSuccess: (result) => {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
      return store.write((writer) => writer.setDeviceSetting(PERMISSION_REQUESTED_SETTING, true));
    },
  });

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permission, requestPermission };
}

/** Prompts once for each device, so that restored and synced reminders get the permission too. */
export function useFirstPermissionRequest(isNeeded: boolean): void {
  const { permission, requestPermission } = useNotificationPermission();
  const wasRequested = useDeviceSetting(PERMISSION_REQUESTED_SETTING);
  const shouldRequest = isNeeded && permission === 'requestable' && !wasRequested;
  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);
}
