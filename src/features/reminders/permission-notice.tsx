import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useNotificationPermission } from './use-notification-permission';

export function PermissionNotice({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  // Saving the first reminder requests the permission, so until then nothing was refused.
  const isRefused = permission === 'blocked' || (permission === 'requestable' && hasReminders);
  if (!isRefused) return null;
  return (
    <Notice
      severity="warning"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
    >
      {permission === 'blocked' ? (
        <Button
          label={t('reminders.permission.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      ) : (
        <Button label={t('reminders.permission.allow')} onPress={() => requestPermission()} />
      )}
    </Notice>
  );
}
